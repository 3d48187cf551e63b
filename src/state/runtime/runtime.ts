import { createContext, use } from 'react';
import { proxy, ref } from 'valtio';

import type { IsoDate } from '../../ledger/dates/dates';
import type { Settings } from '../../ledger/records';
import type { Flags } from '../../ledger/settings/flags';
import { readCachedFlags } from '../../store/flag-cache';
import { createQueryContext } from '../../store/run-query';
import type { Store } from '../../store/store';
import type { ReminderStatus } from '../../tasks/reminders';
import type { TaskContext } from '../../tasks/task-context';
import type { Session } from './session';

/** What every query depends on. A new object replaces it whenever screens must read again. */
interface LedgerRevision {
  today: IsoDate;
  settings: Settings;
}

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toast {
  message: string;
  tone: 'success' | 'error';
  actions: readonly ToastAction[];
}

export interface RuntimeState {
  revision: LedgerRevision;
  /** Null selects the tax year that contains today. */
  selectedStartYear: number | null;
  toast: Toast | null;
  flags: Flags;
  reminderStatus: ReminderStatus;
  isCreatingPdf: boolean;
  /** The number of writes to ledger records since the database was opened. */
  changeCount: number;
  /** Increases whenever the list of safety copies may have changed in the background. */
  safetyCopyRevision: number;
}

export interface Runtime extends TaskContext {
  /** A valtio proxy. */
  state: RuntimeState;
  session: Session;
}

export const RuntimeContext = createContext<Runtime | null>(null);

export function createRuntime(session: Session, store: Store): Runtime {
  const state = proxy<RuntimeState>({
    revision: readRevision(store),
    selectedStartYear: null,
    toast: null,
    flags: ref(readCachedFlags(store)),
    reminderStatus: 'off',
    isCreatingPdf: false,
    changeCount: 0,
    safetyCopyRevision: 0,
  });
  return { services: session.services, store, state, session };
}

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (runtime === null) throw new Error('useRuntime requires a RuntimeContext provider');
  return runtime;
}

/** Makes the focused screen read the ledger again. */
export function invalidateQueries({ state, store }: Runtime): void {
  state.revision = readRevision(store);
}

function readRevision(store: Store): LedgerRevision {
  const { today, settings } = createQueryContext(store);
  return ref({ today, settings });
}
