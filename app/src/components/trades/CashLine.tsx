import type {Trade} from '@deckbuilder/core/trades/trade';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Button} from '@/components/shared/Button';
import {Notice} from '@/components/shared/Notice';
import {moneyText} from '@/hooks/useMoney';

interface Props {
  trade: Pick<Trade, 'cash' | 'currency'>;
  onEdit?(): void;
}

export function CashLine({trade: {cash, currency}, onEdit}: Props) {
  const {t} = useTranslation();
  const text =
    cash && t(`trades.cash.${cash.side}`, {amount: moneyText(cash.cents, cash.currency)});
  return (
    <>
      {onEdit ? (
        <Button kind="plain" icon="cash" label={text ?? t('trades.cash.add')} onPress={onEdit} />
      ) : (
        text && <AppText variant="strong">{text}</AppText>
      )}
      {cash && cash.currency !== currency && (
        <Notice tone="warning" text={t('trades.cash.otherCurrency')} />
      )}
    </>
  );
}
