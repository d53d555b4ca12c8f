import type {AddTarget} from '@deckbuilder/core/tray/target';
import type {PageTable} from '@/navigation/pages';
import {SearchPage} from '@/screens/search/SearchPage';
import {EntryPage} from './EntryPage';
import {HistoryPage} from './HistoryPage';
import {LocationPage} from './LocationPage';
import {LocationsPage} from './LocationsPage';
import {SetPage} from './SetPage';
import {SetsPage} from './SetsPage';
import {ValuablePage} from './ValuablePage';

export type CollectionRoutes = {
  Search: {target: AddTarget; text?: string};
  Entry: {entryId: string};
  History: undefined;
  Locations: undefined;
  Location: {location: string};
  Sets: undefined;
  Set: {code: string; name: string};
  Valuable: undefined;
};

export const collectionPages: PageTable<CollectionRoutes> = {
  Search: {component: SearchPage, title: 'cards.search.title'},
  Entry: {component: EntryPage, title: 'collection.entry.title'},
  History: {component: HistoryPage, title: 'collection.history.title'},
  Locations: {component: LocationsPage, title: 'collection.locations.title'},
  Location: {component: LocationPage, title: 'cards.location'},
  Sets: {component: SetsPage, title: 'collection.sets.title'},
  Set: {component: SetPage, title: 'collection.sets.title'},
  Valuable: {component: ValuablePage, title: 'collection.valuable.title'},
};
