import type { Services } from '../ports/services';
import type { Store } from '../store/store';

export interface TaskContext {
  services: Services;
  store: Store;
}
