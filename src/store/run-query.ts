import { getLocalDate, type IsoDate } from '../ledger/dates/dates';
import type { Settings } from '../ledger/records';
import { getSettings } from './queries/settings';
import type { Store } from './store';

export interface QueryContext {
  store: Store;
  today: IsoDate;
  settings: Settings;
}

export type Query<Args extends unknown[], Result> = (
  context: QueryContext,
  ...args: Args
) => Result;

export function createQueryContext(store: Store): QueryContext {
  return { store, today: getLocalDate(store.getCurrentTime()), settings: getSettings(store) };
}

export function runQuery<Args extends unknown[], Result>(
  store: Store,
  query: Query<Args, Result>,
  ...args: Args
): Result {
  return query(createQueryContext(store), ...args);
}
