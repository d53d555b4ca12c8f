import type {PageTable} from '@/navigation/pages';
import type {NewDeck} from '@/screens/decks/routes';
import {BackupPage} from './BackupPage';
import {ExportPage} from './ExportPage';
import {ImportPage} from './ImportPage';

export type FormatRoutes = {
  Import: {deckId?: string; newDeck?: NewDeck};
  /** A deck, some of the collection's stacks, or else all of them. */
  Export: {deckId?: string; stackIds?: string[]};
  Backup: undefined;
};

export const formatPages: PageTable<FormatRoutes> = {
  Import: {component: ImportPage, title: 'formats.import.title'},
  Export: {component: ExportPage, title: 'formats.export.title'},
  Backup: {component: BackupPage, title: 'formats.backup.title'},
};
