import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {ScrollView, StyleSheet} from 'react-native';
import {useDebounce} from 'use-debounce';
import {Chip} from '@/components/shared/Chip';
import {useServices} from '@/context/services';
import {useCatalogueDate} from '@/hooks/useCatalogue';

const TYPING_PAUSE_MS = 120;
const SHORTEST_TEXT = 2;

/** Names that complete what is typed. Without a catalogue, they come well ahead of the results. */
export function NameSuggestions({text, onPick}: {text: string; onPick(name: string): void}) {
  const {cards} = useServices();
  const [settled] = useDebounce(text.trim(), TYPING_PAUSE_MS);
  const isAsking = useCatalogueDate() === undefined && settled.length >= SHORTEST_TEXT;
  const {data: names} = useQuery({
    queryKey: ['suggestions', settled],
    queryFn: ({signal}) => cards.suggest(settled, {signal}),
    enabled: isAsking,
    placeholderData: keepPreviousData,
  });
  if (!isAsking || !names?.length) return null;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.chips}>
      {names.map(name => (
        <Chip key={name} label={name} onPress={() => onPick(name)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({chips: {gap: 8, paddingTop: 4}});
