import type { ComponentType, ReactNode } from 'react';

import type { IsoDate } from '../ledger/dates/dates';

export interface DatePickerProps {
  /** The control's accessible name. */
  label: string;
  /** `YYYY-MM-DD`, or "" while no date is chosen. */
  value: string;
  /** The date that the picker opens on while `value` is empty. */
  initialDate: IsoDate;
  colors: { accent: string; card: string; backdrop: string };
  onChange: (value: string) => void;
  onBlur: () => void;
  /** The field's visible content. Pressing it opens the picker. */
  children: ReactNode;
}

export type DatePicker = ComponentType<DatePickerProps>;
