import { useMemo } from 'react';

import type { Query } from '../../store/run-query';
import { useFocusedState } from './focused-state';
import { useRuntime } from './runtime';

/** Arguments are compared by identity, so they are limited to primitives. */
type QueryArgument = string | number | boolean | null | undefined;

/** Wraps `query` in a hook that reads again when the ledger, the day or an argument changes. */
export function createQueryHook<Args extends QueryArgument[], Result>(
  query: Query<Args, Result>,
): (...args: Args) => Result {
  return function useQuery(...args) {
    const { store } = useRuntime();
    const revision = useFocusedState('revision');
    // eslint-disable-next-line react-hooks/exhaustive-deps -- `args` has a fixed length per call site.
    return useMemo(() => query({ store, ...revision }, ...args), [store, revision, ...args]);
  };
}

/** `createQueryHook` for a record that a form edits. A form that adds one passes no `id`. */
export function createLookupHook<Result>(
  findRecord: Query<[id: string], Result>,
): (id: string | undefined) => Result | undefined {
  return createQueryHook((context, id: string | undefined) =>
    id === undefined ? undefined : findRecord(context, id),
  );
}
