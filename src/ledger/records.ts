import type { IsoDate } from './dates/dates';
import type { Currency, MinorUnits } from './money/money';

export interface Unit {
  id: string;
  name: string;
  addressLabel: string | null;
  currency: Currency;
  monthlyRentMinor: MinorUnits;
  dueDay: number;
  archived: boolean;
  createdAt: string;
}

export const TENANCY_STATUSES = ['active', 'ended'] as const;
type TenancyStatus = (typeof TENANCY_STATUSES)[number];

export const RENT_FREQUENCIES = ['monthly', 'weekly', 'fortnightly', 'four_weekly'] as const;
export type RentFrequency = (typeof RENT_FREQUENCIES)[number];

export interface Tenancy {
  id: string;
  unitId: string;
  tenantName: string;
  contactNote: string | null;
  leaseStart: IsoDate;
  leaseEnd: IsoDate | null;
  /** The rent for one period of `frequency`, used for charges generated from now on. */
  rentMinor: MinorUnits;
  /** "ended" exactly when `leaseEnd` is set, even if that date is in the future. */
  status: TenancyStatus;
  frequency: RentFrequency;
  /** Overrides the unit's due day. Monthly tenancies only. */
  dueDay: number | null;
  /** The schedule extends automatically. */
  rolling: boolean;
  /** Rent due before this date has no charges. Null when the records cover the whole lease. */
  recordsFrom: IsoDate | null;
}

/** A rent that "Change rent" replaced. It prices an earlier period that is charged afterwards. */
export interface PastRent {
  id: string;
  tenancyId: string;
  rentMinor: MinorUnits;
  /** The first due date to which it no longer applies. */
  replacedOn: IsoDate;
}

/**
 * Only "rent" charges form the schedule. "opening_arrears" (owed before the records begin) and
 * "closing_rent" (days at the end that no period covers) count as rent; "one_off" does not.
 */
export const CHARGE_KINDS = ['rent', 'opening_arrears', 'closing_rent', 'one_off'] as const;
type ChargeKind = (typeof CHARGE_KINDS)[number];

export interface Charge {
  id: string;
  tenancyId: string;
  unitId: string;
  periodStart: IsoDate;
  dueDate: IsoDate;
  amountDueMinor: MinorUnits;
  waived: boolean;
  kind: ChargeKind;
  /** Set exactly when `kind` is "one_off". */
  label: string | null;
}

export const PAYMENT_METHODS = ['cash', 'bank_transfer', 'cheque', 'card', 'other'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

/** A "refund" counts negatively. A "deposit" payment is part of a settled deposit. */
export const PAYMENT_KINDS = ['payment', 'refund', 'deposit'] as const;
type PaymentKind = (typeof PAYMENT_KINDS)[number];

export interface Payment {
  id: string;
  chargeId: string;
  /** Always positive; `kind` gives the direction. */
  amountMinor: MinorUnits;
  paidOn: IsoDate;
  method: PaymentMethod;
  note: string | null;
  createdAt: string;
  kind: PaymentKind;
  /** Shared by the parts of one sum of money that was spread over several charges. */
  receiptId: string;
  bounced: boolean;
  /** Identifies the bank statement line that this record is linked to. */
  bankLineKey: string | null;
}

export interface Deposit {
  id: string;
  tenancyId: string;
  amountMinor: MinorUnits;
  receivedOn: IsoDate;
  heldAt: string | null;
  /** On this date, whatever was not applied to charges was returned. */
  settledOn: IsoDate | null;
  bankLineKey: string | null;
}

export const EXPENSE_CATEGORIES = [
  'repairs',
  'insurance',
  'mortgage_interest',
  'utilities',
  'management_fees',
  'legal_professional',
  'property_tax',
  'other',
] as const;
export type ExpenseCategory = (typeof EXPENSE_CATEGORIES)[number];

export interface Expense {
  id: string;
  unitId: string;
  date: IsoDate;
  category: ExpenseCategory;
  amountMinor: MinorUnits;
  note: string | null;
  /** Shared by the parts of one bill that was split over several units. */
  billId: string;
  /** The repeating expense that this one is an occurrence of. */
  repeatingExpenseId: string | null;
  bankLineKey: string | null;
}

export const REPEAT_INTERVALS = ['monthly', 'quarterly', 'yearly'] as const;
export type RepeatInterval = (typeof REPEAT_INTERVALS)[number];

export interface RepeatingExpense {
  id: string;
  unitId: string;
  category: ExpenseCategory;
  amountMinor: MinorUnits;
  note: string | null;
  interval: RepeatInterval;
  firstDate: IsoDate;
  /** Occurrences generated so far. It never decreases, so a deleted one stays deleted. */
  occurrenceCount: number;
  /** Shared by the parts of one repeating bill that is split over several units. */
  seriesId: string;
  stopped: boolean;
}

export interface ExpensePhoto {
  id: string;
  expenseId: string;
  /** A name within the photo directory. The parts of a shared bill refer to one file. */
  fileName: string;
  createdAt: string;
}

export interface Settings {
  taxYearStartMonth: number;
  taxYearStartDay: number;
  defaultCurrency: Currency;
  graceDays: number;
  lastBackupAt: string | null;
}

export interface PacketExport {
  id: string;
  taxYearLabel: string;
  rangeStart: IsoDate;
  rangeEnd: IsoDate;
  createdAt: string;
  /** Relative to the data directory, whose absolute path changes when iOS updates the app. */
  fileUri: string;
}
