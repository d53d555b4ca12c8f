import {MAX_LOCATION_LENGTH} from '@deckbuilder/core/collection/entry';
import {locationsOf, suggestLocations} from '@deckbuilder/core/collection/locations';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip, ChipRow} from '@/components/shared/Chip';
import {Field} from '@/components/shared/Field';
import {Column} from '@/components/shared/Layout';
import {useStacks} from '@/hooks/useStore';

/** A location, typed or picked from those in use. */
export function LocationField({
  value,
  onChange,
}: {
  value: string;
  onChange(location: string): void;
}) {
  const {t} = useTranslation();
  const stacks = useStacks();
  const inUse = useMemo(() => locationsOf(stacks), [stacks]);
  return (
    <Column gap={0}>
      <Field
        label={t('cards.location')}
        placeholder={t('cards.locationHint')}
        maxLength={MAX_LOCATION_LENGTH}
        value={value}
        onChangeText={onChange}
      />
      <ChipRow>
        {suggestLocations(inUse, value).map(location => (
          <Chip key={location} label={location} onPress={() => onChange(location)} />
        ))}
      </ChipRow>
    </Column>
  );
}
