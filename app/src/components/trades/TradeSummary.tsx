import {isOpen, type Trade} from '@deckbuilder/core/trades/trade';
import {fairnessOf} from '@deckbuilder/core/trades/value';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Row} from '@/components/shared/Layout';
import {ListRow} from '@/components/shared/ListRow';
import {Panel} from '@/components/shared/Panel';
import {Tag} from '@/components/shared/Tag';
import {moneyText} from '@/hooks/useMoney';
import {useValuedTrade} from '@/hooks/useValuedTrade';
import {dateText} from '@/locale/dateText';
import {VERDICT_TONES} from './FairnessPanel';

export function TradeSummary({trade, onPress}: {trade: Trade; onPress(): void}) {
  const {t} = useTranslation();
  const valued = useValuedTrade(trade);
  const {currency, partnerLabel: name, status} = valued;
  const {give, get, verdict, unpriced} = fairnessOf(valued);
  return (
    <Panel flush>
      <ListRow
        title={name ? t('trades.withPartner', {name}) : t('trades.title')}
        subtitle={t('trades.sums', {
          give: moneyText(give, currency),
          get: moneyText(get, currency),
        })}
        onPress={onPress}>
        <Row wrap gap={6}>
          <Tag label={t(`trades.statuses.${status}`)} tone={isOpen(trade) ? 'accent' : undefined} />
          <Tag label={t(`trades.verdicts.${verdict}`)} tone={VERDICT_TONES[verdict]} />
          {unpriced > 0 && <Tag label={t('trades.incomplete')} tone="warning" />}
          <AppText variant="caption">{dateText(trade.completedAt ?? trade.createdAt)}</AppText>
        </Row>
      </ListRow>
    </Panel>
  );
}
