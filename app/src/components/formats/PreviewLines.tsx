import {priceOf} from '@deckbuilder/core/cards/money';
import {cardOrRef, type PlannedRow} from '@deckbuilder/core/formats/importPlan';
import {LEAVES_OUT, type Problem} from '@deckbuilder/core/formats/reading';
import {useTranslation} from 'react-i18next';
import {Amount} from '@/components/cards/Amount';
import {CardLine} from '@/components/cards/CardLine';
import {detailText, languageText, printingText} from '@/components/cards/printingText';
import {AppText} from '@/components/shared/AppText';
import {Column, Row} from '@/components/shared/Layout';
import {Panel} from '@/components/shared/Panel';
import {Tag} from '@/components/shared/Tag';
import {useMoney} from '@/hooks/useMoney';

export function PlannedLine({row}: {row: PlannedRow}) {
  const {t} = useTranslation();
  const {currency} = useMoney();
  const ref = cardOrRef(row);
  const detail = detailText(
    printingText(ref),
    row.finish !== 'plain' && t(`cards.finishes.${row.finish}`),
    row.condition !== 'NM' && row.condition,
    languageText(row),
    row.location,
    row.section !== 'main' && t(`formats.preview.sections.${row.section}`),
  );
  const price = row.proxy ? 0 : priceOf(row.card, row.finish, currency);
  return (
    <CardLine
      card={row.card}
      name={`${row.quantity} × ${ref.name}`}
      detail={detail}
      aside={
        row.card ? (
          <Amount cents={price && price * row.quantity} />
        ) : (
          <Tag label={t('cards.unresolved')} tone="warning" />
        )
      }
    />
  );
}

export function ProblemLine({problem: {line, name, cause, value}}: {problem: Problem}) {
  const {t} = useTranslation();
  return (
    <Panel>
      <Column gap={4}>
        <Row>
          <Column grow>
            <AppText variant="label">{detailText(t('formats.preview.line', {line}), name)}</AppText>
          </Column>
          {LEAVES_OUT[cause] && <Tag label={t('formats.preview.leftOutTag')} tone="danger" />}
        </Row>
        <AppText variant="small" tone="muted">
          {t(`formats.problems.${cause}`, {value})}
        </AppText>
      </Column>
    </Panel>
  );
}
