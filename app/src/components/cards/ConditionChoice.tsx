import {type Condition, CONDITIONS} from '@deckbuilder/core/collection/entry';
import {useTranslation} from 'react-i18next';
import {AppText} from '../shared/AppText';
import {Column, Row} from '../shared/Layout';
import {Segments} from '../shared/Segments';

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
