import {DAILY_REQUESTS} from '@deckbuilder/core/ai/allowance';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {UpgradeSheet} from '@/components/account/UpgradeSheet';
import {Button} from '@/components/shared/Button';
import {ListRow} from '@/components/shared/ListRow';
import {Panel} from '@/components/shared/Panel';
import {usePlan, useSessionState} from '@/context/session';
import {MANAGE_SUBSCRIPTION_URL} from '@/services/billing';
import {showError} from '@/services/toast';

export function PlanPanel() {
  const {t} = useTranslation();
  const [isUpgrading, setUpgrading] = useState(false);
  const renewsAt = useSessionState().session?.account.planRenewsAt;
  const manageUrl = MANAGE_SUBSCRIPTION_URL;

  return (
    <Panel flush title={t('account.plan.title')}>
      {usePlan() === 'premium' ? (
        <ListRow
          icon="crown"
          title={t('account.plan.premium')}
          subtitle={t('account.plan.premiumHint', {
            ...DAILY_REQUESTS,
            until: new Date(renewsAt ?? 0),
          })}
          onPress={manageUrl ? () => Linking.openURL(manageUrl).catch(showError) : undefined}
        />
      ) : (
        <ListRow
          icon="crown-outline"
          title={t('account.plan.free')}
          subtitle={t('account.plan.freeHint', DAILY_REQUESTS)}
          trailing={<Button label={t('account.plan.upgrade')} onPress={() => setUpgrading(true)} />}
        />
      )}
      {isUpgrading && <UpgradeSheet onClose={() => setUpgrading(false)} />}
    </Panel>
  );
}
