import assert from 'node:assert/strict';
import {refOf} from '@deckbuilder/core/cards/cardRef';
import {
  addCopies,
  changeStack,
  editStack,
  splitStack,
  takeCopies,
} from '@deckbuilder/core/collection/edits';
import type {Stack, StackIndex} from '@deckbuilder/core/collection/stack';
import {addToDeck, changeDetails, startDeck} from '@deckbuilder/core/decks/edits';
import {
  importToCollection,
  standingImports,
  takeBackImport,
} from '@deckbuilder/core/formats/collectionImport';
import type {PlannedRow} from '@deckbuilder/core/formats/importPlan';
import {plainRow} from '@deckbuilder/core/formats/reading';
import {ensure} from '@deckbuilder/core/shared/collections';
import type {LocalStore} from '@deckbuilder/core/store/localStore';
import type {Transaction} from '@deckbuilder/core/store/transaction';
import {undoChanges} from '@deckbuilder/core/store/undo';
import {completeTrade} from '@deckbuilder/core/trades/complete';
import {addToTrade, markTrade, namePartner, startTrade} from '@deckbuilder/core/trades/edits';
import {isOpen} from '@deckbuilder/core/trades/trade';
import {sumBy} from 'es-toolkit/math';

export interface Phone {
  store: LocalStore;
  stacks: StackIndex;
}

const PLACES = ['', 'Box', 'Crate', 'Binder'];
const NAMES_IN_PLAY = 6;
const cardNamed = (name: string) => ({scryfallId: null, name, setCode: '', collectorNumber: ''});

/** What has happened to one card since all devices last agreed. */
interface Round {
  /** Copies taken. Nobody takes more than there can be, since a person could not either. */
  taken: number;
  takers: Set<Phone>;
  /** Copies that have gone from one stack to another. */
  shifted: number;
  /** Set once it has been recounted. */
  isRecounted?: boolean;
  /** Each device's additions less its removals, which another's recount has not seen. */
  movements: Map<Phone, number>;
  /** Devices that have added to it or divided it, so that their stack is not the shared one. */
  rearrangers: Set<Phone>;
}

/** Does things to devices as their owner would, and keeps one number for each card: the truth. */
export class CountingModel {
  readonly counts = new Map<string, number>();
  readonly deckCards = new Set<string>();
  readonly done: Record<string, number> = {};
  private rounds = new Map<string, Round>();
  private readonly completed = new Set<string>();
  private files: PlannedRow[][] = [];
  private readonly importedNames = new Map<string, string[]>();
  private names: string[] = [];
  private undivided = new Set<string>();
  private serial = 0;

  constructor(private readonly random: () => number) {}

  /** To be called while all devices agree. A few cards at a time are fought over. */
  beginRound(phone: Phone) {
    this.rounds = new Map();
    this.files = [];
    this.names = [...this.names.slice(2 - NAMES_IN_PLAY), this.newName(), this.newName()];
    this.undivided = new Set(this.names.filter(name => this.stacksOf(phone, name).length === 1));
  }

  /** After a restore has brought copies back, they are no longer any import's. */
  adopt(phone: Phone) {
    for (const [name, count] of countsOn(phone)) this.counts.set(name, count);
    this.importedNames.clear();
  }

  /** One action. Recounts are made only before anyone syncs, when it is plain what each has seen. */
  async act(phone: Phone, isApart: boolean) {
    const actions = {
      add: () => this.add(phone),
      take: () => this.take(phone),
      move: () => this.move(phone),
      label: () => this.label(phone),
      recount: () => isApart && this.recount(phone),
      undo: () => this.doAndUndo(phone),
      import: () => this.importFile(phone),
      undoImport: () => this.undoImport(phone),
      trade: () => this.trade(phone),
      deck: () => this.editDeck(phone),
    };
    const often = ['add', 'take', 'take', 'move', 'move', 'label', 'recount', 'recount'];
    for (;;) {
      const kind = this.pick([
        ...Object.keys(actions),
        ...often,
        ...often,
        ...often,
        ...often,
      ]) as keyof typeof actions;
      if (await actions[kind]()) return void (this.done[kind] = (this.done[kind] ?? 0) + 1);
    }
  }

  check(phone: Phone) {
    const expected = new Map([...this.counts].filter(([, count]) => count > 0));
    const found = countsOn(phone);
    for (const name of new Set([...expected.keys(), ...found.keys()])) {
      assert.equal(found.get(name), expected.get(name), `The count of ${name} is wrong`);
    }
    const rows = phone.store.list('decks').flatMap(deck => deck.cards.map(row => row.name));
    assert.deepEqual(new Set(rows), this.deckCards, 'The decks are wrong');
    for (const id of this.completed)
      assert.equal(phone.store.get('trades', id)?.status, 'completed');
  }

  private pick = <T>(items: readonly T[]) => items[Math.floor(this.random() * items.length)] as T;
  private upTo = (most: number) => 1 + Math.floor(this.random() * most);
  private newName = (stem = 'Card') => `${stem} ${this.serial++}`;
  private stacksOf = ({stacks}: Phone, name: string) =>
    stacks.all().filter(stack => stack.name === name);

  private roundOf = (name: string) =>
    ensure(this.rounds, name, (): Round => ({
      taken: 0,
      takers: new Set(),
      shifted: 0,
      movements: new Map(),
      rearrangers: new Set(),
    }));

  private someStack(phone: Phone): Stack | undefined {
    // New cards are left in one stack for a round, so that the next can recount them.
    const known = this.names.slice(0, -2);
    const imported = [...this.importedNames.values()].slice(-3).flat();
    return this.pick(this.stacksOf(phone, this.pick([...known, ...known, ...known, ...imported])));
  }

  private moved(phone: Phone, name: string, copies: number) {
    const round = this.roundOf(name);
    this.counts.set(name, Math.max(0, (this.counts.get(name) ?? 0) + copies));
    round.movements.set(phone, (round.movements.get(phone) ?? 0) + copies);
    if (copies > 0) round.rearrangers.add(phone);
    else round.takers.add(phone);
    round.taken += Math.max(0, -copies);
  }

  /** Where several devices take, the stack must have enough whoever has moved what meanwhile. */
  private canTake(phone: Phone, {name, quantity}: Stack, copies: number) {
    const {taken, takers, shifted, isRecounted} = this.roundOf(name);
    const left = [...takers].some(taker => taker !== phone) ? quantity - shifted : quantity;
    const isUnsettled = this.files.some(rows => rows.some(row => row.name === name));
    return !isUnsettled && taken + copies <= Math.min(left, isRecounted ? 8 : Infinity);
  }

  private add(phone: Phone) {
    const [name, quantity] = [this.pick(this.names), this.upTo(3)];
    const isNew = this.names.slice(-2).includes(name);
    const location = isNew || this.random() < 0.8 ? '' : this.pick(PLACES);
    this.moved(phone, name, quantity);
    return phone.store.transact(tx => addCopies(tx, [{card: cardNamed(name), quantity, location}]));
  }

  private take(phone: Phone) {
    const [stack, copies] = [this.someStack(phone), this.upTo(2)];
    if (!stack || !this.canTake(phone, stack, copies)) return false;
    this.moved(phone, stack.name, -copies);
    return phone.store.transact(tx => takeCopies(tx, stack, copies));
  }

  private move(phone: Phone) {
    const stack = this.someStack(phone);
    if (!stack) return false;
    const [round, copies] = [this.roundOf(stack.name), this.upTo(stack.quantity)];
    round.rearrangers.add(phone);
    round.shifted += copies;
    return phone.store.transact(tx => splitStack(tx, stack, copies, this.pick(PLACES)));
  }

  private label(phone: Phone) {
    const stack = this.someStack(phone);
    const labels = this.pick([
      {tradeable: this.random() < 0.3},
      {location: ''},
      {notes: ''},
      {notes: 'x'},
    ]);
    if (!stack) return false;
    this.roundOf(stack.name).shifted += stack.quantity;
    return phone.store.transact(tx => changeStack(tx, stack, labels));
  }

  private recount(phone: Phone) {
    const name = this.pick(this.names);
    const round = this.roundOf(name);
    const [stack] = this.stacksOf(phone, name);
    if (!stack || !this.undivided.has(name) || round.rearrangers.has(phone) || round.taken > 8)
      return false;
    const quantity = 8 + this.upTo(6);
    const unseen = sumBy([...round.movements], ([by, copies]) => (by === phone ? 0 : copies));
    this.counts.set(name, quantity + unseen);
    round.isRecounted = true;
    return phone.store.transact(tx =>
      editStack(tx, stack, {...stack, card: refOf(stack), quantity}),
    );
  }

  private async doAndUndo(phone: Phone) {
    const stack = this.someStack(phone);
    if (!stack) return false;
    this.roundOf(stack.name).rearrangers.add(phone);
    const action = this.pick<(tx: Transaction) => unknown>([
      tx => takeCopies(tx, stack, this.upTo(stack.quantity)),
      tx => splitStack(tx, stack, 1, 'Drawer'),
      tx => addCopies(tx, [{card: refOf(stack), quantity: 2}]),
    ]);
    const {changes} = await phone.store.transact(action);
    return phone.store.transact(tx => undoChanges(tx, changes));
  }

  /** Imports a new file, or one that some device has just imported, in another order. */
  private async importFile({store}: Phone) {
    const again = this.random() < 0.5 && this.pick(this.files);
    const rows = again
      ? [...again].reverse()
      : [1, 2].map(line => plainRow(line, this.newName('Imported'), this.upTo(4)));
    const {result: id} = await store.transact(tx => importToCollection(tx, rows, {label: ''}));
    if (again || !id) return true;
    this.files.push(rows);
    this.importedNames.set(
      id,
      rows.map(row => row.name),
    );
    for (const {name, quantity} of rows) this.counts.set(name, quantity);
    return true;
  }

  private undoImport({store}: Phone) {
    const id = this.pick([...this.importedNames.keys()].slice(-12));
    const names = this.importedNames.get(id) ?? [];
    const isUnsettled = this.files.some(rows => names.includes(rows[0]?.name ?? ''));
    if (isUnsettled || !standingImports(store).some(past => past.id === id)) return false;
    for (const name of names) this.counts.set(name, 0);
    return store.transact(tx => takeBackImport(tx, {id}));
  }

  /** Starts a trade, or completes, cancels or renames one that is open as far as it knows. */
  private async trade(phone: Phone) {
    const {store, stacks} = phone;
    const trade = this.pick(store.list('trades').filter(isOpen).slice(-2));
    const roll = this.random();
    if (!trade || roll < 0.15) {
      return store.transact(tx => {
        const {id} = startTrade(tx);
        addToTrade(tx, id, 'give', [{card: cardNamed(this.pick(this.names)), quantity: 1}]);
        addToTrade(tx, id, 'get', [{card: cardNamed(this.newName('Traded')), quantity: 2}]);
      });
    }
    if (roll < 0.3) return store.transact(tx => namePartner(tx, trade.id, this.newName('Partner')));
    if (roll < 0.4) return store.transact(tx => markTrade(tx, trade.id, 'cancelled'));
    const [given = '', got = ''] = trade.items.map(item => item.name);
    const stock = this.stacksOf(phone, given);
    const round = this.roundOf(given);
    if (
      stock.length === 0 ||
      round.isRecounted ||
      !stock.every(stack => this.canTake(phone, stack, 1))
    )
      return false;
    this.undivided.delete(given);
    if (this.completed.has(trade.id)) round.taken++;
    else {
      this.moved(phone, given, -1);
      this.moved(phone, got, 2);
    }
    this.completed.add(trade.id);
    return store.transact(tx => completeTrade(tx, stacks, trade.id));
  }

  private editDeck({store}: Phone) {
    const deck = store.list('decks').find(({cards}) => cards.length < 40);
    if (deck && this.random() < 0.5) {
      return store.transact(tx => changeDetails(tx, deck.id, {name: this.newName('Deck')}));
    }
    const additions = [{card: cardNamed(this.newName()), qty: 1, section: 'main' as const}];
    this.deckCards.add(additions[0]?.card.name ?? '');
    return store.transact(tx =>
      deck ? addToDeck(tx, deck.id, additions) : startDeck(tx, {name: 'Deck'}, additions),
    );
  }
}

export function countsOn({store}: Phone) {
  const counts = new Map<string, number>();
  for (const {name, quantity} of store.list('entries'))
    counts.set(name, (counts.get(name) ?? 0) + quantity);
  return counts;
}
