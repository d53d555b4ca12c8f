import {format} from 'date-fns/format';
import {de} from 'date-fns/locale/de';
import fc from 'fast-check';
import {readCards} from './readCards';

const column = (heading: string, cells: string[]) =>
  readCards([`Name\t${heading}`, ...cells.map(cell => `Opt\t${cell}`)].join('\n'));
const causes = ({problems}) => problems.map(({line, cause}) => `${line} ${cause}`);

it('reads any amount as each country writes it', async () => {
  const property = fc.asyncProperty(
    fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'nl-NL', 'es-ES'),
    fc.constantFrom('usd', 'eur'),
    fc.constantFrom('narrowSymbol', 'code'),
    fc.array(fc.nat(99_999_999), {minLength: 1, maxLength: 4}),
    async (locale, currency, currencyDisplay, amounts) => {
      const style = new Intl.NumberFormat(locale, {style: 'currency', currency, currencyDisplay});
      const {rows} = await column(
        'Paid',
        amounts.map(cents => style.format(cents / 100)),
      );
      expect(rows.map(row => [row.cost, row.costCurrency])).toEqual(
        amounts.map(cents => [cents, currency]),
      );
    },
  );
  await fc.assert(property, {seed: 1, numRuns: 200});
});

it.each([
  [['1.250', '0,5'], [125_000, 50], []],
  [['1.250', '0.5'], [125, 50], []],
  [['1.250', '3'], [undefined, 300], ['2 ambiguousCost']],
  [['0.125', '5,-', '.5', '1.005'], [13, 500, 50, 101], []],
  [
    ['-3', 'a gift', 'n/a', '0'],
    [undefined, undefined, undefined, 0],
    ['2 badCost', '3 badCost'],
  ],
  [['{2}{U}', '3'], [undefined, undefined], []],
])('reads the costs %j', async (cells, costs, remarks) => {
  const reading = await column('Cost', cells);
  expect([reading.rows.map(row => row.cost), causes(reading)]).toEqual([costs, remarks]);
});

it.each([
  ['Name,Purchase price,Purchase price currency|Opt,2,EUR', 200, 'eur'],
  ['Name,Paid (€)|Opt,2', 200, 'eur'],
  ['Name,Paid|Opt,2', 200, undefined],
  ['Card Name,Price Bought,AVG,TREND|Opt,2,1,1', 200, 'eur'],
  ['Card Name,Price Bought,MID,MARKET|Opt,0.00,1,1', undefined, undefined],
  ['NAME,FINISH,PRICE,ACQUIRED DATE,ACQUIRED PRICE|Opt,,€9.10,,2', 200, 'eur'],
  ['Reg Qty,Name,Acquired|1,Opt,$2', 200, 'usd'],
  ['Name,Price|Opt,2', undefined, undefined],
])('finds the cost and currency in %s', async (table, cost, currency) => {
  const [row] = (await readCards(table.replace('|', '\n'))).rows;
  expect([row.cost, row.costCurrency]).toEqual([cost, currency]);
});

it('never takes another currency for dollars or euros', async () => {
  const reading = await readCards('Name,Paid,Currency\nOpt,£2,\nOpt,$3,CAD');
  expect(reading.rows.map(row => [row.cost, row.notes])).toEqual([
    [undefined, 'Paid: £2'],
    [undefined, 'Paid: $3 CAD'],
  ]);
  expect(causes(reading)).toEqual(['2 otherCurrency', '3 otherCurrency']);
});

it('reads any day in each spelling, once one day of the column shows the order', async () => {
  const spelling = fc
    .constantFrom(
      ...['yyyy-MM-dd', "yyyy-MM-dd'T'HH:mm:ss'Z'", 'yyyy/M/d', 'yyyyMMdd', 'dd.MM.yyyy', 'd.M.yy'],
      ...['d/M/yyyy', 'M/d/yyyy h:mm a', 'MM-dd-yy', 'd-MMM-yy', 'MMMM do, yyyy', 'd MMMM yyyy'],
      "EEE MMM dd yyyy HH:mm:ss 'GMT+0200 (Central European Summer Time)'",
    )
    .map(pattern => day => format(day, pattern));
  const german = fc.constant(day => format(day, 'd. MMMM yyyy', {locale: de}));
  const day = fc.date({min: new Date(1994, 0), max: new Date(2040, 0), noInvalidDate: true});
  const property = fc.asyncProperty(fc.oneof(spelling, german), day, async (spell, date) => {
    const {rows} = await column('Date bought', [date, new Date(2024, 0, 31)].map(spell));
    expect(rows.map(row => row.acquired)).toEqual([format(date, 'yyyy-MM-dd'), '2024-01-31']);
  });
  await fc.assert(property, {seed: 1, numRuns: 300});
});

it('guesses no date', async () => {
  const reading = await column('Acquired', ['03/05/2024', '04/04/2024', '31.02.2024', '45322']);
  expect(reading.rows.map(row => row.acquired)).toEqual([
    undefined,
    '2024-04-04',
    undefined,
    '2024-01-31',
  ]);
  expect(causes(reading)).toEqual(['2 ambiguousDate', '4 badDate']);
});
