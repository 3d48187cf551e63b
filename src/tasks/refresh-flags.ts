import { type Flags, resolveFlags } from '../ledger/settings/flags';
import { readCachedFlags, writeCachedFlags } from '../store/flag-cache';
import type { TaskContext } from './task-context';

/** Never rejects: without a working source, the cached flags or the defaults apply. */
export async function refreshFlags({ services, store }: TaskContext): Promise<Flags> {
  const cachedFlags = readCachedFlags(store);
  if (services.flagSource === undefined) return cachedFlags;
  try {
    const flags = parseFlagFile(await services.flagSource.fetchFlags());
    writeCachedFlags(store, flags);
    return flags;
  } catch {
    return cachedFlags;
  }
}

/** Runs during start-up, so it avoids arktype, the largest library of the bundle. */
function parseFlagFile(file: unknown): Flags {
  const features = requireObject(requireObject(file).features);
  const entries = Object.entries(features).map(
    ([key, feature]) => [key, requireObject(feature).defaultValue] as const,
  );
  return resolveFlags(Object.fromEntries(entries));
}

function requireObject(value: unknown): Record<string, unknown> {
  if (typeof value !== 'object' || value === null) {
    throw new TypeError(`Expected an object in the flag file, received ${String(value)}`);
  }
  return value as Record<string, unknown>;
}
