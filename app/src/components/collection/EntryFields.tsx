import {MAX_NOTES_LENGTH, MAX_QUANTITY} from '@deckbuilder/core/collection/entry';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ConditionChoice, FinishChoice, LanguageChoice} from '@/components/cards/copyChoices';
import {LocationField} from '@/components/cards/LocationField';
import {AppText} from '@/components/shared/AppText';
import {Field} from '@/components/shared/Field';
import {IconButton} from '@/components/shared/IconButton';
import {Column, Row} from '@/components/shared/Layout';
import {Panel} from '@/components/shared/Panel';
import {Toggle} from '@/components/shared/Toggle';
import type {EntryForm} from '@/hooks/useEntryForm';
import {usePalette} from '@/theme/look';

export function EntryFields({form: {values, card, quantity, change}}: {form: EntryForm}) {
  const {t} = useTranslation();
  const palette = usePalette();
  const label = t('cards.quantity');
  const step = (by: number) => () =>
    change({quantityText: String(Math.min(MAX_QUANTITY, Math.max(1, (quantity ?? 0) + by)))});
  return (
    <Panel>
      <Row gap={4} style={styles.quantity}>
        <Column grow>
          <Field
            label={label}
            inputMode="numeric"
            selectTextOnFocus
            value={values.quantityText}
            onChangeText={quantityText => change({quantityText})}
            error={quantity ? undefined : t('collection.entry.badQuantity', {limit: MAX_QUANTITY})}
          />
        </Column>
        <IconButton
          icon="minus-circle"
          size={32}
          color={palette.danger}
          label={t('common.fewer', {label})}
          disabled={quantity === 1}
          onPress={step(-1)}
        />
        <IconButton
          icon="plus-circle"
          size={32}
          color={palette.money}
          label={t('common.more', {label})}
          onPress={step(1)}
        />
      </Row>
      <ConditionChoice value={values.condition} onChange={condition => change({condition})} />
      <Column gap={4}>
        <AppText variant="label">{t('cards.finish')}</AppText>
        <FinishChoice card={card} value={values.finish} onChange={finish => change({finish})} />
      </Column>
      <LocationField value={values.location} onChange={location => change({location})} />
      <Toggle
        label={t('collection.entry.tradeable')}
        value={values.tradeable}
        onChange={tradeable => change({tradeable})}
      />
      <Toggle
        label={t('collection.proxy')}
        hint={t('collection.entry.proxyHint')}
        value={values.proxy}
        onChange={proxy => change({proxy})}
      />
      <LanguageChoice value={values.language} onChange={language => change({language})} />
      <Field
        multiline
        label={t('collection.entry.notes')}
        maxLength={MAX_NOTES_LENGTH}
        value={values.notes}
        onChangeText={notes => change({notes})}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({quantity: {alignItems: 'flex-end'}});
