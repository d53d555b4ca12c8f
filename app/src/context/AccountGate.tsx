import {type ReactNode, useEffect, useMemo, useState} from 'react';
import {useErrorBoundary} from 'react-error-boundary';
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
  const {backend} = sessionKeeper;
  const [accountId, config] = [session?.account.id, session?.config];
  const signedIn = useMemo(
    () => (accountId && config ? {accountId, config, backend} : undefined),
    [accountId, config, backend],
  );

  if (!isRestored) {
    return (
      <Page>
        <LoadingState />
      </Page>
    );
  }
  return signedIn ? children(signedIn) : <SignInPage />;
}
