import {uuidFor} from '@deckbuilder/server/localCards/sample/design';
import {makeCard} from '../../testing/support/makeCard';
import {CardCatalog} from './cardCatalog';
import type {CardQuery} from './cardQuery';
import {resolveRefs} from './resolveRefs';

const printing = (name, set, collector_number, set_name, fields = {}) =>
  makeCard(name, {set, collector_number, set_name, ...fields});
const faces = (...names) => ({layout: 'split', card_faces: names.map(name => ({name}))});

const cards = [
  printing('Shock', 'm19', '156', 'Core Set 2019', {released_at: '2024-01-01'}),
  printing('Shock', '7ed', '219', 'Seventh Edition'),
  printing('Shock', 'j10', '4', 'Judge Gift Cards 2010'),
  printing('Shock', 'plst', 'M19-156', 'The List'),
  printing('Opt', 'dom', '60', 'Dominaria'),
  printing('Opt', 'pdom', '60p', 'Dominaria Promos'),
  printing('Divination', 'm19', '51', 'Core Set 2019'),
  printing('Find // Finality', 'grn', '225', 'Guilds of Ravnica', faces('Find', 'Finality')),
  printing('Start // Fire', 'cmb1', '101', 'Playtest', faces('Start', 'Fire')),
  printing('Start // Finish', 'akh', '215', 'Amonkhet', faces('Start', 'Finish')),
  printing('Summon: Choco/Mog', 'fin', '35', 'Final Fantasy'),
  printing('Hazmat Suit (Used)', 'ust', '57', 'Unstable'),
  printing('Beast', 'tm19', '12', 'Core Set 2019 Tokens', {layout: 'token'}),
];
const catalog = new CardCatalog(cards);
const query = (name, setCode = '', collectorNumber = '', more = {}): CardQuery => ({
  scryfallId: null,
  name,
  setCode,
  collectorNumber,
  ...more,
});

test.each([
  [query('Shock', 'M19', '156/280'), 'm19 156'],
  [query('', 'm19', '051'), 'm19 51'],
  [query('Shock', '7th Edition'), '7ed 219'],
  [query('Shock', '7e', '', {setName: 'Seventh Edition'}), '7ed 219'],
  [query('Opt', 'DAR', '60'), 'dom 60'],
  [query('Opt (Showcase)', 'PPDOM', '60'), 'pdom 60p'],
  [query('Shock', 'LIST', 'M19-156'), 'plst M19-156'],
  [query('Shock', 'JDG', '4', {setName: 'Judge Promos'}), 'j10 4'],
  [query('Find/Finality'), 'grn 225'],
  [query('Start // Finish'), 'akh 215'],
  [query('Shock', '7ed', '219etc'), '7ed 219'],
  [query('Shock', 'MB1', '1058'), 'plst M19-156 printing'],
  [query('Summon: Choco/Mog'), 'fin 35'],
  [query('Hazmat Suit (Used)'), 'ust 57'],
  [query('Beast Token (3/3)', 'M19', '12'), 'tm19 12'],
  [query('Beast', 'ex_9', '12', {setName: 'Extras: Core Set 2019'}), 'tm19 12'],
  [query('Opt', 'dom', '60', {scryfallId: uuidFor('gone')}), 'dom 60'],
  [query('Shock', 'm19', '51'), 'm19 156 printing'],
  [query('Divination', 'MB1', '350'), 'm19 51 printing'],
  [query('Divinaton', 'm19', '51'), 'm19 51 name'],
  [query('Weissagung', 'm19', '51', {language: 'de'}), 'm19 51 name'],
  [query('Made Up', 'm19', '51'), null],
  [query('Art Card: Shock'), null],
])('finds %j as %s', async (row, expected) => {
  const [match] = (await resolveRefs(catalog, [row])).matches;
  const {setCode, collectorNumber} = match?.card ?? {};
  expect(match && `${setCode} ${collectorNumber} ${match.differs ?? ''}`.trim()).toBe(expected);
});

describe('a long list', () => {
  const many = Array.from({length: 200}, (_, at) => printing(`Card ${at}`, 'big', `${at}`, 'Big'));
  const rows = [...many, ...many].map(card => query(card.name, 'big', card.collectorNumber));
  const spied = () => {
    const source = new CardCatalog(many);
    return {source, lookUp: jest.spyOn(source, 'lookUp')};
  };

  it('asks for each printing once, in full batches, and never for a card at hand', async () => {
    const {source, lookUp} = spied();
    const {matches} = await resolveRefs(source, rows, {known: many.slice(0, 20)});
    expect(lookUp.mock.calls.map(([batch]) => batch.length)).toEqual([75, 75, 30]);
    expect(matches.map(match => match.card)).toEqual([...many, ...many]);
  });

  it('keeps what it found when the connection drops', async () => {
    const {source, lookUp} = spied();
    lookUp.mockResolvedValueOnce(many.slice(0, 75)).mockRejectedValue(new Error('offline'));
    const {matches, failure} = await resolveRefs(source, rows);
    expect(failure).toEqual(new Error('offline'));
    expect(matches.filter(Boolean)).toHaveLength(150);
    expect(matches).not.toContain(null);
  });

  it('stops asking when cancelled', async () => {
    const {source, lookUp} = spied();
    const stop = new AbortController();
    const run = resolveRefs(source, rows, {signal: stop.signal, onProgress: () => stop.abort()});
    await expect(run).rejects.toThrow('Cancelled');
    expect(lookUp).toHaveBeenCalledTimes(1);
  });
});
