import { sql } from 'drizzle-orm';

import { type Flags, resolveFlags } from '../ledger/settings/flags';
import { verifyStructureOnce } from './integrity';
import { cachedFlags } from './schema';
import { prepareOnce, type Store } from './store';
import { runTransaction } from './transaction';

const selectFlags = prepareOnce(({ db }) => db.select().from(cachedFlags).prepare());

const upsertFlag = prepareOnce(({ db }) =>
  db
    .insert(cachedFlags)
    .values({
      key: sql.placeholder('key'),
      value: sql.placeholder('value'),
      fetchedAt: sql.placeholder('fetchedAt'),
    })
    .onConflictDoUpdate({
      target: cachedFlags.key,
      set: { value: sql`excluded.value`, fetchedAt: sql`excluded.fetched_at` },
    })
    .prepare(),
);

export function readCachedFlags(store: Store): Flags {
  const entries = selectFlags(store)
    .all()
    .map(({ key, value }) => [key, value] as const);
  return resolveFlags(Object.fromEntries(entries));
}

/** Not a command: flags are not ledger records, so caching them is neither undone nor backed up. */
export function writeCachedFlags(store: Store, flags: Flags): void {
  const fetchedAt = store.getCurrentTime().toISOString();
  verifyStructureOnce(store);
  runTransaction(store, () => {
    for (const [key, value] of Object.entries<unknown>({ ...flags })) {
      upsertFlag(store).run({ key, value, fetchedAt });
    }
  });
}
