import fc from 'fast-check';
import {readCards} from './readCards';

const read = (...lines: string[]) => readCards(lines.join('\n'));
const rowsOf = async (...lines: string[]) => (await read(...lines)).rows;
const causes = ({problems}) => problems.map(({line, cause}) => `${line} ${cause}`);
const ID = '11111111-2222-4333-8444-555555555555';

describe('collection tables', () => {
  it.each([
    [
      'Moxfield',
      'Count,Tradelist Count,Name,Edition,Condition,Language,Foil,Collector Number,Proxy',
      '2,2,Opt,dom,Played,Chinese,etched,60,True',
      {
        setCode: 'dom',
        condition: 'MP',
        language: 'zhs',
        finish: 'etched',
        proxy: true,
        tradeQuantity: 0,
      },
    ],
    [
      'ManaBox',
      'Binder Name,Binder Type,Name,Set code,Foil,Quantity,ManaBox ID,Scryfall ID,Condition,Language',
      `Wants,list,Opt,DOM,foil,2,7,${ID},played,zh_TW`,
      {
        location: 'Wants',
        isWished: true,
        scryfallId: ID,
        condition: 'HP',
        language: 'zht',
        finish: 'foil',
      },
    ],
    [
      'Archidekt',
      'Quantity,Name,Finish,Condition,Language,Tags,Edition Name,Edition Code',
      '2,Opt,Normal,D,JP,cube,Dominaria,dom',
      {condition: 'DMG', language: 'ja', notes: 'cube', setName: 'Dominaria'},
    ],
    [
      'Deckbox',
      'Count,Tradelist Count,Name,Edition,Edition Code,Card Number,Condition',
      '2,1,Opt,Dominaria,do,60,Good (Lightly Played)',
      {setName: 'Dominaria', setCode: 'do', condition: 'LP', tradeQuantity: 1},
    ],
    [
      'Dragon Shield',
      '"sep=,"\nFolder Name,Quantity,Card Name,Condition,Printing',
      'Box,2,Opt,LightPlayed,Gilded Foil',
      {line: 3, location: 'Box', condition: 'MP', finish: 'foil'},
    ],
    [
      'TCGplayer',
      'Quantity,Name,Simple Name,Printing,Language,Product ID,SKU',
      '2,Opt (Foil Etched),Opt,Foil,Chinese (T),77,5',
      {finish: 'etched', language: 'zht', tcgplayerId: 77},
    ],
    [
      'TopDecked',
      'QUANTITY,NAME,FINISH,ID,ACQUIRED DATE,LANG,CONDITION',
      `2,Opt,nonfoil,${ID}`,
      {scryfallId: ID, finish: 'plain', condition: 'NM', language: 'en'},
    ],
    [
      'MTGGoldfish',
      'Card,Set ID,Set Name,Quantity,Foil',
      'Opt,DOM,,2,foil_etched',
      {setCode: 'DOM', finish: 'etched'},
    ],
    [
      'MTGO',
      'Card Name,Quantity,ID #,Collector #,Premium,Sideboarded',
      'Opt,2,99,60/269,Yes,Yes',
      {mtgoId: 99, finish: 'foil', section: 'sideboard'},
    ],
    [
      'Delver Lens',
      "QuantityX,Name,Edition code,Collector's number",
      '2x,Opt,DOM,60',
      {collectorNumber: '60'},
    ],
    [
      undefined,
      'card;QTY;foil?;where;comments',
      'Opt;2,0;x;Shoebox;"from Al; signed"',
      {finish: 'foil', location: 'Shoebox', notes: 'from Al; signed'},
    ],
  ])('recognises %s unaided', async (app, header, row, expected) => {
    expect(await read(header, row)).toMatchObject({
      app,
      rows: [{quantity: 2, ...expected}],
      problems: [],
    });
  });

  it('reads counts as people write them, and points out a blank one', async () => {
    const reading = await read('Name;Number', 'Plains;1.200', 'Island;1 000', 'Opt;２', 'Shock;');
    expect(reading.rows.map(row => row.quantity)).toEqual([1200, 1000, 2, 1]);
    expect(causes(reading)).toEqual(['5 blankQuantity']);
  });

  it('reads two stacks from a row with two quantities', async () => {
    expect(await rowsOf('Reg Qty\tFoil Qty\tName', '5\t3\tOpt', '0\t1\tShock')).toMatchObject([
      {line: 2, quantity: 5, finish: 'plain'},
      {line: 2, quantity: 3, finish: 'foil'},
      {line: 3, quantity: 1, finish: 'foil'},
    ]);
  });

  it('lists every row that it leaves out, with its line, and reads the rest', async () => {
    const reading = await read(
      'Count,Name,Notes',
      '1,Opt,"two',
      'lines"',
      'few,Shock,',
      '1.000,Shock,',
      '0,Shock,',
      '1,,stray',
      '1,Kess, Dissident Mage,note',
      '1,"Open quote,',
      '1,"Duress",',
      `1,Opt,${'n'.repeat(2001)}`,
      '4,Total,',
    );
    expect(reading.rows.map(row => `${row.line} ${row.name}`)).toEqual(['2 Opt', '10 Duress']);
    expect(causes(reading)).toEqual([
      '4 badQuantity',
      '5 badQuantity',
      '6 noCopies',
      '7 noCard',
      '8 extraCells',
      '9 brokenQuote',
      '11 tooLong',
      '12 notACard',
    ]);
  });

  it('keeps a word that it does not know in the notes, and names the columns that it skips', async () => {
    const reading = await read('Name,Condition,Rarity', 'Opt,Chewed,3');
    expect(reading).toMatchObject({
      rows: [{quantity: 1, notes: 'Condition: Chewed'}],
      unusedColumns: ['Rarity'],
    });
    expect(causes(reading)).toEqual(['2 unknownWord']);
  });

  it('counts lines rightly through a long file with notes of several lines', async () => {
    const rows = await rowsOf('Name,Notes', ...Array(5000).fill('Opt,"a\nb"'));
    expect(rows.map(row => row.line)).toEqual(Array.from({length: 5000}, (_, at) => 2 + 2 * at));
  });

  it('gives the same rows however the file was saved', async () => {
    const table = [
      ['Quantity', 'Name', 'Condition'],
      ['2', 'Kess, Dissident Mage', 'Lightly Played'],
      ['1', 'Opt', ''],
    ];
    const style = fc.record({
      separator: fc.constantFrom(',', ';', '\t', '|'),
      lineEnd: fc.constantFrom('\n', '\r\n', '\r', '\n\n', '\r\r\n'),
      start: fc.constantFrom('', '\ufeff'),
      title: fc.constantFrom([], ['My cards'], ['Card', '', 'Saved 3 May, by me']),
      recase: fc.constantFrom('toUpperCase', 'toLowerCase'),
    });
    const property = fc.asyncProperty(style, async ({separator, lineEnd, start, title, recase}) => {
      const lines = table.map(cells => cells.map(cell => `"${cell[recase]()}"`).join(separator));
      const reading = await readCards(
        start + [...title, ...lines, separator.repeat(2)].join(lineEnd),
      );
      expect(reading.problems).toEqual([]);
      expect(
        reading.rows.map(row => [row.quantity, row.name.toLowerCase(), row.condition]),
      ).toEqual([
        [2, 'kess, dissident mage', 'LP'],
        [1, 'opt', 'NM'],
      ]);
    });
    await fc.assert(property, {seed: 1, numRuns: 200});
  });
});

describe('deck lists', () => {
  it.each([
    [
      '1 Blast Zone (WAR) 244 *F*',
      {name: 'Blast Zone', setCode: 'WAR', collectorNumber: '244', finish: 'foil'},
    ],
    ['1 Abandoned Sarcophagus [C20]', {name: 'Abandoned Sarcophagus', setCode: 'C20'}],
    [
      '2 Opt (PLST) DOM-60 *E* #!Card draw #cheap',
      {quantity: 2, name: 'Opt', collectorNumber: 'DOM-60', finish: 'etched'},
    ],
    [
      '1x Kess (c17) 39 *F* [Commander{top}] ^Have,#2ccce4^',
      {name: 'Kess', finish: 'foil', section: 'commander'},
    ],
    ['1x Opt (dom) [Cuts{noDeck}{noPrice},Draw]', {name: 'Opt', setCode: 'dom', section: 'maybe'}],
    ['1x Opt [Draw]', {name: 'Opt', setCode: '', section: 'main'}],
    ['SB: 3 [DOM:60] Opt', {quantity: 3, name: 'Opt', setCode: 'DOM', section: 'sideboard'}],
    ['Opt x4', {quantity: 4, name: 'Opt'}],
    ['1 X (UST) 137', {name: 'X'}],
    ['1 Hazmat Suit (Used)', {name: 'Hazmat Suit (Used)', setCode: ''}],
  ])('reads %s', async (line, expected) => {
    expect(await read(line)).toMatchObject({kind: 'deck', rows: [expected], problems: []});
  });

  it.each([
    ['About|Name Mine||Commander|1 A||Deck|99 B||Sideboard|2 C', 'commander main sideboard'],
    ['Companion|1 A||Deck|60 B||Sideboard|1 A', 'companion main sideboard'],
    ['// COMMANDER|1 A||99 B||// MAYBEBOARD|1 C', 'commander main maybe'],
    ['[COMMANDER]|1 A|[CREATURES]|9 B||[LANDS]|9 C', 'commander main main'],
    ['60 A||SIDEBOARD:||2 B', 'main sideboard'],
    ['60 A||10 B|5 C', 'main sideboard sideboard'],
    ['30 A||30 B||15 C', 'main main sideboard'],
    ['1 A||99 B', 'main main'],
    ['50 A||40 B||10 C', 'main main main'],
    ['My deck||4 A|4 B', 'main main main'],
  ])('finds the sections of %s', async (list, sections) => {
    expect((await rowsOf(...list.split('|'))).map(row => row.section).join(' ')).toBe(sections);
  });

  it('reads an MTGO .dek file', async () => {
    const reading = await readCards(
      '\ufeff<?xml version="1.0"?>\r\n<Deck>\r\n<Cards CatID="7" Quantity="2" Sideboard="false" Name="R&amp;D&apos;s Secret Lair" />\r\n' +
        '<Cards Quantity="many" Name="Opt" />\r\n<Cards Quantity="1" Sideboard="true" Name="Kess" />\r\n</Deck>',
    );
    expect(reading.rows).toMatchObject([
      {line: 3, name: "R&D's Secret Lair", quantity: 2, mtgoId: 7, section: 'main'},
      {line: 5, name: 'Kess', section: 'sideboard'},
    ]);
    expect(causes(reading)).toEqual(['4 badQuantity']);
  });
});

it.each(
  [
    ['noCards', ' \n'],
    ['noCards', 'Quantity,Name\n'],
    ['noHeader', 'Opt,DOM,4\nShock,M19,2'],
    ['notUtf8', 'N\0a\0m\0e\0'],
    ['brokenXml', '<Deck><Cards Name="Opt" /><Cards Na'],
    ['brokenQuotes', `Name,Set\n${'"Opt"x,dom\n'.repeat(300)}`],
    ['isBackup', '{"backup":1}'],
    ['tooManyRows', `Name\n${'Opt\n'.repeat(250_001)}`],
    ['fileTooLarge', 'x'.repeat(50 * 1024 * 1024 + 1)],
  ].map(([code, text]) => ({code, text})),
)('refuses with $code', async ({code, text}) => {
  await expect(readCards(text)).rejects.toMatchObject({code});
});

it('answers any text with rows, problems or a refusal', async () => {
  const piece = fc.constantFrom(
    'Name',
    'Count',
    ',',
    ';',
    '"',
    '\n',
    '\r',
    '1',
    ' ',
    'x',
    '(',
    ')',
    '[',
    ']',
    '*F*',
    '#',
    '<Deck>',
    '</Deck>',
    '<Cards/>',
  );
  const property = fc.asyncProperty(fc.array(piece, {maxLength: 30}), async pieces => {
    const outcome = await readCards(pieces.join('')).catch(error => error);
    if (outcome instanceof Error) expect(outcome.name).toBe('Refusal');
    else
      expect(outcome.rows.every(row => Number.isInteger(row.quantity) && row.quantity > 0)).toBe(
        true,
      );
  });
  await fc.assert(property, {seed: 1, numRuns: 1500});
});
