import {type Billing, getPremium} from '@deckbuilder/core/account/billing';
import {DAILY_REQUESTS} from '@deckbuilder/core/ai/allowance';
import {useMutation, useQuery} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Notice} from '@/components/shared/Notice';
import {Sheet} from '@/components/shared/Sheet';
import {LoadingState} from '@/components/shared/States';
import {sessionKeeper, usePlan} from '@/context/session';
import {useBilling} from '@/hooks/useBilling';
import {describeError} from '@/locale/describeError';
import {showToast} from '@/services/toast';
import {PolicyLinks} from './PolicyLinks';

interface Props {
  /** Why the sheet has appeared, such as a limit that was reached. */
  reason?: string;
  onClose(): void;
}

export function UpgradeSheet({reason, onClose}: Props) {
  const {t} = useTranslation();
  const billing = useBilling();
  const isPremium = usePlan() === 'premium';
  return (
    <Sheet
      title={t(isPremium ? 'account.plan.premium' : 'account.upgrade.title')}
      onClose={onClose}>
      {reason ? <Notice tone="warning" text={reason} /> : null}
      <AppText>{t('account.upgrade.offer', DAILY_REQUESTS)}</AppText>
      {billing ? (
        <Checkout billing={billing} canBuy={!isPremium} onDone={onClose} />
      ) : (
        <Notice icon="cellphone" text={t('account.upgrade.phoneOnly')} />
      )}
      <PolicyLinks />
    </Sheet>
  );
}

function Checkout({billing, canBuy, onDone}: {billing: Billing; canBuy: boolean; onDone(): void}) {
  const {t} = useTranslation();
  const products = useQuery({
    queryKey: ['products', billing.store],
    queryFn: () => billing.getProducts(),
  });
  const order = useMutation({
    async mutationFn(productId?: string) {
      if (!(await getPremium(sessionKeeper, billing, productId))) return;
      showToast({text: t('account.upgrade.done'), tone: 'money'});
      onDone();
    },
  });

  return (
    <>
      {billing.store === 'local' && <Notice icon="laptop" text={t('account.upgrade.standIn')} />}
      {order.error && <Notice tone="danger" text={describeError(order.error)} />}
      {products.isPending && <LoadingState />}
      {(products.isError || products.data?.length === 0) && (
        <Notice
          tone="danger"
          text={t('account.upgrade.noProducts')}
          action={{label: t('common.retry'), onPress: () => products.refetch()}}
        />
      )}
      {canBuy &&
        products.data?.map(({id, price}) => (
          <Button
            key={id}
            label={t('account.upgrade.buy', {price})}
            busy={order.isPending && order.variables === id}
            disabled={order.isPending}
            onPress={() => order.mutate(id)}
          />
        ))}
      <Button
        kind="plain"
        label={t('account.upgrade.restore')}
        busy={order.isPending && !order.variables}
        disabled={order.isPending}
        onPress={() => order.mutate(undefined)}
      />
      <AppText variant="caption" centered>
        {t('account.upgrade.terms')}
      </AppText>
    </>
  );
}
