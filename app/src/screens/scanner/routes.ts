import type {AddTarget} from '@deckbuilder/core/tray/target';
import type {PageTable} from '@/navigation/pages';
import {ScannerPage} from './ScannerPage';

export type ScannerRoutes = {Scanner: {target: AddTarget}};

export const scannerPages: PageTable<ScannerRoutes> = {
  Scanner: {component: ScannerPage, title: 'scanner.title', options: {headerShown: false}},
};
