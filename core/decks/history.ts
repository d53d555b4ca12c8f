import type {Changes, LocalStore} from '../store/localStore';
import {outboxId} from '../store/tables';
import type {Deck} from './deck';
import {putDeck, requireDeck} from './edits';

const MAX_STEPS = 100;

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
    if (!before || !after || before.updatedAt === after.updatedAt) return;
    const isLocal = outbox?.some(sent => sent.after?.id === outboxId('decks', this.deckId));
    if (after === this.restored) this.steps.pop();
    // Stepping back past another device's edit would discard it unseen.
    else this.steps = isLocal ? [...this.steps, before].slice(-MAX_STEPS) : [];
  }
}
