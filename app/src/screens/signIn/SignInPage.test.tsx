import '@/locale/setUp';
import {appleAuth} from '@invertase/react-native-apple-authentication';
import {fireEvent, render, screen, waitFor} from '@testing-library/react-native';
import axios from 'axios';
import EncryptedStorage from 'react-native-encrypted-storage';
import {SignInPage} from './SignInPage';

const REPLIES = {
  '/config': {
    localMode: false,
    apple: {servicesId: 'web', redirectUrl: 'https://cards.example.com/auth/apple/return'},
    cards: {kind: 'live', apiUrl: '/cards'},
  },
  '/auth/nonce': {nonce: 'raw', hashedNonce: 'hashed'},
  '/auth/apple': {
    token: 'session-token',
    account: {
      id: '00000000-0000-4000-8000-000000000001',
      email: null,
      plan: 'free',
      planRenewsAt: null,
    },
  },
};

test('on an iPhone, the user names a server, may back out, and gets a token in the keychain', async () => {
  const requests = [];
  axios.defaults.adapter = async request => {
    requests.push(request);
    return {status: 200, data: REPLIES[request.url]};
  };
  render(<SignInPage />);
  const enterServer = address => {
    fireEvent.changeText(screen.getByLabelText('Server address'), address);
    fireEvent.press(screen.getByText('Save'));
  };
  fireEvent.press(await screen.findByText(/^Server: /));
  enterServer('http://cards.example.com');
  expect(screen.getByText(/^Enter an https address/)).toBeTruthy();
  enterServer('cards.example.com');
  await screen.findByText('Server: https://cards.example.com');

  async function pressSignIn() {
    await waitFor(() => expect(screen.getByTestId('sign-in')).toBeEnabled());
    fireEvent.press(screen.getByTestId('sign-in'));
    await waitFor(() => expect(screen.getByTestId('sign-in')).toBeEnabled());
  }
  appleAuth.performRequest.mockRejectedValueOnce({code: '1001'});
  await pressSignIn();
  expect(screen.queryByText(/^Sign-in failed/)).toBeNull();

  appleAuth.performRequest.mockResolvedValueOnce({identityToken: 'jwt', authorizationCode: 'code'});
  await pressSignIn();
  expect(appleAuth.performRequest).toHaveBeenLastCalledWith(
    expect.objectContaining({nonce: 'raw'}),
  );
  const {baseURL, data} = requests.at(-1);
  expect([baseURL, JSON.parse(data)]).toEqual([
    'https://cards.example.com',
    {identityToken: 'jwt', authorizationCode: 'code', nonce: 'raw', known: [], deletedIds: []},
  ]);
  expect(EncryptedStorage.setItem).toHaveBeenLastCalledWith(
    'session',
    expect.stringContaining('session-token'),
  );
}, 120_000);
