import { Suspense, use, type ComponentType, type ReactNode } from 'react';
import { Text } from 'react-native';

import type { Services } from '../ports/services';
import { createRuntime, RuntimeContext } from '../state/runtime';
import { openLedger } from '../tasks/open-ledger';

/** Returns the root component. */
export function createApp(services: Services): ComponentType {
  const runtimePromise = openLedger(services).then((store) => createRuntime(services, store));

  function Ledger(): ReactNode {
    return (
      <RuntimeContext value={use(runtimePromise)}>
        <Text role="heading">Rent Ledger</Text>
      </RuntimeContext>
    );
  }

  return function App() {
    return (
      <Suspense>
        <Ledger />
      </Suspense>
    );
  };
}
