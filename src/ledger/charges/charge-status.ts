import { addDays, countDaysBetween, type IsoDate } from '../dates/dates';
import { getExcess, type MinorUnits, sumAmounts, ZERO_AMOUNT } from '../money/money';
import type { Charge, Settings } from '../records';

export type ChargeStatus = 'due' | 'paid' | 'part-paid' | 'overdue';

/** The fields of a charge that its status depends on. */
export interface ChargeFigures extends Pick<Charge, 'dueDate' | 'amountDueMinor' | 'waived'> {
  /** Payments less refunds; bounced payments are excluded. */
  paidMinor: MinorUnits;
}

export interface ChargeAssessment {
  status: ChargeStatus;
  /** What is left to pay; zero for a waived charge. */
  balanceMinor: MinorUnits;
}

export type AssessedCharge = Charge & ChargeFigures & ChargeAssessment;

export interface StatusContext {
  today: IsoDate;
  settings: Pick<Settings, 'graceDays'>;
}

/** The figures of a charge that is not stored yet. */
export function toUnpaidCharge<Planned extends Pick<Charge, 'dueDate' | 'amountDueMinor'>>(
  charge: Planned,
): Planned & ChargeFigures {
  return { ...charge, waived: false, paidMinor: ZERO_AMOUNT };
}

export function assessCharge<Figures extends ChargeFigures>(
  charge: Figures,
  context: StatusContext,
): Figures & ChargeAssessment {
  return {
    ...charge,
    status: getChargeStatus(charge, context),
    balanceMinor: getBalance(charge),
  };
}

function getChargeStatus(charge: ChargeFigures, { today, settings }: StatusContext): ChargeStatus {
  if (getBalance(charge) === 0) return 'paid';
  if (countDaysBetween(charge.dueDate, today) >= countDaysUntilOverdue(settings)) return 'overdue';
  return charge.paidMinor > 0 ? 'part-paid' : 'due';
}

/** The days from a due date to the first day on which an unpaid charge is overdue. */
export function countDaysUntilOverdue({ graceDays }: StatusContext['settings']): number {
  return graceDays + 1;
}

export function getOverdueDate(dueDate: IsoDate, settings: StatusContext['settings']): IsoDate {
  return addDays(dueDate, countDaysUntilOverdue(settings));
}

export function getBalance(charge: ChargeFigures): MinorUnits {
  return charge.waived ? ZERO_AMOUNT : getExcess(charge.amountDueMinor, charge.paidMinor);
}

/** The unpaid part of a waived charge. */
export function getWaivedAmount(charge: ChargeFigures): MinorUnits {
  return charge.waived ? getExcess(charge.amountDueMinor, charge.paidMinor) : ZERO_AMOUNT;
}

/** What was paid beyond the amount due. It never offsets another charge. */
export function getCredit(charge: ChargeFigures): MinorUnits {
  return getExcess(charge.paidMinor, charge.amountDueMinor);
}

export function isOverdue(charge: ChargeAssessment): boolean {
  return charge.status === 'overdue';
}

export function isUnpaid(charge: ChargeAssessment): boolean {
  return charge.status !== 'paid';
}

export function sumArrears(charges: readonly ChargeAssessment[]): MinorUnits {
  return sumAmounts(charges.filter(isOverdue), (charge) => charge.balanceMinor);
}

/** What is left to pay on the charges that fall due after `today`. */
export function sumNotYetDue(charges: readonly AssessedCharge[], today: IsoDate): MinorUnits {
  return sumAmounts(
    charges.filter((charge) => charge.dueDate > today),
    (charge) => charge.balanceMinor,
  );
}

export function formatChargeStatus(charge: ChargeFigures & ChargeAssessment): string {
  if (charge.waived) return 'paid (waived)';
  if (isOverdue(charge) && charge.paidMinor > 0) return 'overdue (part-paid)';
  return charge.status;
}
