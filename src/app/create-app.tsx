import type { ComponentType, ReactNode } from 'react';

import type { Services } from '../ports/services';
import { RecoveryScreen } from '../screens/recovery/recovery-screen';
import { type Session, startSession, useSessionPhase } from '../state/runtime/session';
import { QuestionProvider } from '../ui/overlays/question';
import { AppFrame } from './app-frame';
import { LedgerApp } from './ledger-app';

/** Returns the root component. */
export function createApp(services: Services): ComponentType {
  const session = startSession(services);

  return function App() {
    return (
      <AppFrame>
        <SessionContent session={session} />
      </AppFrame>
    );
  };
}

function SessionContent({ session }: { session: Session }): ReactNode {
  const phase = useSessionPhase(session);
  switch (phase.status) {
    case 'opening':
      return null;
    case 'open':
      return <LedgerApp key={phase.runtimeId} runtime={phase.runtime} />;
    case 'failed':
      return (
        <QuestionProvider>
          <RecoveryScreen key={phase.problem} session={session} problem={phase.problem} />
        </QuestionProvider>
      );
  }
}
