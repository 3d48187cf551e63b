import { createContext } from 'react';

import type { Action } from './button';

interface SwipeState {
  action: Action;
  /** True from the start of a drag until the row has closed again. */
  isSwiped: boolean;
}

/** Connects a `SwipeRow` to the `ListRow` inside it. */
export const SwipeContext = createContext<SwipeState | null>(null);
