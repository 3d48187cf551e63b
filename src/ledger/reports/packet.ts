import type { AssessedCharge } from '../charges/charge-status';
import type { DateRange, IsoDate } from '../dates/dates';
import type { TaxYear } from '../dates/tax-year';
import type { CategoryTotal } from '../expenses/expense-rules';
import type { Currency, MinorUnits } from '../money/money';
import type { Charge, Deposit, Expense, Payment, Tenancy, Unit } from '../records';
import type { Totals } from './totals';

export type PeriodTotals = DateRange & Totals;

export interface UnitTotals {
  unit: Unit;
  totals: Totals;
}

export interface CurrencySummary {
  currency: Currency;
  totals: Totals;
  months: PeriodTotals[];
  quarters: PeriodTotals[];
  categories: CategoryTotal[];
}

/** What the Tax Packet screen shows, and the packet's first pages print. */
export interface YearSummary {
  taxYear: TaxYear;
  currencies: CurrencySummary[];
  /** In the order of `currencies`. */
  units: UnitTotals[];
}

export interface PacketPayment extends Payment {
  tenancy: Tenancy;
  charge: Charge;
}

/** One unit's records in one tax year. Every list is ordered oldest first. */
export interface PacketUnit extends UnitTotals {
  /** The tenancies that overlap the year, or have a charge or a payment in it. */
  tenancies: Tenancy[];
  charges: AssessedCharge[];
  /** Refunds included, bounced payments excluded. */
  payments: PacketPayment[];
  expenses: Expense[];
  /** Held at the end of the year. */
  deposits: (Deposit & Pick<Tenancy, 'tenantName'>)[];
  openingBalanceMinor: MinorUnits;
  closingBalanceMinor: MinorUnits;
  /** The part of the closing balance that falls due after `Packet.createdOn`. */
  notYetDueMinor: MinorUnits;
  otherYearsArrearsMinor: MinorUnits;
}

export interface Packet extends YearSummary {
  /** The date that arrears and statuses refer to. */
  createdOn: IsoDate;
  units: PacketUnit[];
}

export function isYearUnfinished({ createdOn, taxYear }: Packet): boolean {
  return createdOn <= taxYear.end;
}
