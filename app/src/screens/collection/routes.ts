import type {AddTarget} from '@deckbuilder/core/collection/target';
import type {PageTable} from '../../navigation/pages';
import {SearchPage} from '../search/SearchPage';

export type CollectionRoutes = {
  Search: {target: AddTarget; text?: string};
  Entry: {entryId: string};
};

export const collectionPages: PageTable<CollectionRoutes> = {
  Search: {component: SearchPage, title: 'cards.search.title'},
};
