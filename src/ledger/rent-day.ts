import { type ChargeAssessment, type ChargeStatus, isUnpaid } from './charge-status';
import { countDaysBetween, type DateRange, isInRange, type IsoDate } from './dates';
import type { Charge, RentFrequency } from './records';

type DatedAssessment = ChargeAssessment & Pick<Charge, 'dueDate'>;

export const MAX_EARLY_PAYMENT_DAYS = 7;

const EARLY_PAYMENT_DAYS: Record<RentFrequency, number> = {
  monthly: MAX_EARLY_PAYMENT_DAYS,
  four_weekly: MAX_EARLY_PAYMENT_DAYS,
  fortnightly: 2,
  weekly: 2,
};

const STATUSES_BY_URGENCY: readonly ChargeStatus[] = ['overdue', 'part-paid', 'due', 'paid'];

/** Whether the Dashboard offers to mark `charge` paid. */
export function isPayableNow(
  charge: DatedAssessment,
  frequency: RentFrequency,
  today: IsoDate,
): boolean {
  return (
    isUnpaid(charge) && countDaysBetween(today, charge.dueDate) <= EARLY_PAYMENT_DAYS[frequency]
  );
}

/** Of one month's rent charges, oldest first: the earliest unpaid, else the last. */
export function selectMonthCharge<Assessed extends ChargeAssessment>(
  rentCharges: readonly Assessed[],
): Assessed | null {
  return rentCharges.find(isUnpaid) ?? rentCharges.at(-1) ?? null;
}

/** For each month, the most urgent status of the charges due in it, or null if none is. */
export function listMonthStatuses(
  months: readonly DateRange[],
  charges: readonly DatedAssessment[],
): (ChargeStatus | null)[] {
  return months.map((month) => {
    const statuses = charges
      .filter((charge) => isInRange(charge.dueDate, month))
      .map((charge) => charge.status);
    return STATUSES_BY_URGENCY.find((status) => statuses.includes(status)) ?? null;
  });
}
