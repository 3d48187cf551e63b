import { useEffect } from 'react';
import { AppState } from 'react-native';

import { addDays, getLocalDate, getLocalInstant } from '../../ledger/dates/dates';
import { refreshLedger } from './refresh-ledger';
import { useRuntime } from './runtime';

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
  const midnight = getLocalInstant(addDays(getLocalDate(now), 1), 0);
  return midnight.getTime() - now.getTime();
}
