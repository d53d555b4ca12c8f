import {type ReactNode, useEffect, useMemo, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
import {ConfirmHost} from '@/components/shared/ConfirmHost';
import {Page} from '@/components/shared/Page';
import {LoadingState} from '@/components/shared/States';
import {SignInPage} from '@/screens/signIn/SignInPage';
import type {SignedIn} from './services';
import {sessionKeeper, useSessionState} from './session';

/** Shows Sign-in until there is a session, and again when the session ends. */
export function AccountGate({children}: {children(account: SignedIn): ReactNode}) {
  const {showBoundary} = useErrorBoundary();
  const [isRestored, setRestored] = useState(false);
  useEffect(() => {
    sessionKeeper.restore().then(() => setRestored(true), showBoundary);
  }, [showBoundary]);

  const {session} = useSessionState();
  const {backend, store} = sessionKeeper;
  const [accountId, storeId, config] = [session?.account.id, store?.id, session?.config];
  const signedIn = useMemo(
    () => (accountId && storeId && config ? {accountId, storeId, config, backend} : undefined),
    [accountId, storeId, config, backend],
  );

  if (!isRestored) {
    return (
      <Page>
        <LoadingState />
      </Page>
    );
  }
  return signedIn ? (
    children(signedIn)
  ) : (
    <ConfirmHost>
      <SignInPage />
    </ConfirmHost>
  );
}
