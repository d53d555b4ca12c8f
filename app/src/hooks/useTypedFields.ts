import {typedCents} from '@deckbuilder/core/cards/money';
import {entrySchema} from '@deckbuilder/core/collection/entry';
import {lightFormat} from 'date-fns/lightFormat';
import {t} from 'i18next';
import {useState} from 'react';

/** An optional amount that is being typed. `cents` is null for none, and undefined for nonsense. */
export function useAmount(initialCents: number | null | undefined) {
  const [value, onChangeText] = useState(
    typeof initialCents === 'number' ? (initialCents / 100).toFixed(2) : '',
  );
  const cents = value.trim() ? typedCents(value) : null;
  const error = cents === undefined ? t('scanner.run.wrongAmount') : undefined;
  return {cents, input: {value, onChangeText, error, inputMode: 'decimal'} as const};
}

/** The same for a day. */
export function useDay(initial = '') {
  const [value, onChangeText] = useState(initial);
  const {data: day, success} = entrySchema.shape.acquired.safeParse(value.trim() || undefined);
  const error = success ? undefined : t('scanner.run.wrongDay');
  return {
    day,
    input: {value, onChangeText, error, placeholder: lightFormat(Date.now(), 'yyyy-MM-dd')},
  };
}
