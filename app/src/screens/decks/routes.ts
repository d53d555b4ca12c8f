import type {PageTable} from '../../navigation/pages';

export type DeckRoutes = {DeckEditor: {deckId: string}};

export const deckPages: PageTable<DeckRoutes> = {};
