import type {PageTable} from '@/navigation/pages';
import type {NewDeck} from '@/screens/decks/routes';
import {AiAnalysisPage} from './AiAnalysisPage';
import {AiBuildPage} from './AiBuildPage';
import {AiPackagePage} from './AiPackagePage';

export type AiRoutes = {
  /** Starts a new deck, or opens a waiting draft. */
  AiBuild: {newDeck?: NewDeck; jobId?: string};
  AiAnalysis: {deckId: string};
  AiPackage: {deckId?: string};
};

export const aiPages: PageTable<AiRoutes> = {
  AiBuild: {component: AiBuildPage, title: 'ai.build.title'},
  AiAnalysis: {component: AiAnalysisPage, title: 'ai.analysis.title'},
  AiPackage: {component: AiPackagePage, title: 'ai.package.title'},
};
