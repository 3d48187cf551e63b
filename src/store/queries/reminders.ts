import { countDaysUntilOverdue } from '../../ledger/charges/charge-status';
import { planReminders, type Reminder } from '../../ledger/charges/reminders';
import { addDays, ALL_DATES } from '../../ledger/dates/dates';
import type { QueryContext } from '../run-query';
import { listUnderpaidCharges } from './charges';
import { listOpenSchedules } from './renewals';
import { listActiveUnits } from './units';

/** The upcoming reminders for the units that are not archived. */
export function listReminders(context: QueryContext): Reminder[] {
  const { store, today, settings } = context;
  const activeUnitIds = new Set(listActiveUnits(context).map((unit) => unit.id));
  const charges = listUnderpaidCharges(context, {
    start: addDays(today, -countDaysUntilOverdue(settings)),
    end: ALL_DATES.end,
  }).filter((charge) => activeUnitIds.has(charge.unitId));

  const schedules = listOpenSchedules(context);
  return planReminders({ charges, schedules, settings }, store.getCurrentTime());
}
