import type { Services } from '../ports/services';
import type { Store } from '../store/store';

export interface TaskContext {
  services: Services;
  store: Store;
}

/** Receives the completed share of a long task, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;
