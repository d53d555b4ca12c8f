import fc from 'fast-check';
import Papa from 'papaparse';
import {makeCard} from '../../testing/support/makeCard';
import {MemoryDisk} from '../../testing/support/memoryDisk';
import {FINISHES} from '../cards/card';
import {CardCatalog} from '../cards/cardCatalog';
import {refOf} from '../cards/cardRef';
import {addCopies, editStack, removeStack} from '../collection/edits';
import {CONDITIONS} from '../collection/entry';
import {StackIndex, stackKey} from '../collection/stack';
import {startDeck} from '../decks/edits';
import {openRecords, TABLES} from '../records/tables';
import {readBackup, writeBackup} from './backup';
import {importToCollection, standingImports, takeBackImport} from './collectionImport';
import {deckAdditions, marksCommander, possibleCommanders} from './deckImport';
import {exportCollection, exportDeck} from './exportCards';
import {planImport, totalsOf, withoutRepeats} from './importPlan';
import {readCards} from './readCards';
import {restoreBackup} from './restore';
import {LANGUAGES} from './vocabulary';

let printed = 0;
const card = (name, fields = {}) =>
  makeCard(name, {
    collector_number: `${++printed}`,
    finishes: ['nonfoil', 'foil', 'etched'],
    ...fields,
  });
const faced = (layout, name, oracle_text = '') =>
  card(name, {layout, card_faces: name.split(' // ').map(face => ({name: face, oracle_text}))});
const legend = name => card(name, {type_line: 'Legendary Creature — Human'});

const opt = card('Opt', {set: 'dom', prices: {usd: '1.00', usd_foil: '3.00'}, games: ['paper']});
const [kess, mirri] = [legend('Kess, Dissident Mage'), legend('Mirri the Cursed')];
const twoFaced = [
  faced('adventure', 'Murderous Rider // Swift End'),
  faced('split', 'Integrity // Intervention'),
  faced('transform', 'Treasure Map // Treasure Cove'),
  faced('split', 'Commit // Memory', 'Aftermath'),
];
const cards = [
  opt,
  kess,
  mirri,
  ...twoFaced,
  card('+2 Mace'),
  card('"Ach! Hans, Run!"'),
  card("Lim-Dûl's Vault"),
];
const foilOnly = card('Gilded Relic', {finishes: ['foil']});
const catalog = new CardCatalog([...cards, foilOnly]);
const cardOf = ref => catalog.find({scryfallId: ref.scryfallId ?? ''}) ?? undefined;
const unresolved = {
  scryfallId: null,
  name: 'Card of Tomorrow',
  setCode: 'zzz',
  collectorNumber: '007',
};

let time = 1000;
const openStore = (disk = new MemoryDisk()) => openRecords(disk, () => time++);
const stacksIn = store => new StackIndex(store).all();
const contents = store =>
  stacksIn(store)
    .map(stack => `${stack.quantity} ${stackKey(stack)}`)
    .sort();
const planOf = async (text, source = catalog) => planImport(await readCards(text), source);

async function imported(text, store?, source = catalog) {
  const target = store ?? (await openStore());
  const {rows} = await planOf(text, source);
  await target.transact(tx => importToCollection(tx, rows, {label: ''}));
  return target;
}

async function holding(copies) {
  const store = await openStore();
  await store.transact(tx => addCopies(tx, copies));
  return store;
}

const awkwardText = fc
  .array(
    fc.constantFrom(
      '=',
      '+',
      '-',
      '@',
      "'",
      '"',
      ',',
      ';',
      '\n',
      '\r',
      '\t',
      '\0',
      '\x1b',
      ' ',
      'a',
      'é',
      '🂡',
    ),
    {maxLength: 6},
  )
  .map(parts => parts.join(''));
const sharedTraits = {
  card: fc.constantFrom(...cards, unresolved),
  quantity: fc.integer({min: 1, max: 500}),
  finish: fc.constantFrom(...FINISHES),
  condition: fc.constantFrom(...CONDITIONS),
  language: fc.constantFrom(...Object.keys(LANGUAGES)),
  proxy: fc.boolean(),
};
const anyCopies = fc.array(
  fc.record({...sharedTraits, tradeable: fc.boolean(), location: awkwardText, notes: awkwardText}),
  {minLength: 1},
);
const holds = (arbitrary, check) =>
  fc.assert(fc.asyncProperty(arbitrary, check), {seed: 7, numRuns: 100});

describe('a collection', () => {
  it('comes back unchanged from our CSV, in which no cell is a formula', () =>
    holds(anyCopies, async copies => {
      const store = await holding(copies);
      const {text} = await exportCollection(stacksIn(store), 'csv', cardOf);
      expect(contents(await imported(text))).toEqual(contents(store));
      expect(
        Papa.parse(text)
          .data.flat()
          .filter(cell => /^\s*[=+\-@]/.test(cell)),
      ).toEqual([]);
    }));

  it('keeps each copy’s cost and date through our CSV, and costs in the user’s currency through Moxfield’s', () => {
    const bought = fc.record({
      card: fc.constantFrom(opt, kess),
      quantity: fc.integer({min: 1, max: 4}),
      cost: fc.nat(500_000),
      costCurrency: fc.constantFrom('usd', 'eur'),
      acquired: fc.constantFrom('2024-03-05', '2019-12-31', undefined),
    });
    const copiesOf = (lots, describeCopy) =>
      lots.flatMap(lot => Array(lot.quantity).fill(describeCopy(lot))).sort();
    const purchase = lot => `${lot.cost} ${lot.costCurrency} ${lot.acquired}`;
    const dollars = lot => (lot.costCurrency === 'usd' ? lot.cost : null);
    return holds(fc.array(bought, {minLength: 1}), async lots => {
      const stacks = stacksIn(await holding(lots));
      const through = async format =>
        (await imported((await exportCollection(stacks, format, cardOf)).text)).list('entries');
      expect(copiesOf(await through('csv'), purchase)).toEqual(copiesOf(lots, purchase));
      expect(copiesOf(await through('moxfield'), dollars)).toEqual(copiesOf(lots, dollars));
    });
  });

  it('gets its costs from a second import of its file, and no more copies', async () => {
    const store = await imported('Count,Name,Edition\n3,Opt,dom');
    await imported('Count,Name,Edition,Alter,Purchase Price\n3,Opt,dom,True,0.40', store);
    expect(store.list('entries')).toMatchObject([{quantity: 3, cost: 40, costCurrency: 'usd'}]);
  });

  it('has every cell with a semicolon quoted', async () => {
    const store = await holding([{card: opt, quantity: 1, notes: 'a;=1+1'}]);
    expect((await exportCollection(stacksIn(store), 'csv', cardOf)).text).toContain(',"a;=1+1",');
  });

  it('keeps through Moxfield’s CSV all that it has columns for', () =>
    holds(fc.array(fc.record(sharedTraits), {minLength: 1}), async copies => {
      const store = await holding(copies);
      const {text} = await exportCollection(stacksIn(store), 'moxfield', cardOf);
      expect(contents(await imported(text))).toEqual(contents(store));
    }));

  it('is written in the words that Moxfield accepts', async () => {
    const store = await holding([{card: cards[7], quantity: 2, condition: 'MP', language: 'zhs'}]);
    expect(
      (await exportCollection(stacksIn(store), 'moxfield', cardOf)).text.split('\r\n'),
    ).toEqual([
      '"Count","Tradelist Count","Name","Edition","Condition","Language","Foil","Tags","Last Modified","Collector Number","Alter","Proxy","Purchase Price"',
      '"2","0","+2 Mace","tst","Played","Chinese","","","","8","False","False",""',
      '',
    ]);
  });
});

describe('an import', () => {
  const FILE =
    'Count,Name,Foil,Condition,Proxy\n1,Opt,foil,NM,\n1,Opt,foil,NM,\n1,Opt,foil,LP,\n5,Opt,,NM,yes';

  it('merges equal rows, keeps others apart, and is still foil after a restart', async () => {
    const disk = new MemoryDisk();
    await imported(FILE, await openStore(disk));
    const stacks = stacksIn(await openStore(disk)).map(
      s => `${s.quantity} ${s.finish} ${s.condition}`,
    );
    expect(stacks.sort()).toEqual(['1 foil LP', '2 foil NM', '5 plain NM']);
  });

  it('gives proxies no value', async () => {
    expect(totalsOf((await planOf(FILE)).rows, 'usd')).toEqual({cards: 8, cents: 900, proxies: 5});
  });

  it('says where the card differs from the row', async () => {
    const {rows, problems} = await planOf(
      `Name,Set,Number\nGilded Relic,tst,${foilOnly.collectorNumber}\nOpt,MB1,450\nCard of Tomorrow,,`,
    );
    expect(rows).toMatchObject([{finish: 'foil'}, {card: opt}, {name: 'Card of Tomorrow'}]);
    expect(problems.map(({cause}) => cause)).toEqual(['otherFinish', 'otherPrinting', 'notFound']);
  });

  it('keeps rows as unresolved when offline, with what a later lookup needs', async () => {
    const down = () => Promise.reject(new Error('offline'));
    const text = 'Count,Name,Edition Code,Edition\n3,Opt,do,Dominaria';
    const store = await imported(text, undefined, {sets: down, lookUp: down});
    expect(stacksIn(store)).toMatchObject([
      {quantity: 3, scryfallId: null, name: 'Opt', setCode: 'Dominaria'},
    ]);
  });

  it('can be taken back without touching other copies', async () => {
    const store = await holding([{card: opt, quantity: 1, finish: 'foil'}]);
    const before = contents(store);
    const [past] = standingImports(await imported(FILE, store));
    expect(past.cards).toBe(8);
    await store.transact(tx => takeBackImport(tx, past));
    expect([contents(store), standingImports(store)]).toEqual([before, []]);
  });
});

describe('a deck', () => {
  const row = (from, section = 'main', qty = 1) => ({...refOf(from), qty, section});
  const described = additions =>
    additions.map(({card: from, qty, section}) => row(from, section, qty));
  const decks = fc
    .uniqueArray(
      fc.tuple(
        fc.constantFrom(opt, ...cards.slice(2), unresolved),
        fc.constantFrom('main', 'maybe'),
        fc.integer({min: 1, max: 30}),
      ),
      {selector: ([from]) => from},
    )
    .map(rows => [
      row(kess, 'commander'),
      ...rows.map(([from, section, qty]) => row(from, section, qty)),
    ]);

  it.each(['csv', 'moxfield', 'arena'])('comes back from %s', format =>
    holds(decks, async rows => {
      const kept = rows.filter(
        ({section, scryfallId}) => format !== 'arena' || (section !== 'maybe' && scryfallId),
      );
      const written = format === 'arena' ? rows.filter(({scryfallId}) => scryfallId) : rows;
      const plan = await planOf(
        (await exportDeck({name: 'Mine', cards: written}, format, cardOf)).text,
      );
      const read = described(deckAdditions(plan.rows, marksCommander(plan.rows) ? [] : [kess]));
      expect(new Set(read)).toEqual(new Set(kept));
    }),
  );

  it.each(['csv', 'moxfield'])('keeps its finishes through %s', async format => {
    const finishes = ['etched', 'foil', 'plain'];
    const rows = finishes.map(finish => ({...row(opt), finish}));
    const plan = await planOf((await exportDeck({name: 'Mine', cards: rows}, format, cardOf)).text);
    expect(plan.kind).toBe('deck');
    expect(deckAdditions(plan.rows, []).map(({finish}) => finish)).toEqual(finishes);
  });

  it('is written as Arena wants it', async () => {
    const rows = [
      row(kess, 'commander'),
      ...twoFaced.map(from => row(from)),
      row(opt),
      row(mirri, 'maybe'),
    ];
    expect(await exportDeck({name: 'Kess / Störm', cards: rows}, 'arena', cardOf)).toEqual({
      name: 'kess-storm-arena.txt',
      text: 'Commander\n1 Kess, Dissident Mage\n\nDeck\n1 Murderous Rider\n1 Integrity // Intervention\n1 Treasure Map\n1 Commit /// Memory\n1 Opt\n',
      notOnArena: ['Opt'],
    });
  });

  it('gets no commander by guessing, and loses its title line', async () => {
    const {rows, problems} = await planOf(
      'Spells I like\n1 Mirri the Cursed\nOpt\n\n1 Kess, Dissident Mage',
    );
    expect(problems).toMatchObject([{line: 1, cause: 'notACard'}]);
    expect(possibleCommanders(rows)).toEqual([kess, mirri, opt]);
    expect(marksCommander(deckAdditions(rows, []))).toBe(false);
    expect(described(deckAdditions(rows, [kess]))).toEqual([
      row(kess, 'commander'),
      row(mirri),
      row(opt),
    ]);
  });

  it('counts an Arena companion once', async () => {
    const {rows} = await planOf(
      'Companion\n1 Mirri the Cursed\n\nDeck\n4 Opt\n\nSideboard\n1 Mirri the Cursed',
    );
    expect(described(deckAdditions(withoutRepeats(rows), []))).toEqual([
      row(opt, 'main', 4),
      row(mirri, 'maybe'),
    ]);
  });
});

describe('a backup', () => {
  const restore = async (store, text) => {
    const backup = await readBackup(TABLES, text);
    await store.transact(tx => restoreBackup(tx, backup));
    return store;
  };
  const records = store =>
    Object.keys(TABLES.synced).map(table =>
      store.list(table).map(({updatedAt: _, ...rest}) => rest),
    );

  it('restores every record, and a second time changes nothing', () =>
    holds(anyCopies, async copies => {
      const store = await holding(copies);
      await store.transact(tx =>
        startDeck(tx, {name: 'Mine'}, [{card: opt, qty: 1, section: 'main'}]),
      );
      const text = await writeBackup(store, 5);
      const restored = await restore(await restore(await openStore(), text), text);
      expect(records(restored)).toEqual(records(store));
    }));

  it('brings back what was deleted and leaves later edits alone', async () => {
    const store = await holding([
      {card: opt, quantity: 1},
      {card: kess, quantity: 1},
    ]);
    const text = await writeBackup(store, 5);
    const [edited, deleted] = stacksIn(store);
    await store.transact(tx => {
      editStack(tx, edited, {card: opt, quantity: 9});
      removeStack(tx, deleted);
    });
    expect(stacksIn(await restore(store, text)).map(stack => stack.quantity)).toEqual([9, 1]);
  });

  it.each([
    ['notBackup', () => '1 Opt'],
    ['shortBackup', text => text.split('\n').slice(0, 1).join('\n')],
    ['damagedBackup', text => text.slice(0, -20)],
    ['damagedBackup', text => text.replace('"quantity":1', '"quantity":-1')],
    ['newerBackup', text => text.replace('"entries"', '"holograms"')],
  ])('is refused whole with %s', async (code, spoil) => {
    const text = await writeBackup(await holding([{card: opt, quantity: 1}]), 5);
    await expect(readBackup(TABLES, spoil(text))).rejects.toMatchObject({code});
  });
});
