import {failureOf} from '@deckbuilder/core/api/backend';
import {Refusal} from '@deckbuilder/core/shared/refusal';
import {isAxiosError} from 'axios';
import {t} from 'i18next';
import {ZodError} from 'zod';

export const isOffline = (error: unknown) =>
  error instanceof Refusal ? error.code === 'offline' : isAxiosError(error) && !error.response;

/** A sentence for the user that names the cause. */
export function describeError(error: unknown): string {
  if (error instanceof Refusal) {
    return t(`refusals.${error.code}`, {replace: error.details, defaultValue: error.message});
  }
  const failure = failureOf(error);
  if (failure) return t(`refusals.${failure.code}`, {defaultValue: failure.message});
  if (isOffline(error)) return t('refusals.offline');
  if (isAxiosError(error)) return t('refusals.internal');
  if (error instanceof ZodError) return t('refusals.unreadableReply');
  // A library's own message is written for programmers, so it goes to the log.
  console.warn(error);
  return t('refusals.unexpected');
}
