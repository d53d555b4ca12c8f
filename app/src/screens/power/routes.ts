import type {PageTable} from '../../navigation/pages';

export type PowerRoutes = {DeckPower: {deckId: string}};

export const powerPages: PageTable<PowerRoutes> = {};
