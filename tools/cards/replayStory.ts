import type {Card} from '@deckbuilder/core/cards/card';
import {refOf} from '@deckbuilder/core/cards/cardRef';
import type {CardSource} from '@deckbuilder/core/cards/cardSource';
import {resolveRefs} from '@deckbuilder/core/cards/resolveRefs';
import {addCopies, editStack, splitStack, takeCopies} from '@deckbuilder/core/collection/edits';
import {MAX_QUANTITY, placeKey, traitsSchema} from '@deckbuilder/core/collection/entry';
import {StackIndex} from '@deckbuilder/core/collection/stack';
import {addToDeck, changeDetails, startDeck, takeFromDeck} from '@deckbuilder/core/decks/edits';
import {readBackup, writeBackup} from '@deckbuilder/core/formats/backup';
import {
  importToCollection,
  standingImports,
  takeBackImport,
} from '@deckbuilder/core/formats/collectionImport';
import {planImport} from '@deckbuilder/core/formats/importPlan';
import {readCards} from '@deckbuilder/core/formats/readCards';
import {restoreBackup} from '@deckbuilder/core/formats/restore';
import {openRecords} from '@deckbuilder/core/records/tables';
import {groupBy} from '@deckbuilder/core/shared/collections';
import type {LocalStore} from '@deckbuilder/core/store/localStore';
import {SyncClient} from '@deckbuilder/core/sync/syncClient';
import {sumBy} from 'es-toolkit/math';
import {z} from 'zod';
import {blankDisk} from './blankDisk';
import type {ReplayServer} from './replayServer';

const STEP_MS = 1_000;

const text = z.string();
const qty = z.number().int().min(0).max(MAX_QUANTITY);
const ofStack = {name: text, location: text.optional()};
const ofDeckRow = {deck: text, name: text, qty: qty.default(1)};
const stepOf = <Verb extends string, Shape extends z.ZodRawShape>(verb: Verb, shape: Shape) =>
  z.object({on: text, do: z.literal(verb), ...shape});

const stepSchema = z.discriminatedUnion('do', [
  stepOf('sync', {}),
  stepOf('add', {...ofStack, qty: qty.min(1).default(1)}),
  stepOf('take', {...ofStack, qty: qty.default(1)}),
  stepOf('count', {...ofStack, qty}),
  stepOf('edit', {
    ...ofStack,
    set: traitsSchema.partial().extend({qty: qty.optional(), foil: z.boolean().optional()}),
  }),
  stepOf('move', {...ofStack, qty: qty.default(MAX_QUANTITY), to: text}),
  stepOf('import', {text, label: text.default('')}),
  stepOf('undo-import', {label: text.default('')}),
  stepOf('backup', {label: text.default('')}),
  stepOf('restore', {label: text.default('')}),
  stepOf('deck-add', ofDeckRow),
  stepOf('deck-cut', ofDeckRow),
  stepOf('deck-rename', {deck: text, to: text}),
]);
type Step = z.infer<typeof stepSchema>;

export const storySchema = z.object({id: z.union([text, z.number()]), steps: z.array(stepSchema)});

interface Device {
  store: LocalStore;
  stacks: StackIndex;
  client: SyncClient;
}

/** Does what the steps of one story say, through the rules that the screens call. */
class Player {
  private readonly imports = new Map<string, string | undefined>();
  private readonly backups = new Map<string, string>();

  constructor(
    private readonly source: CardSource,
    private readonly now: () => number,
  ) {}

  /** Resolves to a false value if the device lacks what the step names, so that no user could do it. */
  async play(device: Device, step: Step): Promise<unknown> {
    const {store, client} = device;
    switch (step.do) {
      case 'sync':
        await client.sync();
        return true;
      case 'import': {
        const {rows} = await planImport(await readCards(step.text), this.source);
        const {result} = await store.transact(tx =>
          importToCollection(tx, rows, {label: step.label}),
        );
        return this.imports.set(step.label, result);
      }
      case 'undo-import': {
        const past = standingImports(store).find(({id}) => id === this.imports.get(step.label));
        return past && store.transact(tx => takeBackImport(tx, past));
      }
      case 'backup':
        return this.backups.set(step.label, await writeBackup(store, this.now()));
      case 'restore': {
        const backup = await readBackup(store.tables, this.backups.get(step.label) ?? '');
        return store.transact(tx => restoreBackup(tx, backup));
      }
      case 'deck-add':
      case 'deck-cut':
      case 'deck-rename':
        return this.playOnDeck(device, step);
      default:
        return this.playOnStack(device, step);
    }
  }

  private async playOnDeck({store}: Device, step: Extract<Step, {deck: string}>) {
    const deck = store.list('decks').find(({name}) => name === step.deck);
    if (step.do === 'deck-rename') {
      return deck && store.transact(tx => changeDetails(tx, deck.id, {name: step.to}));
    }
    const card = await this.cardNamed(step.name);
    if (step.do === 'deck-cut') {
      const row = deck?.cards.find(({name}) => name === card.name);
      return deck && row && store.transact(tx => takeFromDeck(tx, deck.id, row, step.qty));
    }
    const additions = [{card, qty: step.qty, section: 'main' as const}];
    return store.transact(tx =>
      deck ? addToDeck(tx, deck.id, additions) : startDeck(tx, {name: step.deck}, additions),
    );
  }

  private async playOnStack(
    {store, stacks}: Device,
    step: Extract<Step, {do: 'add' | 'take' | 'count' | 'edit' | 'move'}>,
  ) {
    const card = await this.cardNamed(step.name);
    const {location = ''} = step;
    const owned = stacks.all().filter(({name}) => name === card.name);
    const there = owned.find(each => placeKey(each.location) === placeKey(location));
    if (step.do === 'add') {
      const copies = there ? {...there, card: refOf(there)} : {card, location};
      return store.transact(tx => addCopies(tx, [{...copies, quantity: step.qty}]));
    }
    const stack = there ?? (step.location === undefined ? owned[0] : undefined);
    if (!stack) return false;
    const form = {...stack, card: refOf(stack)};
    return store.transact(tx => {
      if (step.do === 'take') takeCopies(tx, stack, step.qty);
      else if (step.do === 'move') splitStack(tx, stack, step.qty, step.to);
      else if (step.do === 'count') editStack(tx, stack, {...form, quantity: step.qty});
      else {
        const {qty: quantity, foil, ...labels} = step.set;
        const finish = foil === undefined ? stack.finish : foil ? 'foil' : 'plain';
        editStack(tx, stack, {...form, finish, ...labels, quantity});
      }
    });
  }

  private async cardNamed(name: string): Promise<Card> {
    const query = {scryfallId: null, name, setCode: '', collectorNumber: ''};
    const [match] = (await resolveRefs(this.source, [query])).matches;
    if (!match) throw new Error(`No card is named "${name}".`);
    return match.card;
  }
}

function contentsOf({store, stacks}: Device) {
  const lines = groupBy(
    stacks.all(),
    stack => `${stack.name}\0${placeKey(stack.location)}\0${stack.condition}`,
  );
  return {
    cards: [...lines.keys()].sort().map(key => {
      const group = lines.get(key) ?? [];
      const {name, location, condition} = group[0] ?? {};
      return {name, qty: sumBy(group, stack => stack.quantity), location, condition};
    }),
    decks: store
      .list('decks')
      .map(deck => ({
        name: deck.name,
        cards: deck.cards.map(row => ({name: row.name, qty: row.qty})),
      }))
      .sort((a, b) => a.name.localeCompare(b.name)),
  };
}

/** Plays a story on devices of a new account, syncs them until they agree, and says what each has. */
export async function replayStory(
  server: ReplayServer,
  source: CardSource,
  {id, steps}: z.infer<typeof storySchema>,
) {
  const backend = await server.signUp();
  const devices = new Map<string, Device>();
  for (const name of new Set(steps.map(step => step.on))) {
    const store = await openRecords(blankDisk(), server.now);
    devices.set(name, {
      store,
      stacks: new StackIndex(store),
      client: new SyncClient(store, backend),
    });
  }
  const player = new Player(source, server.now);
  const skipped: number[] = [];
  for (const [at, step] of steps.entries()) {
    server.wait(STEP_MS);
    if (!(await player.play(devices.get(step.on) as Device, step))) skipped.push(at + 1);
  }
  server.wait(STEP_MS);
  // The first round brings every change to the server, and the second brings them to every device.
  for (const {client} of [...devices.values(), ...devices.values()]) await client.sync();
  const contents = Array.from(devices, ([name, device]) => [name, contentsOf(device)] as const);
  return {id, devices: Object.fromEntries(contents), ...(skipped.length > 0 && {skipped})};
}
