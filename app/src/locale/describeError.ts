import {failureOf} from '@deckbuilder/core/api/backend';
import {Refusal} from '@deckbuilder/core/shared/refusal';
import {isAxiosError} from 'axios';
import {t} from 'i18next';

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
  return error instanceof Error ? error.message : String(error);
}
