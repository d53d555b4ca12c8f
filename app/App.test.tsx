import {appleAuth} from '@invertase/react-native-apple-authentication';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {act, fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import axios, {AxiosError} from 'axios';
import stored from '../testing/fixtures/device-format-1.json';
import {App} from './App';
import {HomeTabs} from './src/navigation/HomeTabs';
import {FailurePage} from './src/screens/startup/FailurePage';

const account = {
  id: '00000000-0000-4000-8000-000000000001',
  email: null,
  plan: 'free',
  planRenewsAt: null,
};

/** Any other request finds the network down. */
const REPLIES = {
  '/config': {
    localMode: false,
    apple: {servicesId: 'web', redirectUrl: 'https://cards.example.com/auth/apple/return'},
    cards: {kind: 'live', apiUrl: '/cards'},
  },
  '/auth/nonce': {nonce: 'raw', hashedNonce: 'hashed'},
  '/auth/apple': {token: 'session-token', account},
  '/account': account,
  '/ai/usage': {used: 1, resetsAt: null},
};

const rowsOf = table =>
  Object.entries(stored).flatMap(([key, text]) =>
    key.startsWith(`${table}:`) ? JSON.parse(text) : [],
  );
const deck = {deckId: rowsOf('decks')[0].id};
const trade = {tradeId: rowsOf('trades').find(({status}) => status === 'draft').id};
const target = {kind: 'collection'};

/** Each page's parameters, and a text that shows that it has drawn its data. */
const TABS = {Collection: /./, Decks: /./, Trades: /./, Play: /./, Settings: /./};
const PAGES = {
  AiBuild: [],
  AiAnalysis: [deck],
  AiPackage: [{}],
  Search: [{target}],
  Entry: [{entryId: rowsOf('entries').find(entry => entry.finish === 'etched').id}],
  Locations: [],
  Location: [{location: 'Binder 1'}],
  Sets: [],
  Set: [{code: 'smp', name: 'Sample Horizons'}],
  Valuable: [],
  DeckForm: [deck],
  DeckEditor: [deck],
  AddCards: [deck],
  ChooseCommander: [{...deck, slot: 'commander'}],
  Playtest: [deck],
  Import: [{}],
  Export: [deck],
  Backup: [],
  NewGame: [{}],
  Life: [],
  Pod: [],
  ScanScore: [],
  DeckPower: [deck],
  TableSummary: [deck],
  Scanner: [{target}],
  Trade: [trade],
  Binder: [{}],
  ShareTrade: [trade],
  ReceiveTrade: [],
};

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));
const texts = () =>
  screen
    .queryAllByText(/./)
    .map(n =>
      [n.props.children]
        .flat()
        .filter(x => typeof x !== 'object')
        .join(''),
    )
    .join(' | ')
    .slice(0, 420);

test('probe', async () => {
  jest.useFakeTimers({now: Date.UTC(2026, 0, 1, 1)});
  const out = [];
  jest
    .spyOn(console, 'error')
    .mockImplementation((...a) =>
      out.push('ERROR ' + a.map(x => String(x?.stack ?? x).slice(0, 500)).join(' ')),
    );
  const warns = new Set();
  jest.spyOn(console, 'warn').mockImplementation((...a) => warns.add(String(a[0]).slice(0, 150)));
  axios.defaults.adapter = async request => {
    if (!REPLIES[request.url]) throw new AxiosError('Network Error');
    return {status: 200, data: REPLIES[request.url]};
  };
  appleAuth.performRequest.mockResolvedValue({identityToken: 'jwt'});
  await createAsyncStorage(`account-${account.id}`).setMany(stored);
  try {
    render(<App />);
    await settle();
    fireEvent.press(screen.getByTestId('sign-in'));
    await settle();
    await settle();
    const {navigation} = screen.UNSAFE_getByType(HomeTabs).props;
    for (const name of Object.keys(TABS)) {
      act(() => navigation.navigate('Home', {screen: name}));
      await settle();
      out.push(`${name}: ${texts()}`);
    }
    for (const [name, [params]] of Object.entries(PAGES)) {
      const t0 = jest.getRealSystemTime();
      act(() => navigation.navigate(name, params));
      await settle();
      out.push(`${name} ${jest.getRealSystemTime() - t0}ms: ${texts()}`);
      act(() => navigation.popToTop());
      await settle();
    }
    out.push(
      navigation
        .getState()
        .routeNames.filter(n => !PAGES[n])
        .join(),
    );
  } finally {
    require('fs').writeFileSync('/tmp/phone/probe.txt', [...out, ...warns].join('\n'));
  }
}, 400_000);
