import type {AddTarget} from '@deckbuilder/core/tray/target';
import type {PageTable} from '@/navigation/pages';
import {ScannerPage} from './ScannerPage';
import {ScanSearchPage} from './ScanSearchPage';

export type ScannerRoutes = Record<'Scanner' | 'ScanSearch', {target: AddTarget}>;

export const scannerPages: PageTable<ScannerRoutes> = {
  Scanner: {component: ScannerPage, title: 'scanner.title', options: {headerShown: false}},
  ScanSearch: {component: ScanSearchPage, title: 'cards.search.title'},
};
