import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import fc from 'fast-check';
import {readCards} from './readCards';

const read = (...lines: string[]) => readCards(lines.join('\n'));
const causes = ({problems}) => problems.map(({line, cause}) => `${line} ${cause}`);
const counts = ({rows}) => rows.map(row => `${row.quantity} ${row.finish} ${row.name}`);

it.each([
  [
    'helvault.csv',
    [
      {quantity: 2, finish: 'foil', notes: ''},
      {quantity: 1, finish: 'etched', notes: 'Signed'},
      {quantity: 3, finish: 'plain', proxy: true, notes: 'Altered'},
      {quantity: 4, language: 'de'},
    ],
  ],
  [
    'urzas-gatherer.csv',
    [
      {name: 'Shock', quantity: 3, finish: 'foil'},
      {name: 'Cultivate', quantity: 3, finish: 'plain', collectorNumber: '177'},
      {name: 'Cultivate', quantity: 1, finish: 'foil'},
      {name: 'Counterspell', quantity: 1, finish: 'etched'},
    ],
  ],
  [
    'tappedout.csv',
    [
      {quantity: 2, finish: 'foil', condition: 'LP', language: 'ja', notes: ''},
      {quantity: 1, finish: 'etched', proxy: false},
    ],
  ],
  ['cardcastle.csv', [{language: 'zhs'}, {language: 'zht', finish: 'foil'}]],
  [
    'tappedout.txt',
    [
      {name: 'Sol Ring', setCode: 'C21', collectorNumber: '263'},
      {name: 'Cultivate', setCode: 'M21', language: 'ja'},
      {name: "Assassin's Trophy"},
    ],
  ],
  [
    'typed.txt',
    [
      {name: 'Shock', quantity: 2},
      {name: 'Counterspell', quantity: 3},
      {name: 'Cultivate', quantity: 4},
      {name: 'Opt', quantity: 2},
      {name: 'Duress', quantity: 1},
    ],
  ],
  [
    'no-headings.csv',
    [
      {name: 'Lightning Bolt', quantity: 3},
      {name: 'Sol Ring', quantity: 2},
    ],
  ],
  [
    'forge.dck',
    [
      {name: 'Krenko, Mob Boss', setCode: 'M13', collectorNumber: '', section: 'commander'},
      {name: 'Shock', section: 'main'},
      {name: 'Mountain', setCode: 'M21', quantity: 30},
    ],
  ],
  [
    'cockatrice.cod',
    [
      {name: 'Shock', quantity: 4, line: 4},
      {name: 'Mountain', quantity: 20, section: 'main'},
      {name: 'Duress', quantity: 1, section: 'sideboard'},
    ],
  ],
  [
    'costs-german.csv',
    [
      {cost: 25, costCurrency: 'eur', acquired: '2024-01-31'},
      {cost: 125_000, costCurrency: 'eur', acquired: '2024-03-05'},
      expect.not.objectContaining({cost: expect.anything()}),
    ],
  ],
])('reads %s', async (name, rows) => {
  const text = readFileSync(join(__dirname, '../../testing/fixtures/imports', name), 'utf8');
  expect(await readCards(text)).toMatchObject({rows, problems: []});
});

describe('tables', () => {
  it('reads Cardmarket’s ids, numbered words, playsets and prices', async () => {
    const reading = await read(
      'idProduct;groupCount;price;idLanguage;condition;isFoil;isSigned;isPlayset',
      '5391;2;0.5;3;5;1;1;',
      '17;1;2;11;2;;;1',
    );
    expect(reading).toMatchObject({app: 'Cardmarket', problems: []});
    expect(reading.rows).toMatchObject([
      {cardmarketId: 5391, quantity: 2, cost: 50, costCurrency: 'eur', language: 'de'},
      {cardmarketId: 17, quantity: 4, cost: 50, language: 'zht', condition: 'NM', finish: 'plain'},
    ]);
    expect(reading.rows[0]).toMatchObject({condition: 'MP', finish: 'foil', notes: 'Signed'});
  });

  it('unpacks traits from the condition and the finish', async () => {
    const {rows} = await read(
      'Name,Condition,Finish',
      'Opt,Lightly Played Foil,',
      'Opt,NM/M,"foil, signed, chewed"',
    );
    expect(rows).toMatchObject([
      {condition: 'LP', finish: 'foil', notes: ''},
      {condition: 'NM', finish: 'foil', notes: 'Signed\nFinish: chewed'},
    ]);
  });

  it.each([
    ['Total Qty,Foil Qty,Name|4,1,Opt', ['3 plain Opt', '1 foil Opt'], []],
    ['Total Qty,Reg Qty,Foil Qty,Name|4,3,1,Opt', ['3 plain Opt', '1 foil Opt'], []],
    ['Qty,Foils,Name|4,1,Opt', ['3 plain Opt', '1 foil Opt'], ['2 foilsIncluded']],
    ['Qty,Foils,Name|4,1,Opt|0,2,Ponder', ['4 plain Opt', '1 foil Opt', '2 foil Ponder'], []],
  ])('tells whether the count in %s includes the foils', async (table, expected, remarks) => {
    const reading = await read(...table.split('|'));
    expect([counts(reading), causes(reading)]).toEqual([expected, remarks]);
  });

  it('takes misspelt headings, but not other words', async () => {
    expect(await read('Name,Qunatity,Conditon,Owner', 'Opt,3,HP,Al')).toMatchObject({
      rows: [{quantity: 3, condition: 'HP'}],
      unusedColumns: ['Owner'],
    });
  });

  it('finds the columns of a table without headings', async () => {
    const {rows} = await read('4,"Kess, Dissident Mage",C17,39,foil,NM', '2,Opt,DOM,60,,LP');
    expect(rows).toMatchObject([
      {line: 1, quantity: 4, name: 'Kess, Dissident Mage', collectorNumber: '39', finish: 'foil'},
      {line: 2, quantity: 2, setCode: 'DOM', condition: 'LP'},
    ]);
  });

  it('reports cards that a sort left above the headings', async () => {
    expect(causes(await read('Duress,2', 'Name,Quantity', 'Opt,1'))).toEqual(['1 aboveHeadings']);
  });
});

describe('typed lists', () => {
  it.each(
    [
      ...['3x Kess, Mage', '3xKess, Mage', 'x3 Kess, Mage', '3 - Kess, Mage', '3;Kess, Mage'],
      ...['Kess, Mage 3x', 'Kess, Mage X3', 'Kess, Mage: 3', 'Kess, Mage - 3', 'Kess, Mage 3'],
      ...['* Kess, Mage (x3)', '1. Kess, Mage x3', '- [x] 3 Kess, Mage', '"Kess, Mage",3'],
    ].map(line => [line]),
  )('reads %s', async line => {
    expect(counts(await read(line))).toEqual(['3 plain Kess, Mage']);
  });

  it.each(['+2 Mace', 'Borrowing 100,000 Arrows', 'Spider-Man 2099', 'Vault 101: Party', 'Foil'])(
    'leaves the name %s whole',
    async name => {
      expect(counts(await read(name, `2 ${name}`))).toEqual([`1 plain ${name}`, `2 plain ${name}`]);
    },
  );

  it('takes a count in brackets for a heading only if the cards below add up to it', async () => {
    const reading = await read('Ramp (3)', '1 Sol Ring', '2 Fellwar Stone', 'Opt (4)', '1 Shock');
    expect(reading.rows.map(row => row.quantity)).toEqual([1, 2, 4, 1]);
    expect(causes(reading)).toEqual(['1 heading']);
  });

  it('gives every line that is no known heading a row or a message', async () => {
    const piece = fc.constantFrom('Opt', 'Shock', ' ', '2', '(3)', 'x', ':', '-', '\t', '*F*', '|');
    const line = fc.array(piece, {minLength: 1, maxLength: 5}).map(pieces => pieces.join(''));
    const property = fc.asyncProperty(fc.array(line, {maxLength: 5}), async typed => {
      const lines = [...typed, ...Array(6).fill('1 Duress')];
      const {rows, problems} = await read(...lines);
      const answered = new Set([...rows, ...problems].map(item => item.line));
      expect(lines.filter((text, at) => text.trim() && !answered.has(at + 1))).toEqual([]);
    });
    await fc.assert(property, {seed: 1, numRuns: 500});
  });

  it.each([
    ['https://www.moxfield.com/decks/abc', 'link.moxfield'],
    ['archidekt.com/decks/1/elves\n', 'link.archidekt'],
    ['https://example.org/moxfield', 'link.other'],
  ])('says how to export from %s', async (link, code) => {
    await expect(readCards(link)).rejects.toMatchObject({code});
  });
});
