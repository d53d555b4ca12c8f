import type {PageTable} from '../../navigation/pages';

export type FormatRoutes = {
  Import: {deckId?: string};
  Export: {deckId?: string};
  Backup: undefined;
};

export const formatPages: PageTable<FormatRoutes> = {};
