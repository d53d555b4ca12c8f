import type {PageTable} from '@/navigation/pages';
import {DeckPowerPage} from './DeckPowerPage';
import {TableSummaryPage} from './TableSummaryPage';

export type PowerRoutes = Record<'DeckPower' | 'TableSummary', {deckId: string}>;

export const powerPages: PageTable<PowerRoutes> = {
  DeckPower: {component: DeckPowerPage, title: 'power.title'},
  TableSummary: {component: TableSummaryPage, title: 'power.summary.title'},
};
