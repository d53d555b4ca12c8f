import type {PageProps} from '@/navigation/pages';
import {AllCardsSearch} from '@/screens/search/SearchPage';

export function LookupPage({navigation}: PageProps<'Lookup'>) {
  return <AllCardsSearch onPick={(name, card) => navigation.navigate('Card', {name, card})} />;
}
