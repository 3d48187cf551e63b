import { type ComponentType, type ReactNode, Suspense, use } from 'react';

import type { Services } from '../ports/services';
import { refreshLedger } from '../state/day-change';
import { createRuntime, type Runtime } from '../state/runtime';
import { openLedger } from '../tasks/open-ledger';
import { AppFrame } from './app-frame';
import { LedgerApp } from './ledger-app';

/** Returns the root component. */
export function createApp(services: Services): ComponentType {
  const runtimePromise = startRuntime(services);

  function Ledger(): ReactNode {
    return <LedgerApp runtime={use(runtimePromise)} />;
  }

  return function App() {
    return (
      <AppFrame>
        <Suspense>
          <Ledger />
        </Suspense>
      </AppFrame>
    );
  };
}

async function startRuntime(services: Services): Promise<Runtime> {
  const runtime = createRuntime(services, await openLedger(services));
  refreshLedger(runtime);
  return runtime;
}
