import {CURRENCIES} from '@deckbuilder/core/cards/card';
import {currencySlot} from '@deckbuilder/core/cards/money';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {PolicyLinks} from '@/components/account/PolicyLinks';
import {CatalogueRow} from '@/components/cards/CatalogueRow';
import {AppText} from '@/components/shared/AppText';
import {ListRow} from '@/components/shared/ListRow';
import {Page} from '@/components/shared/Page';
import {Panel} from '@/components/shared/Panel';
import {Segments} from '@/components/shared/Segments';
import {useSlot} from '@/hooks/useStore';
import {APPEARANCES, appearanceSlot} from '@/theme/appearance';
import {AccountPanel} from './AccountPanel';
import {PlanPanel} from './PlanPanel';
import {SyncRows} from './SyncRows';

export function SettingsPage() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [currency, setCurrency] = useSlot(currencySlot);
  const [appearance, setAppearance] = useSlot(appearanceSlot);

  return (
    <Page>
      <Panel title={t('account.display')}>
        <AppText variant="label">{t('account.currency.label')}</AppText>
        <Segments
          label={t('account.currency.label')}
          options={CURRENCIES}
          value={currency}
          labelOf={option => t(`account.currency.${option}`)}
          onChange={setCurrency}
        />
        <AppText variant="label">{t('account.appearance.label')}</AppText>
        <Segments
          label={t('account.appearance.label')}
          options={APPEARANCES}
          value={appearance}
          labelOf={option => t(`account.appearance.${option}`)}
          onChange={setAppearance}
        />
      </Panel>
      <PlanPanel />
      <Panel flush title={t('account.data.title')}>
        <SyncRows />
        <CatalogueRow />
        <ListRow
          icon="tray-arrow-down"
          title={t('account.data.import')}
          subtitle={t('account.data.importHint')}
          onPress={() => navigation.navigate('Import', {})}
        />
        <ListRow
          icon="tray-arrow-up"
          title={t('account.data.exportAll')}
          subtitle={t('account.data.exportAllHint')}
          onPress={() => navigation.navigate('Backup')}
        />
      </Panel>
      <AccountPanel />
      <Panel title={t('account.about')}>
        <AppText variant="small" tone="muted">
          {t('account.noAffiliation')}
        </AppText>
        <AppText variant="small" tone="muted">
          {t('account.scryfallCredit')}
        </AppText>
        <PolicyLinks />
      </Panel>
    </Page>
  );
}
