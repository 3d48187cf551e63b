import { useCallback, useSyncExternalStore } from 'react';
import { proxy, ref, subscribe } from 'valtio';

import type { Services } from '../../ports/services';
import { type DatabaseProblem, getDatabaseProblem } from '../../store/database-error';
import type { Store } from '../../store/store';
import { markAsDamaged } from '../../tasks/storage/damage-marker';
import { closeStore } from '../../tasks/storage/ledger-database';
import { openLedger } from '../../tasks/storage/open-ledger';
import { refreshLedger } from './refresh-ledger';
import { createRuntime, type Runtime } from './runtime';

type SessionPhase =
  | { status: 'opening' }
  | { status: 'open'; runtime: Runtime; runtimeId: string }
  | { status: 'failed'; problem: DatabaseProblem };

/** Owns the connection to the ledger. The database is open only in the `open` phase. */
export interface Session {
  services: Services;
  /** A valtio proxy. */
  state: { phase: SessionPhase };
  /** Closes the ledger if it is open, then opens it. Resolves to null if that fails. */
  restart: () => Promise<Runtime | null>;
  /** Closes the ledger and enters the `failed` phase if `error` shows that it is damaged. */
  reportError: (error: unknown) => void;
}

/** Starts to open the ledger at once. */
export function startSession(services: Services): Session {
  const state = proxy<Session['state']>({ phase: { status: 'opening' } });
  const session: Session = { services, state, restart, reportError };
  let openedStore: Store | null = null;

  async function restart(): Promise<Runtime | null> {
    await closeLedger();
    try {
      const store = await openLedger(services);
      openedStore = store;
      const runtime = createRuntime(session, store);
      refreshLedger(runtime);
      // The refresh may have reported damage, which closes the store.
      if (openedStore !== store) return null;
      state.phase = ref({ status: 'open', runtime, runtimeId: services.createId() });
      return runtime;
    } catch (error) {
      console.warn(error);
      await enterFailedPhase(getDatabaseProblem(error));
      return null;
    }
  }

  function reportError(error: unknown): void {
    if (openedStore !== null && getDatabaseProblem(error) === 'damaged') {
      void enterFailedPhase('damaged');
    }
  }

  async function enterFailedPhase(problem: DatabaseProblem): Promise<void> {
    await closeLedger();
    if (problem === 'damaged') await markAsDamaged(services).catch(console.warn);
    state.phase = { status: 'failed', problem };
  }

  async function closeLedger(): Promise<void> {
    const store = openedStore;
    openedStore = null;
    state.phase = { status: 'opening' };
    if (store !== null) await closeStore(store).catch(console.warn);
  }

  void restart();
  return session;
}

export function useSessionPhase({ state }: Session): SessionPhase {
  const subscribeToPhase = useCallback((notify: () => void) => subscribe(state, notify), [state]);
  return useSyncExternalStore(subscribeToPhase, () => state.phase);
}
