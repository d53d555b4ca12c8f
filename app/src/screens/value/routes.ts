import type {Card, Finish} from '@deckbuilder/core/cards/card';
import type {PageTable} from '@/navigation/pages';
import {CardPage} from './CardPage';
import {LookupPage} from './LookupPage';
import {ValuePage} from './ValuePage';

export type ValueRoutes = {
  /** Without a card it shows the usual printing. With a finish it opens at that finish's prices. */
  Card: {name: string; card?: Card; finish?: Finish};
  Lookup: undefined;
  Value: undefined;
};

export const valuePages: PageTable<ValueRoutes> = {
  Card: {component: CardPage, title: 'collection.entry.title'},
  Lookup: {component: LookupPage, title: 'value.lookup'},
  Value: {component: ValuePage, title: 'value.title'},
};
