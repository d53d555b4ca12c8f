import type {PageTable} from '../../navigation/pages';

export type AiRoutes = {
  AiBuild: undefined;
  AiAnalysis: {deckId: string};
  AiPackage: {deckId?: string};
};

export const aiPages: PageTable<AiRoutes> = {};
