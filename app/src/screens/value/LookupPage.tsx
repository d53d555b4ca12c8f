import type {PageProps} from '@/navigation/pages';
import {CardSearch} from '@/screens/search/SearchPage';

export function LookupPage({navigation}: PageProps<'Lookup'>) {
  return <CardSearch onPick={(name, card) => navigation.navigate('Card', {name, card})} />;
}
