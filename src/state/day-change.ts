import { useEffect } from 'react';
import { AppState } from 'react-native';

import { catchUpLedger } from '../store/commands/catch-up';
import { executeCommand, publishLedgerChange } from './command-hook';
import { invalidateQueries, type Runtime, useRuntime } from './runtime';

/** Writes what has fallen due, and has the focused screen read again with the current date. */
export function refreshLedger(runtime: Runtime): void {
  // A failure loses nothing: the next refresh writes the same records.
  executeCommand(runtime, catchUpLedger);
  invalidateQueries(runtime);
}

/** Call after a restore has replaced every record. */
export function publishLedgerReplacement(runtime: Runtime): void {
  runtime.state.selectedStartYear = null;
  refreshLedger(runtime);
  publishLedgerChange(runtime);
}

/** Refreshes the ledger at midnight and on each return to the foreground. */
export function useDayChange(): void {
  const runtime = useRuntime();

  useEffect(() => {
    let midnightTimer = scheduleRefresh();

    function scheduleRefresh(): ReturnType<typeof setTimeout> {
      return setTimeout(
        refreshAndReschedule,
        getDelayUntilMidnight(runtime.services.getCurrentTime()),
      );
    }
    function refreshAndReschedule(): void {
      clearTimeout(midnightTimer);
      refreshLedger(runtime);
      midnightTimer = scheduleRefresh();
    }

    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') refreshAndReschedule();
    });
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, [runtime]);
}

function getDelayUntilMidnight(now: Date): number {
  const midnight = new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1);
  return midnight.getTime() - now.getTime();
}
