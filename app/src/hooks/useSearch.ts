import {Refusal} from '@deckbuilder/core/shared/refusal';
import {useMemo} from 'react';
import {describeError} from '@/locale/describeError';

/** Runs a memoised search of the user's own cards. One that cannot be read finds nothing, and says why. */
export function useSearch<T>(search: (text: string) => readonly T[], text: string) {
  return useMemo((): {found: readonly T[]; problem?: string} => {
    try {
      return {found: search(text)};
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return {found: [], problem: describeError(error)};
    }
  }, [search, text]);
}
