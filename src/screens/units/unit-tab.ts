import type { ReactElement, ReactNode } from 'react';

import type { Action } from '../../ui/button';

/** What one tab puts into Unit Detail's list. */
export interface UnitTab {
  /** Each row needs a `key`. */
  rows: readonly ReactElement[];
  /** Shown between the tab bar and the rows. */
  summary?: ReactNode;
  empty: ReactNode;
  /** The floating button, shown once there are rows. */
  addAction?: Action;
}
