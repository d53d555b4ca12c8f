import type {ImportPlan, totalsOf} from '@deckbuilder/core/formats/importPlan';
import {useTranslation} from 'react-i18next';
import {Amount} from '@/components/cards/Amount';
import {AppText} from '@/components/shared/AppText';
import {Column, Row} from '@/components/shared/Layout';
import {Panel} from '@/components/shared/Panel';

interface Props {
  plan: ImportPlan;
  fileName: string;
  totals: ReturnType<typeof totalsOf>;
}

export function ImportSummary({plan, fileName, totals}: Props) {
  const {t} = useTranslation();
  return (
    <Panel>
      <Column gap={2}>
        <AppText variant="strong" numberOfLines={2}>
          {fileName || t('formats.import.pasted')}
        </AppText>
        {plan.app && (
          <AppText variant="caption">{t('formats.preview.from', {app: plan.app})}</AppText>
        )}
      </Column>
      <Row wrap gap={24}>
        <Column gap={0}>
          <AppText variant="overline">{t('formats.preview.cards')}</AppText>
          <AppText variant="figure">{totals.cards.toLocaleString()}</AppText>
        </Column>
        <Column gap={0}>
          <AppText variant="overline">{t('formats.preview.value')}</AppText>
          <Amount variant="figure" cents={totals.cents} />
        </Column>
      </Row>
      {totals.proxies > 0 && (
        <AppText variant="caption">{t('formats.preview.proxies', {count: totals.proxies})}</AppText>
      )}
      {plan.unusedColumns.length > 0 && (
        <AppText variant="caption">
          {t('formats.preview.unusedColumns', {columns: plan.unusedColumns.join(', ')})}
        </AppText>
      )}
    </Panel>
  );
}
