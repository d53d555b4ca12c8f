import type {Deck} from '../deckRules/deck';
import type {Changes, LocalStore} from '../store/localStore';
import type {Tables} from '../store/tables';
import {putDeck, requireDeck, rowKey} from './edits';

const MAX_STEPS = 100;

/** What a user can edit. Rescoring and sync change the rest. */
const contentOf = ({name, theme, intent, cards}: Deck) =>
  JSON.stringify([name, theme, intent, cards.map(row => `${row.qty} ${rowKey(row)}`)]);

interface Step {
  deck: Deck;
  /** Those that the edit decided, as they were before it. */
  recommendations: Tables['recommendations'][];
}

/** The versions that a deck had before each edit on this device, whichever screen made it. */
export class DeckHistory {
  private steps: Step[] = [];
  private restored?: Deck;

  constructor(
    private readonly store: LocalStore,
    private readonly deckId: string,
  ) {}

  get canUndo() {
    return this.steps.length > 0;
  }

  /** Records until the returned function is called. */
  record(onChange: () => void): () => void {
    return this.store.subscribe((changes, isFromSync) => {
      this.note(changes, isFromSync);
      onChange();
    });
  }

  async undo() {
    await this.store.transact(tx => {
      const previous = this.steps.at(-1);
      requireDeck(tx, this.deckId);
      if (!previous) return;
      this.restored = putDeck(tx, previous.deck);
      for (const recommendation of previous.recommendations)
        tx.put('recommendations', recommendation);
    });
  }

  private note({decks, recommendations = []}: Changes, isFromSync: boolean) {
    const {before, after} = decks?.find(({id}) => id === this.deckId) ?? {};
    if (!before || !after) return;
    if (after === this.restored) {
      this.steps.pop();
    } else if (contentOf(before) !== contentOf(after)) {
      const step = {
        deck: before,
        recommendations: recommendations.flatMap(row => row.before ?? []),
      };
      // Stepping back past another device's edit would discard it unseen.
      this.steps = isFromSync ? [] : [...this.steps, step].slice(-MAX_STEPS);
    }
  }
}
