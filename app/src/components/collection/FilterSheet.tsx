import {COLORS} from '@deckbuilder/core/cards/card';
import {FOIL_CHOICES, type HoldingFilter, NO_FILTER} from '@deckbuilder/core/collection/filter';
import type {Holding} from '@deckbuilder/core/collection/holdings';
import {locationTallies} from '@deckbuilder/core/collection/locations';
import {setProgressOf} from '@deckbuilder/core/collection/sets';
import {memo, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {ManaPips} from '@/components/cards/ManaPips';
import {Button} from '@/components/shared/Button';
import {Row} from '@/components/shared/Layout';
import {Segments} from '@/components/shared/Segments';
import {Sheet} from '@/components/shared/Sheet';
import type {Browsing} from '@/hooks/useBrowsing';
import {ChipPicker} from './ChipPicker';

interface Props {
  holdings: readonly Holding[];
  browsing: Browsing;
  onClose(): void;
}

type ChoicesProps = Pick<Props, 'holdings'> & Pick<Browsing, 'filter' | 'setFilter'>;

const FilterChoices = memo(({holdings, filter, setFilter}: ChoicesProps) => {
  const {t} = useTranslation();
  const change = (part: Partial<HoldingFilter>) => setFilter({...filter, ...part});
  const sets = useMemo(
    () => setProgressOf(holdings).map(({code, name}) => ({value: code, label: name})),
    [holdings],
  );
  const places = useMemo(() => locationTallies(holdings), [holdings]);
  return (
    <>
      <Segments
        label={t('cards.finish')}
        options={FOIL_CHOICES}
        value={filter.foil}
        labelOf={choice => t(`collection.filters.foil.${choice}`)}
        onChange={foil => change({foil})}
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
        title={t('cards.location')}
        findLabel={t('collection.filters.findLocation')}
        options={places.map(({location}) => ({
          value: location,
          label: location || t('collection.noLocation'),
        }))}
        chosen={filter.locations}
        onChange={locations => change({locations})}
      />
      <ChipPicker
        title={t('collection.filters.set')}
        findLabel={t('collection.filters.findSet')}
        options={sets}
        chosen={filter.setCodes}
        onChange={setCodes => change({setCodes})}
      />
    </>
  );
});

export function FilterSheet({holdings, browsing: {filter, setFilter, tally}, onClose}: Props) {
  const {t} = useTranslation();
  return (
    <Sheet title={t('collection.filters.title')} onClose={onClose}>
      <FilterChoices holdings={holdings} filter={filter} setFilter={setFilter} />
      <Row gap={12}>
        <Button
          grow
          kind="outlined"
          label={t('collection.filters.clear')}
          onPress={() => setFilter(NO_FILTER)}
        />
        <Button grow label={t('collection.filters.show', {count: tally.cards})} onPress={onClose} />
      </Row>
    </Sheet>
  );
}
