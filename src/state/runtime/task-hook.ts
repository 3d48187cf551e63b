import { useCallback, useRef, useState } from 'react';

import { type Failure, toFailure } from './failure';
import { type Runtime, useRuntime } from './runtime';
import type { Session } from './session';

export type TaskOutcome<Result> = { ok: true; result: Result } | Failure;

export interface TaskRunner<Args extends unknown[], Result> {
  /** Never rejects. Resolves to null, without starting the task, while a run is in progress. */
  run: (...args: Args) => Promise<TaskOutcome<Result> | null>;
  isRunning: boolean;
}

/** Wraps an asynchronous task in a hook that ignores a second tap and reports failure as a value. */
export function createTaskHook<Args extends unknown[], Result>(
  task: (runtime: Runtime, ...args: Args) => Promise<Result>,
  failureMessage: string,
): () => TaskRunner<Args, Result> {
  return function useTask() {
    const runtime = useRuntime();
    const boundTask = useCallback((...args: Args) => task(runtime, ...args), [runtime]);
    return useTaskRunner(runtime.session, boundTask, failureMessage);
  };
}

/** The part of `createTaskHook` that needs no open ledger. */
export function useTaskRunner<Args extends unknown[], Result>(
  session: Session,
  task: (...args: Args) => Promise<Result>,
  failureMessage: string,
): TaskRunner<Args, Result> {
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the next render, so the guard cannot rely on state.
  const isRunningRef = useRef(false);

  const run = useCallback(
    async (...args: Args): Promise<TaskOutcome<Result> | null> => {
      if (isRunningRef.current) return null;
      isRunningRef.current = true;
      setIsRunning(true);
      try {
        return { ok: true, result: await task(...args) };
      } catch (error) {
        session.reportError(error);
        return toFailure(error, failureMessage);
      } finally {
        isRunningRef.current = false;
        setIsRunning(false);
      }
    },
    [session, task, failureMessage],
  );
  return { run, isRunning };
}
