import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { CrashScreen } from '../screens/recovery/crash-screen';
import { useFlagRefresh } from '../state/flags';
import { useReminderSync } from '../state/reminders';
import { useDayChange } from '../state/runtime/day-change';
import { type Runtime, RuntimeContext, useRuntime } from '../state/runtime/runtime';
import { useStorageMaintenance } from '../state/runtime/storage-maintenance';
import { useToday } from '../state/settings';
import { useCurrentToast, useToast } from '../state/toast';
import { ToastProvider } from '../ui/overlays/toast';
import { UiProvider } from '../ui/ui-provider';
import { Navigator } from './navigator';

/** The app once its database is open. */
export function LedgerApp({ runtime }: { runtime: Runtime }): ReactNode {
  return (
    <RuntimeContext value={runtime}>
      <LedgerProviders>
        <ErrorBoundary
          fallbackRender={(props) => <CrashScreen {...props} />}
          onError={runtime.session.reportError}
        >
          <Navigator />
        </ErrorBoundary>
      </LedgerProviders>
    </RuntimeContext>
  );
}

function LedgerProviders({ children }: { children: ReactNode }): ReactNode {
  const { region, DatePicker } = useRuntime().services;
  const today = useToday();
  const toast = useCurrentToast();
  const { dismissToast } = useToast();
  useDayChange();
  useStorageMaintenance();
  useFlagRefresh();
  useReminderSync();

  return (
    <UiProvider region={region} today={today} DatePicker={DatePicker}>
      <ToastProvider toast={toast} onDismiss={dismissToast}>
        {children}
      </ToastProvider>
    </UiProvider>
  );
}
