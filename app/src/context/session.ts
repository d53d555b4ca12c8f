import {SessionKeeper} from '@deckbuilder/core/account/sessionKeeper';
import {type Plan, planAt} from '@deckbuilder/core/api/account';
import {useSyncExternalStore} from 'react';
import {eraseAccount} from '@/database/openDatabase';
import {readSecret, writeSecret} from '@/services/secretStore';
import {DEFAULT_SERVER_URL} from '@/services/serverUrl';

export const sessionKeeper = new SessionKeeper({
  defaultServerUrl: DEFAULT_SERVER_URL,
  readSecret,
  writeSecret,
  eraseAccount,
});

export const useSessionState = () =>
  useSyncExternalStore(sessionKeeper.subscribe, () => sessionKeeper.state);

export function usePlan(): Plan {
  const account = useSessionState().session?.account;
  return account ? planAt(account, Date.now()) : 'free';
}
