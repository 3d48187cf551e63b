import { countDaysBetween, type DateRange, isInRange, type IsoDate } from '../dates/dates';
import type { Charge, RentFrequency } from '../records';
import { type ChargeAssessment, type ChargeStatus, isUnpaid } from './charge-status';

type DatedAssessment = ChargeAssessment & Pick<Charge, 'dueDate'>;

export const MAX_EARLY_PAYMENT_DAYS = 7;

const EARLY_PAYMENT_DAYS: Record<RentFrequency, number> = {
  monthly: MAX_EARLY_PAYMENT_DAYS,
  four_weekly: MAX_EARLY_PAYMENT_DAYS,
  fortnightly: 2,
  weekly: 2,
};

const URGENCY: Record<ChargeStatus, number> = { paid: 0, due: 1, 'part-paid': 2, overdue: 3 };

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

/**
 * For each month, the most urgent status of the charges due in it, or null if none is. `dueDates`
 * covers every charge, so `charges` may omit the paid ones.
 */
export function listMonthStatuses(
  months: readonly DateRange[],
  dueDates: readonly IsoDate[],
  charges: readonly DatedAssessment[],
): (ChargeStatus | null)[] {
  return months.map((month) => {
    if (!dueDates.some((dueDate) => isInRange(dueDate, month))) return null;
    let mostUrgent: ChargeStatus = 'paid';
    for (const { dueDate, status } of charges) {
      if (isInRange(dueDate, month) && URGENCY[status] > URGENCY[mostUrgent]) mostUrgent = status;
    }
    return mostUrgent;
  });
}
