import { useEffect } from 'react';
import { ref, useSnapshot } from 'valtio';

import type { AdSlot } from '../ports/ad-slot';
import { refreshFlags } from '../tasks/refresh-flags';
import { runAfterNextFrame } from './runtime/next-frame';
import { type Runtime, useRuntime } from './runtime/runtime';

/** Reads the flag source once after start-up. Until it answers, the cached flags apply. */
export function useFlagRefresh(): void {
  const runtime = useRuntime();
  useEffect(() => runAfterNextFrame(() => void applyFetchedFlags(runtime)), [runtime]);
}

/** The ad component, or undefined while no ad may be shown. */
export function useAdSlot(): AdSlot | undefined {
  const { services, state } = useRuntime();
  const { flags, isCreatingPdf } = useSnapshot(state);
  return flags.ads_enabled && !isCreatingPdf ? services.AdSlot : undefined;
}

async function applyFetchedFlags(runtime: Runtime): Promise<void> {
  runtime.state.flags = ref(await refreshFlags(runtime));
}
