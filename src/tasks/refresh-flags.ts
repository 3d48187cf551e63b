import { type } from 'arktype';

import { type Flags, resolveFlags } from '../ledger/flags';
import { readCachedFlags, writeCachedFlags } from '../store/flag-cache';
import type { TaskContext } from './task-context';

const flagFileSchema = type({ features: { '[string]': { 'defaultValue?': 'unknown' } } });

/** Never rejects: without a working source, the cached flags or the defaults apply. */
export async function refreshFlags({ services, store }: TaskContext): Promise<Flags> {
  const cachedFlags = readCachedFlags(store);
  if (services.flagSource === undefined) return cachedFlags;
  try {
    const { features } = flagFileSchema.assert(await services.flagSource.fetchFlags());
    const entries = Object.entries(features).map(
      ([key, { defaultValue }]) => [key, defaultValue] as const,
    );
    const flags = resolveFlags(Object.fromEntries(entries));
    writeCachedFlags(store, flags);
    return flags;
  } catch {
    return cachedFlags;
  }
}
