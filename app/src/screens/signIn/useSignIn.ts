import type {Authorize} from '@deckbuilder/core/account/sessionKeeper';
import {useCallback, useEffect, useState} from 'react';
import {sessionKeeper} from '@/context/session';
import {useBackgroundTask} from '@/hooks/useBackgroundTask';
import {askApple, localSubject, takeAppleReply} from '@/services/appleSignIn';

const authorize: Authorize = async ({apple}, nonce, server) => {
  if (apple) return askApple(apple, nonce);
  const request = {hashedNonce: nonce.hashedNonce, subject: localSubject()};
  return {...(await server.post('/auth/local', request)).data, nonce: nonce.nonce};
};

async function finishWebFlow() {
  const reply = takeAppleReply();
  if (reply) await sessionKeeper.signIn(async () => reply);
}

const checkForDeletions = () => sessionKeeper.checkForDeletions();

export function useSignIn(serverUrl: string) {
  const [isLocalMode, setLocalMode] = useState(false);
  const [isBusy, setBusy] = useState(false);
  const [error, setError] = useState<unknown>();

  const attempt = useCallback(async (work: () => Promise<void>) => {
    setBusy(true);
    setError(undefined);
    await work().catch(setError);
    setBusy(false);
  }, []);

  useEffect(() => {
    void attempt(finishWebFlow);
    sessionKeeper.fetchConfig().then(
      config => setLocalMode(config.localMode),
      () => setLocalMode(false),
    );
  }, [attempt, serverUrl]);

  useBackgroundTask(checkForDeletions);

  return {isLocalMode, isBusy, error, signIn: () => attempt(() => sessionKeeper.signIn(authorize))};
}
