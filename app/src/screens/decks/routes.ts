import type {DeckCard} from '@deckbuilder/core/deckRules/deck';
import type {CommanderSlot} from '@deckbuilder/core/decks/edits';
import type {PageTable} from '@/navigation/pages';
import {TOUCH_TARGET} from '@/theme/palette';
import {AddCardsPage} from './AddCardsPage';
import {ChooseCommanderPage} from './ChooseCommanderPage';
import {DeckEditorPage} from './DeckEditorPage';
import {DeckFormPage} from './DeckFormPage';
import {PlaytestPage} from './PlaytestPage';
import {ReplaceCardPage} from './ReplaceCardPage';

/** What was typed for a deck that a list or the AI builder is about to start. */
export type NewDeck = Record<'name' | 'theme', string>;

export type DeckRoutes = {
  /** Without a deck, it starts a new one. */
  DeckForm: {deckId?: string};
  DeckEditor: {deckId: string};
  AddCards: {deckId: string};
  /** Finds the card that an unresolved row stands for. */
  ReplaceCard: {deckId: string; row: DeckCard};
  ChooseCommander: {deckId: string; slot: CommanderSlot};
  Playtest: {deckId: string};
};

/** A browser's header leaves room for one button, and the editor has two. Phones ignore the margin. */
const editorTitle = {fontWeight: '600', marginRight: TOUCH_TARGET} as const;

export const deckPages: PageTable<DeckRoutes> = {
  DeckForm: {component: DeckFormPage, title: 'decks.details.title'},
  DeckEditor: {
    component: DeckEditorPage,
    title: 'decks.editor.title',
    options: {headerTitleStyle: editorTitle},
  },
  AddCards: {component: AddCardsPage, title: 'decks.editor.addCards'},
  ReplaceCard: {component: ReplaceCardPage, title: 'decks.card.find'},
  ChooseCommander: {component: ChooseCommanderPage, title: 'decks.summary.choose.commander'},
  Playtest: {component: PlaytestPage, title: 'decks.playtest.title'},
};
