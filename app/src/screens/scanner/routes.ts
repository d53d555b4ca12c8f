import type {AddTarget} from '@deckbuilder/core/collection/target';
import type {PageTable} from '../../navigation/pages';

export type ScannerRoutes = {Scanner: {target: AddTarget}};

export const scannerPages: PageTable<ScannerRoutes> = {};
