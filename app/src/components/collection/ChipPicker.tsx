import {foldText} from '@deckbuilder/core/cards/names';
import {type ReactNode, useState} from 'react';
import {AppText} from '@/components/shared/AppText';
import {Chip, ChipRow} from '@/components/shared/Chip';
import {Column} from '@/components/shared/Layout';
import {SearchField} from '@/components/shared/SearchField';

interface Props<T> {
  title: string;
  options: readonly {value: T; label: string; leading?: ReactNode}[];
  chosen: readonly T[];
  /** Labels the search field that a long list gets. Without it, every choice is shown. */
  findLabel?: string;
  onChange(chosen: T[]): void;
}

const MOST_CHIPS = 6;

/** Any number of choices. A long list shows its first few, the chosen ones and a search field. */
export function ChipPicker<T extends string | number>({
  title,
  options,
  chosen,
  findLabel,
  onChange,
}: Props<T>) {
  const [text, setText] = useState('');
  const wanted = foldText(text.trim());
  const offered = options
    .filter(({value, label}) => !wanted || foldText(`${label} ${value}`).includes(wanted))
    .slice(0, findLabel ? MOST_CHIPS : undefined);
  return (
    <Column gap={4}>
      <AppText variant="overline">{title}</AppText>
      {findLabel && options.length > MOST_CHIPS ? (
        <SearchField label={findLabel} value={text} onChangeText={setText} />
      ) : null}
      <ChipRow>
        {options
          .filter(option => offered.includes(option) || chosen.includes(option.value))
          .map(({value, ...look}) => (
            <Chip
              key={value}
              {...look}
              selected={chosen.includes(value)}
              onPress={() =>
                onChange(
                  chosen.includes(value)
                    ? chosen.filter(other => other !== value)
                    : [...chosen, value],
                )
              }
            />
          ))}
      </ChipRow>
    </Column>
  );
}
