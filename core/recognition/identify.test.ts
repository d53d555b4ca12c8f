import {makeCard} from '../../testing/support/makeCard';
import {makeReading} from '../../testing/support/makeReading';
import {CardCatalog} from '../cards/cardCatalog';
import {combineReadings, sameCard} from './combine';
import {identify} from './identify';
import type {Reading} from './reading';

const printing = (
  name: string,
  set: string,
  number: string,
  released = '2021-04-01',
  fields = {},
) => makeCard(name, {set, collector_number: number, released_at: released, ...fields});

const catalog = new CardCatalog([
  printing('Cinder Volley', 'aaa', '12'),
  printing('Cinder Volley', 'bbb', '140', '2023-02-01'),
  printing('Cinder Volley', 'old', '77', '2009-07-01'),
  printing('Cinder Volley', 'elder', '5', '1999-07-01'),
  printing('Cinder Volley', 'plst', 'AAA-12'),
  printing('Cinder', 'aaa', '14'),
  printing('Harbor Sentinel', 'aaa', '13'),
  printing('Squirrel', 'taaa', '13', '2021-04-01', {layout: 'token'}),
  printing('Forest', 'aaa', '270', '2021-04-01', {type_line: 'Basic Land — Forest'}),
  printing('Forest', 'aaa', '278', '2021-04-01', {type_line: 'Basic Land — Forest'}),
]);

const titled = (name: string, fields: Partial<Reading> = {}): Reading => ({
  ...makeReading(name),
  ...fields,
});

const codes = (set: string, number: string, confidence = 0.98) => ({
  setCodes: [{text: set, confidence: 1}],
  numbers: [{text: number, confidence}],
});

const unnamed = (title: string, fields: Partial<Reading>) =>
  titled(title, {names: [], nameSure: false, ...fields});

async function answer(reading: Reading, setLock?: string) {
  const found = await identify(reading, catalog, {setLock});
  return found && `${found.card.setCode} ${found.card.collectorNumber}${found.sure ? '' : '?'}`;
}

describe('identify', () => {
  test('a legible card costs one lookup by number and no search', async () => {
    const [byNumber, printings] = [
      jest.spyOn(catalog, 'byNumber'),
      jest.spyOn(catalog, 'printings'),
    ];
    expect(await answer(titled('Cinder Volley', {...codes('bbb', '140'), listMark: false}))).toBe(
      'bbb 140',
    );
    expect([byNumber.mock.calls.length, printings.mock.calls.length]).toEqual([1, 0]);
  });

  test('a set and number that belong to another card are not trusted over the title', async () => {
    expect(await answer(titled('Cinder Volley', codes('aaa', '13')))).toBe('aaa 12?');
  });

  test('a masthead in capitals that spells a name yields to the collector line, in doubt', async () => {
    const masthead = {title: 'CINDER VOLLEY', listMark: false};
    expect(await answer(titled('Cinder Volley', {...masthead, ...codes('aaa', '13')}))).toBe(
      'aaa 13?',
    );
    expect(await answer(titled('Cinder Volley', {...masthead, ...codes('bbb', '140')}))).toBe(
      'bbb 140',
    );
  });

  test('a title that fits nothing stays doubtful however often it is read', async () => {
    const frames = Array(5).fill(unnamed('Qwxzt Jjk', codes('aaa', '13')));
    expect(await answer(combineReadings(frames))).toBe('aaa 13?');
    expect(await answer(unnamed('Qwxzt Jjk', {}))).toBeNull();
  });

  test('a half-hidden title that spells a shorter name yields to the collector line', async () => {
    expect(await answer(titled('Cinder', codes('bbb', '140')))).toBe('bbb 140');
  });

  test('a card that The List reprinted is sure only when the border shows no symbol', async () => {
    const seen = (listMark?: boolean) => titled('Cinder Volley', {...codes('aaa', '12'), listMark});
    expect(await answer(seen(false))).toBe('aaa 12');
    expect(await answer(seen(undefined))).toBe('aaa 12?');
    expect(await answer(seen(true))).toBe('plst AAA-12?');
    expect(await answer(seen(true), 'plst')).toBe('plst AAA-12');
  });

  test('a card in another language is known by its collector line', async () => {
    expect(await answer(unnamed('Hafenwache', {...codes('aaa', '13'), language: 'de'}))).toBe(
      'aaa 13',
    );
    expect(await answer(unnamed('Hafenwache', {...codes('aaa', '13', 0.7), language: 'de'}))).toBe(
      'aaa 13?',
    );
  });

  test('a token is not taken for the card that shares its number', async () => {
    expect(await answer(unnamed('SQUIRREL', codes('aaa', '13')))).toBe('taaa 13?');
  });

  test('a basic land needs a plain number, since its neighbours share its name', async () => {
    expect(await answer(titled('Forest', codes('aaa', '278')))).toBe('aaa 278');
    expect(await answer(titled('Forest', codes('aaa', '278', 0.8)))).toBe('aaa 278?');
  });

  test('without a set code, the year, the set lock or an only printing decides', async () => {
    expect(await answer(titled('Cinder Volley', {year: 1999}))).toMatch(/^elder 5/);
    expect(await answer(titled('Cinder Volley'), 'old')).toBe('old 77');
    expect(await answer(titled('Cinder Volley'))).toMatch(/\?$/);
    expect(await answer(titled('Harbor Sentinel'))).toBe('aaa 13');
  });

  test('a legible set code wins over the set lock', async () => {
    expect(await answer(titled('Cinder Volley', codes('bbb', '140')), 'old')).toBe('bbb 140');
  });
});

describe('successive frames', () => {
  test('fill in what each of them missed', async () => {
    const {setCodes, numbers} = codes('bbb', '140');
    const frames = [titled('Cinder Volley', {setCodes}), unnamed('Cinder Vol', {numbers})];
    expect(await answer(combineReadings(frames))).toBe('bbb 140');
  });

  test('that disagree are less sure than either', async () => {
    const frames = [titled('Forest', codes('aaa', '270')), titled('Forest', codes('aaa', '278'))];
    expect(await answer(combineReadings(frames))).toMatch(/\?$/);
  });

  test('show the same card unless their titles differ', () => {
    expect(sameCard(titled('Cinder Volley'), unnamed('Cindcr Vollcy', {}))).toBe(true);
    expect(sameCard(titled('Cinder Volley'), titled('Harbor Sentinel'))).toBe(false);
  });
});
