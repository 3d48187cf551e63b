import type { ReactNode } from 'react';

import type { UnitDetail } from '../../store/queries/unit-detail';

export interface UnitTabProps {
  detail: UnitDetail;
  /** The summary and tab bar, which scroll with the tab's list. */
  header: ReactNode;
}
