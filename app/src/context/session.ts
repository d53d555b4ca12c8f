import {SessionKeeper} from '@deckbuilder/core/account/sessionKeeper';
import {DEFAULT_LOCAL_SUBJECT, localOwner} from '@deckbuilder/core/api/account';
import {useSyncExternalStore} from 'react';
import {eraseAccount, listAccounts} from '@/database/openDatabase';
import {localSubject} from '@/services/appleSignIn';
import {readSecret, writeSecret} from '@/services/secretStore';
import {DEFAULT_SERVER_URL} from '@/services/serverUrl';

export const sessionKeeper = new SessionKeeper({
  defaultServerUrl: DEFAULT_SERVER_URL,
  readSecret,
  writeSecret,
  listStores: listAccounts,
  eraseStore: eraseAccount,
  localOwner: () => localOwner(localSubject() ?? DEFAULT_LOCAL_SUBJECT),
});

export const useSessionState = () =>
  useSyncExternalStore(sessionKeeper.subscribe, () => sessionKeeper.state);

export const usePlan = () =>
  useSyncExternalStore(sessionKeeper.subscribe, () => sessionKeeper.plan);
