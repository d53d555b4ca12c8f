import {makeCard} from '../../testing/support/makeCard';
import {makeReading} from '../../testing/support/makeReading';
import type {Card} from '../cards/card';
import {CardCatalog} from '../cards/cardCatalog';
import {combineReadings, sameCard} from './combine';
import {identify} from './identify';
import type {ScanContext} from './printingOdds';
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
  printing('Harbor Sentinel', 'aaa', '13', '2021-04-01', {rarity: 'common'}),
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
    const german = (fields: Partial<Reading>) => unnamed('Hafenwache', {language: 'de', ...fields});
    const rarity = 'C';
    expect(await identify(german({...codes('aaa', '13'), rarity}), catalog)).toMatchObject({
      card: {name: 'Harbor Sentinel'},
      language: 'de',
      sure: true,
    });
    expect(await answer(german({...codes('aaa', '13', 0.7), rarity}))).toBe('aaa 13?');
    expect(await answer(german({...codes('aaa', '13'), rarity: 'M'}))).toBe('aaa 13?');
    // Without the rarity letter it may be the token of that number.
    expect(await answer(german(codes('aaa', '13')))).toBe('aaa 13?');
    expect(await answer(german(codes('aaa', '14')))).toBe('aaa 14');
  });

  test('a token is not taken for the card that shares its number', async () => {
    expect(await answer(unnamed('SQUIRREL', codes('aaa', '13')))).toBe('taaa 13?');
    const token = {...codes('aaa', '13'), rarity: 'T'};
    expect(await answer(unnamed('SQUIRREL', token))).toBe('taaa 13');
    expect(await answer(unnamed('Eichhorn', {...token, language: 'de'}))).toBe('taaa 13?');
    expect(await answer(unnamed('', {...codes('aaa', '14'), rarity: 'T'}))).toBeNull();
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

async function among(cards: Card[], reading: Reading, context: ScanContext = {}) {
  const {card, finish, finishKnown, sure} = (await identify(
    reading,
    new CardCatalog(cards),
    context,
  ))!;
  return `${card.setCode} ${card.collectorNumber}${sure ? '' : '?'} ${finish}${finishKnown ? '' : '?'}`;
}

describe('finish and promos', () => {
  const gale = (set: string, number: string, ...finishes: string[]) =>
    printing('Gale', set, number, '2021-04-01', {finishes});
  const regular = gale('aaa', '60', 'nonfoil', 'foil');
  const seen = (fields: Partial<Reading> = {}) =>
    titled('Gale', {...codes('aaa', '60'), listMark: false, ...fields});

  test('the star or dot gives the finish, unless the printing has only one', async () => {
    expect(await among([regular], seen({foilMark: true}))).toBe('aaa 60 foil');
    expect(await among([regular], seen({foilMark: false}))).toBe('aaa 60 plain');
    expect(await among([regular], seen())).toBe('aaa 60 plain?');
    expect(await among([gale('aaa', '60', 'etched')], seen())).toBe('aaa 60 etched');
    expect(await among([gale('aaa', '60', 'nonfoil')], seen({foilMark: true}))).toBe(
      'aaa 60 plain',
    );
  });

  test('the letter P picks the promo', async () => {
    const cards = [regular, gale('paaa', '60', 'foil')];
    expect(await among(cards, seen({foilMark: true, rarity: 'P'}))).toBe('paaa 60 foil');
    expect(await among(cards, seen({foilMark: false, rarity: 'C'}))).toBe('aaa 60 plain');
  });

  test('a foil with a stamped twin is to be checked, unless the set lock names the twin', async () => {
    const cards = [regular, gale('paaa', '60s', 'foil')];
    const foil = seen({foilMark: true});
    expect(await among(cards, foil)).toBe('aaa 60? foil');
    expect(await among(cards, {...foil, numbers: []})).toBe('aaa 60? foil');
    expect(await among(cards, foil, {setLock: 'paaa'})).toBe('paaa 60s foil');
  });

  test('a star picks the foil twin of a printing that is never foil', async () => {
    const cards = [gale('aaa', '60', 'nonfoil'), gale('aaa', '60★', 'foil')];
    expect(await among(cards, seen({foilMark: true}))).toBe('aaa 60★ foil');
  });

  test('frames that disagree on the star leave the finish open', async () => {
    const frames = (...marks: (boolean | undefined)[]) =>
      combineReadings(marks.map(foilMark => seen({foilMark})));
    expect(await among([regular], frames(undefined, true))).toBe('aaa 60 foil');
    expect(await among([regular], frames(false, true))).toBe('aaa 60 plain?');
  });
});

describe('with an illegible collector line', () => {
  const gale = (set: string, released: string, artist: string, usd: string) =>
    printing('Gale', set, '1', released, {artist, prices: {usd}, finishes: ['nonfoil']});
  const cards = [
    gale('old', '2009-07-01', 'Mara Quill', '0.10'),
    gale('aaa', '2016-01-01', 'Mara Quill', '0.50'),
    gale('bbb', '2019-01-01', 'Tobias Fenwick', '0.90'),
    gale('ccc', '2024-01-01', 'Mara Quill', '1.00'),
  ];
  const setOf = async (fields: Partial<Reading>, context?: ScanContext) =>
    (await among(cards, titled('Gale', fields), context)).replace(/ 1| plain/g, '');

  test("the footer's shape and the artist narrow the printings down", async () => {
    expect(await setOf({})).toBe('old?');
    expect(await setOf({era: '2015'})).toBe('aaa?');
    expect(await setOf({era: '2023'})).toBe('ccc?');
    expect(await setOf({credits: 'Ilus. Tobas Fenwck'})).toMatch(/^bbb/);
    expect(await setOf({credits: 'Wizards of the Coast'})).toBe('old?');
  });

  test('a printing that is always foil is not guessed for being cheap', async () => {
    const foil = printing('Gale', 'ddd', '1', '2016-01-01', {
      finishes: ['foil'],
      prices: {usd_foil: '0.05'},
    });
    expect(await among([foil, cards[2]!], titled('Gale'))).toBe('bbb 1? plain');
  });

  test('the run and the deck choose among them, and make none sure', async () => {
    expect(await setOf({}, {runSets: ['bbb']})).toBe('bbb?');
    expect(await setOf({}, {runSets: [...Array(20).fill('bbb'), ...Array(8).fill('ccc')]})).toBe(
      'ccc?',
    );
    expect(await setOf({}, {deckPrintings: [cards[3]!.scryfallId]})).toBe('ccc?');
    expect(await setOf(codes('aaa', '1'), {runSets: Array(30).fill('bbb')})).toBe('aaa');
  });

  test('a real card is preferred to a playtest card that is spelled like it', async () => {
    const pun = printing('Gale Wind', 'fun', '9', '2019-01-01', {
      set_type: 'funny',
      legalities: {commander: 'not_legal'},
    });
    const names = [
      {name: 'Gale Wind', text: 'Gale Wind', confidence: 1},
      {name: 'Galewind', text: 'Galewind', confidence: 0.05},
    ];
    const both = [pun, printing('Galewind', 'aaa', '2')];
    expect(await among(both, titled('Gale Wind', {names}))).toMatch(/^aaa 2/);
    expect(await among(both, titled('Gale Wind', {names, ...codes('fun', '9')}))).toMatch(/^fun 9/);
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
