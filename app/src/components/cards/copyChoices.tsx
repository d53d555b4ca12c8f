import {type Card, type Finish, FINISHES} from '@deckbuilder/core/cards/card';
import {type Condition, CONDITIONS} from '@deckbuilder/core/collection/entry';
import {useTranslation} from 'react-i18next';
import {AppText} from '@/components/shared/AppText';
import {Column, Row} from '@/components/shared/Layout';
import {Segments} from '@/components/shared/Segments';

export function ConditionChoice(props: {value: Condition; onChange(condition: Condition): void}) {
  const {t} = useTranslation();
  return (
    <Column gap={4}>
      <Row>
        <AppText variant="label">{t('cards.condition')}</AppText>
        <AppText variant="caption">{t(`cards.conditions.${props.value}`)}</AppText>
      </Row>
      <Segments label={t('cards.condition')} options={CONDITIONS} labelOf={String} {...props} />
    </Column>
  );
}

interface Props {
  card: Card | undefined;
  value: Finish;
  onChange(finish: Finish): void;
}

/** The finishes that a printing exists in, and the current one even if Scryfall has dropped it. */
export function FinishChoice({card, value, onChange}: Props) {
  const {t} = useTranslation();
  const listed: readonly Finish[] = card?.finishes.length ? card.finishes : FINISHES;
  return (
    <Segments
      label={t('cards.finish')}
      options={FINISHES.filter(finish => finish === value || listed.includes(finish))}
      value={value}
      labelOf={finish => t(`cards.finishes.${finish}`)}
      onChange={onChange}
    />
  );
}
