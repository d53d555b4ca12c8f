import type {Changes, LocalStore} from '../store/localStore';
import {outboxId} from '../store/tables';
import type {Deck} from './deck';
import {putDeck, requireDeck, rowKey} from './edits';

const MAX_STEPS = 100;

/** What a user can edit. Rescoring and sync change the rest. */
const contentOf = ({name, theme, intent, cards}: Deck) =>
  JSON.stringify([name, theme, intent, cards.map(row => `${row.qty} ${rowKey(row)}`)]);

/** The versions that a deck had before each edit on this device, whichever screen made it. */
export class DeckHistory {
  private steps: Deck[] = [];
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
    return this.store.subscribe(changes => {
      this.note(changes);
      onChange();
    });
  }

  async undo() {
    await this.store.transact(tx => {
      const previous = this.steps.at(-1);
      requireDeck(tx, this.deckId);
      if (previous) this.restored = putDeck(tx, previous);
    });
  }

  private note({decks, outbox}: Changes) {
    const {before, after} = decks?.find(({id}) => id === this.deckId) ?? {};
    if (!before || !after) return;
    if (after === this.restored) {
      this.steps.pop();
    } else if (contentOf(before) !== contentOf(after)) {
      const isLocal = outbox?.some(unsent => unsent.after?.id === outboxId('decks', this.deckId));
      // Stepping back past another device's edit would discard it unseen.
      this.steps = isLocal ? [...this.steps, before].slice(-MAX_STEPS) : [];
    }
  }
}
