import {
  formatDate,
  formatDayAndMonth,
  formatMonthAndYear,
  formatShortMonth,
} from '../dates/date-format';
import type { Charge, RentFrequency } from '../records';

type NamedFields = Pick<Charge, 'kind' | 'label' | 'periodStart'>;

const PERIOD_NOUNS: Record<Exclude<RentFrequency, 'monthly'>, string> = {
  weekly: 'Week',
  fortnightly: 'Fortnight',
  four_weekly: 'Four weeks',
};

const MAX_SHORT_NAME_LENGTH = 12;

/** "March 2025", "Week from 1 Jul 2026", or a one-off charge's label. */
export function formatChargeName(charge: NamedFields, frequency: RentFrequency): string {
  if (charge.label !== null) return charge.label;
  if (charge.kind === 'opening_arrears') return 'Owed from before';
  if (charge.kind === 'closing_rent') return 'Closing rent';
  return formatPeriodName(charge, frequency);
}

export function formatPeriodName(
  { periodStart }: Pick<Charge, 'periodStart'>,
  frequency: RentFrequency,
): string {
  return frequency === 'monthly'
    ? formatMonthAndYear(periodStart)
    : `${PERIOD_NOUNS[frequency]} from ${formatDate(periodStart)}`;
}

/** Short enough for the button "Mark Dec paid". */
export function formatShortChargeName(charge: NamedFields, frequency: RentFrequency): string {
  if (charge.label !== null) {
    return charge.label.length <= MAX_SHORT_NAME_LENGTH ? charge.label : 'one-off';
  }
  if (charge.kind === 'opening_arrears') return 'earlier rent';
  return frequency === 'monthly'
    ? formatShortMonth(charge.periodStart)
    : formatDayAndMonth(charge.periodStart);
}
