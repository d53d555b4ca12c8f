import axios from 'axios';
import type {ReactNode} from 'react';
import type {SignedIn} from './services';

const account: SignedIn = {
  accountId: 'local',
  backend: axios.create({baseURL: ''}),
  config: {localMode: true, apple: null, cards: {kind: 'demo', apiUrl: '/scryfall'}},
};

export function AccountGate({children}: {children(account: SignedIn): ReactNode}) {
  return children(account);
}
