import {answerBatch} from '@deckbuilder/server/localCards/cardBatch';
import {runSearch} from '@deckbuilder/server/localCards/cardSearch';
import {CardShelf} from '@deckbuilder/server/localCards/cardShelf';
import {SAMPLE_CARDS} from '@deckbuilder/server/localCards/sample/sampleCards';
import {appleAuth} from '@invertase/react-native-apple-authentication';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import axios, {AxiosError} from 'axios';
import {InferenceSession} from 'onnxruntime-react-native';
import stored from '../testing/fixtures/device-format-1.json';
import {App} from './App';
import {HomeTabs} from './src/navigation/HomeTabs';

const STORED_AT = Date.UTC(2026, 0, 1, 1);
const TEXT_HOSTS = ['Text', 'TextInput', 'RNSVGTSpan'];

const account = {
  id: '00000000-0000-4000-8000-000000000001',
  email: null,
  plan: 'free',
  planRenewsAt: null,
};

/** The server and Scryfall. Any other request, such as a sync, finds the network down. */
async function serveRequests() {
  const shelf = await CardShelf.of(SAMPLE_CARDS);
  const listOf = cards => ({object: 'list', data: cards.map(card => shelf.raw(card.scryfallId))});
  const routes = {
    '/config': () => ({
      localMode: false,
      apple: {servicesId: 'web', redirectUrl: 'https://cards.example.com/auth/apple/return'},
      cards: {kind: 'live', apiUrl: '/cards'},
    }),
    '/auth/nonce': () => ({nonce: 'raw', hashedNonce: 'hashed'}),
    '/auth/apple': () => ({token: 'session-token', account}),
    '/account': () => account,
    '/ai/usage': () => ({used: 1, resetsAt: null}),
    '/cards/search': ({params}) => listOf(runSearch(shelf, params).cards),
    '/cards/collection': ({data}) => listOf(answerBatch(shelf, JSON.parse(data)).found),
  };
  axios.defaults.adapter = async request => {
    if (!routes[request.url]) throw new AxiosError('Network Error');
    return {status: 200, data: routes[request.url](request)};
  };
}

const rowsOf = table =>
  Object.entries(stored).flatMap(([key, text]) =>
    key.startsWith(`${table}:`) ? JSON.parse(text) : [],
  );
const deck = {deckId: rowsOf('decks')[0].id};
const trade = {tradeId: rowsOf('trades').find(({status}) => status === 'draft').id};
const entry = {entryId: rowsOf('entries').find(({finish}) => finish === 'etched').id};
const target = {kind: 'collection'};

/** A text by which each tab shows that it has drawn its data. */
const TABS = {
  Collection: /1,524\.28/,
  Decks: 'Dusk Court',
  Trades: /Game store/,
  Play: /Player 1 won/,
  // The stored 116, and the past import, which the upgrade makes a record.
  Settings: /117 changes/,
};

/** The same for each page, and the page's parameters. */
const PAGES = {
  AiBuild: [/Plains/, {jobId: rowsOf('aiJobs').find(({request}) => request.kind === 'build').id}],
  AiAnalysis: ['An early blocker.', deck],
  AiPackage: ['Dawnspire Verdict', {}],
  Search: ['Cinder Volley', {target, text: 'cinder'}],
  Entry: ['Etched Reliquary', entry],
  Locations: ['Bulk box'],
  Location: [/33 cards/, {location: 'Binder 1'}],
  Sets: ['Far Stars'],
  Set: [/Meridian Ring/, {code: 'old', name: 'Elder Samples'}],
  Valuable: ['Vault of Embers'],
  DeckForm: ['Theme', deck],
  DeckEditor: ['60/100', deck],
  AddCards: ['Filigree Myrmidon', deck],
  ChooseCommander: [/Brakka/, {...deck, slot: 'commander'}],
  Playtest: ['Keep 7', deck],
  Import: ['box.txt', {}],
  Export: ['dusk-court.csv', deck],
  Backup: ['Choose a backup'],
  NewGame: ['Starting life', {}],
  Life: ['33'],
  Pod: [/Tide Pool/],
  ScanScore: [/camera/],
  DeckPower: ['Salt the Earth', deck],
  TableSummary: [/Salt the Earth/, deck],
  ScanSearch: ['Find a card', {target}],
  Scanner: ['Tidewater Scholar', {target}],
  Trade: [/Gilded Phoenix/, trade],
  Binder: ['Crown of Ages Past', {}],
  ShareTrade: [/tap Receive/, trade],
  ReceiveTrade: [/camera/],
  Card: ['You own 14 copies', {name: 'Cinder Volley'}],
  Lookup: ['Find a card'],
  Value: ['Past prices need a connection.'],
  History: [/^6 cards/],
  PullList: ['0 of 60 cards are in the deck', deck],
  DeckAudit: ['Scan the deck', deck],
  DeckMissing: ['30 × Plains', deck],
  SetMissing: ['OLD 8', {code: 'old', name: 'Elder Samples'}],
  Wishlist: ['Your wishlist is empty'],
  WishSearch: ['Find a card'],
  ReplaceCard: ['Own 4 · Binder 1', {...deck, row: rowsOf('decks')[0].cards[1]}],
};

/** A phone cannot draw a string outside `Text`, though a browser can. */
const looseStrings = (node, parent?) =>
  typeof node === 'string'
    ? [node].filter(() => !TEXT_HOSTS.includes(parent))
    : (node?.children ?? []).flatMap(child => looseStrings(child, node.type));

const settle = () => act(() => jest.advanceTimersByTimeAsync(1_000));

let navigation;

async function visit(name, params, text) {
  act(() => navigation.navigate(name, params));
  await settle();
  await settle();
  expect(screen.getAllByText(text)).not.toEqual([]);
  expect(looseStrings(screen.toJSON())).toEqual([]);
}

async function leave() {
  act(() => navigation.navigate('Home', undefined, {pop: true}));
  await settle();
}

beforeAll(async () => {
  // The bottom sheet passes Reanimated arguments that it warns about on every render.
  jest.spyOn(console, 'warn').mockImplementation();
  jest.useFakeTimers({now: STORED_AT});
  await serveRequests();
  await createAsyncStorage(`account-${account.id}`).setMany(stored);
  appleAuth.performRequest.mockResolvedValue({identityToken: 'jwt'});
});

test('on a phone, the user signs in and every tab and page draws its data', async () => {
  const errors = jest.spyOn(console, 'error');
  render(<App />);
  await settle();
  fireEvent.press(screen.getByTestId('sign-in'));
  await settle();
  ({navigation} = screen.UNSAFE_getByType(HomeTabs).props);
  expect(new Set(navigation.getState().routeNames)).toEqual(
    new Set(['Home', ...Object.keys(PAGES)]),
  );

  for (const [name, text] of Object.entries(TABS)) await visit('Home', {screen: name}, text);
  expect(InferenceSession.create).not.toHaveBeenCalled();
  for (const [name, [text, params]] of Object.entries(PAGES)) {
    await visit(name, params, text);
    await leave();
  }

  await visit('Scanner', {target}, /camera/);
  const layout = {width: 390, height: 500};
  fireEvent(screen.getByText(/camera/), 'layout', {nativeEvent: {layout}});
  expect(screen.UNSAFE_getByType('Camera').props.isActive).toBe(true);
  expect(InferenceSession.create).toHaveBeenCalledWith(
    '/bundle/models/recognizer.onnx',
    expect.anything(),
  );
  await leave();

  await visit('Entry', entry, 'Change printing');
  fireEvent.press(screen.getByText('Change printing'));
  await settle();
  expect(screen.getByLabelText('Close')).toBeTruthy();
  expect(errors).not.toHaveBeenCalled();
}, 300_000);
