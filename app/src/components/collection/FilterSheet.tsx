import {COLORS} from '@deckbuilder/core/cards/card';
import {CONDITIONS} from '@deckbuilder/core/collection/entry';
import {
  FOIL_CHOICES,
  type HoldingFilter,
  NO_FILTER,
  RARITY_CHOICES,
  TOP_MANA_VALUE,
  TYPE_CHOICES,
} from '@deckbuilder/core/collection/filter';
import {type Holding, placesOf} from '@deckbuilder/core/collection/holdings';
import {setProgressOf} from '@deckbuilder/core/collection/sets';
import {LANGUAGES} from '@deckbuilder/core/formats/vocabulary';
import {range} from 'es-toolkit/math';
import {memo, useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ManaPips} from '@/components/cards/ManaPips';
import {Button} from '@/components/shared/Button';
import {Field} from '@/components/shared/Field';
import {Column, Row} from '@/components/shared/Layout';
import {Segments} from '@/components/shared/Segments';
import {Sheet} from '@/components/shared/Sheet';
import {Toggle} from '@/components/shared/Toggle';
import type {Browsing} from '@/hooks/useBrowsing';
import {useMoney} from '@/hooks/useMoney';
import {useAmount} from '@/hooks/useTypedFields';
import {ChipPicker} from './ChipPicker';

interface Props {
  holdings: readonly Holding[];
  browsing: Browsing;
  onClose(): void;
}

type FilterProps = Pick<Browsing, 'filter' | 'setFilter'>;

function PriceBound({bound, filter, setFilter}: FilterProps & {bound: 'minCents' | 'maxCents'}) {
  const {t} = useTranslation();
  const currency = useMoney().currency.toUpperCase();
  const {cents = null, input} = useAmount(filter[bound]);
  useEffect(
    () => setFilter(old => (old[bound] === cents ? old : {...old, [bound]: cents})),
    [bound, cents, setFilter],
  );
  return (
    <Column grow>
      <Field label={t(`browsing.filters.${bound}`, {currency})} {...input} />
    </Column>
  );
}

const FilterChoices = memo(({holdings, ...props}: Pick<Props, 'holdings'> & FilterProps) => {
  const {t} = useTranslation();
  const {filter, setFilter} = props;
  const change = (part: Partial<HoldingFilter>) => setFilter(old => ({...old, ...part}));
  const owned = useMemo(
    () => ({
      sets: setProgressOf(holdings).map(({code, name}) => ({value: code, label: name})),
      places: placesOf(holdings),
      languages: [...new Set(holdings.map(({stack}) => stack.language))].sort(),
    }),
    [holdings],
  );
  return (
    <>
      <Segments
        label={t('cards.finish')}
        options={FOIL_CHOICES}
        value={filter.foil}
        labelOf={choice => t(`collection.filters.foil.${choice}`)}
        onChange={foil => change({foil})}
      />
      <Toggle
        label={t('browsing.filters.inNoDeck')}
        value={filter.inNoDeck}
        onChange={inNoDeck => change({inNoDeck})}
      />
      <ChipPicker
        title={t('collection.filters.colour')}
        options={[...COLORS, 'C' as const].map(value => ({
          value,
          label: t(`cards.colors.${value}`),
          leading: <ManaPips symbols={[value]} />,
        }))}
        chosen={filter.colors}
        onChange={colors => change({colors})}
      />
      <ChipPicker
        title={t('browsing.filters.type')}
        options={TYPE_CHOICES.map(value => ({value, label: t(`browsing.filters.types.${value}`)}))}
        chosen={filter.types}
        onChange={types => change({types})}
      />
      <ChipPicker
        title={t('browsing.filters.manaValue')}
        options={range(TOP_MANA_VALUE + 1).map(value => ({
          value,
          label: value < TOP_MANA_VALUE ? `${value}` : `${value}+`,
        }))}
        chosen={filter.manaValues}
        onChange={manaValues => change({manaValues})}
      />
      <ChipPicker
        title={t('browsing.filters.rarity')}
        options={RARITY_CHOICES.map(value => ({value, label: t(`browsing.rarities.${value}`)}))}
        chosen={filter.rarities}
        onChange={rarities => change({rarities})}
      />
      <Row gap={12} style={styles.prices}>
        <PriceBound bound="minCents" {...props} />
        <PriceBound bound="maxCents" {...props} />
      </Row>
      <ChipPicker
        title={t('browsing.filters.condition')}
        options={CONDITIONS.map(value => ({value, label: value}))}
        chosen={filter.conditions}
        onChange={conditions => change({conditions})}
      />
      <ChipPicker
        title={t('browsing.filters.language')}
        options={owned.languages.map(value => ({value, label: LANGUAGES[value]?.[0] ?? value}))}
        chosen={filter.languages}
        onChange={languages => change({languages})}
      />
      <ChipPicker
        title={t('cards.location')}
        findLabel={t('collection.filters.findLocation')}
        options={owned.places.map(value => ({value, label: value || t('collection.noLocation')}))}
        chosen={filter.locations}
        onChange={locations => change({locations})}
      />
      <ChipPicker
        title={t('collection.filters.set')}
        findLabel={t('collection.filters.findSet')}
        options={owned.sets}
        chosen={filter.setCodes}
        onChange={setCodes => change({setCodes})}
      />
    </>
  );
});

/** Its buttons come first, since the choices are longer than a screen. */
export function FilterSheet({holdings, browsing: {filter, setFilter, tally}, onClose}: Props) {
  const {t} = useTranslation();
  // Clearing starts the choices afresh, with what was typed in them.
  const [clearings, setClearings] = useState(0);
  function clear() {
    setFilter(NO_FILTER);
    setClearings(clearings + 1);
  }
  return (
    <Sheet title={t('collection.filters.title')} onClose={onClose}>
      <Row gap={12}>
        <Button grow kind="outlined" label={t('collection.filters.clear')} onPress={clear} />
        <Button grow label={t('collection.filters.show', {count: tally.cards})} onPress={onClose} />
      </Row>
      <FilterChoices key={clearings} holdings={holdings} filter={filter} setFilter={setFilter} />
    </Sheet>
  );
}

const styles = StyleSheet.create({prices: {alignItems: 'flex-start'}});
