import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo, useState} from 'react';

/** The chosen rows of a list. `ids` is undefined outside selection, which ends with leaving the page. */
export function useSelection() {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const actions = useMemo(
    () => ({
      add: (more: readonly string[]) => setIds(old => new Set([...(old ?? []), ...more])),
      toggle: (id: string) =>
        setIds(old => {
          const next = new Set(old);
          if (!next.delete(id)) next.add(id);
          return next;
        }),
      stop: () => setIds(undefined),
    }),
    [],
  );
  useFocusEffect(useCallback(() => actions.stop, [actions]));
  return {ids, ...actions};
}

export type Selection = ReturnType<typeof useSelection>;
