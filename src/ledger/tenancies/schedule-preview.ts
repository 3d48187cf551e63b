import {
  assessCharge,
  isOverdue,
  type StatusContext,
  sumArrears,
  toUnpaidCharge,
} from '../charges/charge-status';
import { countMonthsBetween, type DateRange, type IsoDate } from '../dates/dates';
import type { MinorUnits } from '../money/money';
import type { Charge, Tenancy, Unit } from '../records';
import { isScheduledRent, type Lease, planCharges, type PlannedCharge } from './lease';
import { getChargedRent } from './regular-rent';
import { countUnchargedPeriods, type LastRentCharge, listRollingExtensions } from './renewal';
import { getScheduleTerms, type ScheduleTerms } from './schedule';
import {
  isPaidByHistory,
  listReplacedCharges,
  type NewSchedule,
  type PaymentHistory,
  planNewSchedule,
  planOpeningArrears,
  planRebuiltSchedule,
} from './schedule-plan';

/** One save that adds more months of rent than this suggests a mistyped year. */
const MAX_USUAL_SCHEDULE_MONTHS = 36;

/** The rent charges that a save adds, and their state directly after it. */
export interface SchedulePreview {
  added: PlannedCharge[];
  /** The added charges that get a payment. */
  paid: PlannedCharge[];
  overdueCount: number;
  arrearsMinor: MinorUnits;
  /** Rent dates between the last added charge and today. */
  unchargedCount: number;
}

export interface ScheduleEditPreview extends SchedulePreview {
  replacedCount: number;
  /** Replaced charges that lose a waiver or an amount of their own. */
  adjustedCount: number;
  /** The rent or due day changes, but the existing charges do not. */
  affectsLaterChargesOnly: boolean;
}

export function previewNewSchedule(
  schedule: NewSchedule,
  unit: Pick<Unit, 'dueDay'>,
  context: StatusContext,
): SchedulePreview {
  const terms = getScheduleTerms({ ...schedule, leaseEnd: null }, unit);
  const planned = planNewSchedule(schedule, unit, context.today);
  const extension = planRollingExtension(schedule, terms, planned.at(-1), context.today);
  return assessAddedCharges([...planned, ...extension], terms, schedule.history, context);
}

export function previewScheduleEdit(
  lease: Lease,
  edited: Omit<NewSchedule, 'firstChargeMinor'>,
  context: StatusContext,
): ScheduleEditPreview {
  const { tenancy, unit, charges } = lease;
  const terms = getScheduleTerms({ ...tenancy, ...edited }, unit);
  const rebuilt = planRebuiltSchedule(lease, edited, edited.history, context.today);
  const replaced = rebuilt === null ? [] : listReplacedCharges(lease);
  const lastCharge = rebuilt === null ? charges.findLast(isScheduledRent) : rebuilt.at(-1);
  const extension = planRollingExtension(edited, terms, lastCharge, context.today);
  const chargedRent = getChargedRent(lease);
  const adjusted = replaced.filter(
    (charge) => charge.waived || charge.amountDueMinor !== chargedRent,
  );

  return {
    ...assessAddedCharges([...(rebuilt ?? []), ...extension], terms, edited.history, context),
    replacedCount: replaced.length,
    adjustedCount: adjusted.length,
    affectsLaterChargesOnly:
      rebuilt === null &&
      (edited.rentMinor !== tenancy.rentMinor || edited.dueDay !== tenancy.dueDay),
  };
}

/** The first and last due dates of `charges`, which are ordered oldest first. */
export function getDueDateRange(charges: readonly Pick<Charge, 'dueDate'>[]): DateRange | null {
  const first = charges.at(0);
  const last = charges.at(-1);
  return first && last ? { start: first.dueDate, end: last.dueDate } : null;
}

export function isUnusuallyLong(dueDates: DateRange): boolean {
  return countMonthsBetween(dueDates.start, dueDates.end) > MAX_USUAL_SCHEDULE_MONTHS;
}

function planRollingExtension(
  { rolling, rentMinor }: Pick<Tenancy, 'rolling' | 'rentMinor'>,
  terms: ScheduleTerms,
  lastCharge: LastRentCharge | undefined,
  today: IsoDate,
): PlannedCharge[] {
  if (!rolling || terms.leaseEnd !== null || lastCharge === undefined) return [];
  return planCharges(listRollingExtensions(terms, lastCharge, today), rentMinor);
}

function assessAddedCharges(
  added: PlannedCharge[],
  terms: ScheduleTerms,
  history: PaymentHistory | null,
  context: StatusContext,
): SchedulePreview {
  const lastCharge = added.at(-1);
  const unpaidRent = added.filter((charge) => !isPaidByHistory(charge, history));
  const unpaid = [planOpeningArrears(history), ...unpaidRent]
    .filter((charge) => charge !== null)
    .map((charge) => assessCharge(toUnpaidCharge(charge), context));
  return {
    added,
    paid: added.filter((charge) => isPaidByHistory(charge, history)),
    overdueCount: unpaid.filter(isOverdue).length,
    arrearsMinor: sumArrears(unpaid),
    unchargedCount: lastCharge ? countUnchargedPeriods(terms, lastCharge, context.today) : 0,
  };
}
