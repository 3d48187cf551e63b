import { createTestLedger } from '../../../test/support/test-ledger';
import { addDays, getLocalDate } from '../../ledger/dates/dates';
import { createOneOffCharge, setChargeWaived } from '../commands/charges';
import { updateSettings } from '../commands/settings';
import { archiveUnit } from '../commands/units';
import { listReminders } from './reminders';
import { listRenewals } from './renewals';

/** Priya Shah owes £1,000 for Flat 1 on the first of each month, from April 2025 to March 2026. */
async function createOccupiedUnit(tenancyFields = {}) {
  const ledger = await createTestLedger({ today: '2025-03-15' });
  const tenancyId = ledger.addTenancy({ leaseStart: '2025-04-01', ...tenancyFields });
  return {
    ...ledger,
    tenancyId,
    getFirstCharge: () => ledger.listCharges(tenancyId)[0],
    listDates: (titlePattern = /./) =>
      ledger
        .query(listReminders)
        .filter(({ title }) => titlePattern.test(title))
        .map(({ deliverAt }) => getLocalDate(deliverAt)),
  };
}

test('unpaid rent has a reminder at 9:00 on its due date and on the day it turns overdue', async () => {
  const ledger = await createOccupiedUnit();

  expect(ledger.query(listReminders).slice(0, 2)).toMatchObject([
    { deliverAt: new Date('2025-04-01T09:00'), title: 'Rent is due today', target: 'Dashboard' },
    { deliverAt: new Date('2025-04-02T09:00'), title: 'Rent is overdue', target: 'Arrears' },
  ]);
});

test.each([0, 1, 5])(
  'with %i grace days, the overdue reminder is on the first day with that status',
  async (graceDays) => {
    const ledger = await createOccupiedUnit();
    ledger.run(updateSettings, { graceDays });
    const [reminderDate] = ledger.listDates(/overdue/);

    ledger.setToday(addDays(reminderDate, -1));
    expect(ledger.getFirstCharge().status).toBe('due');
    ledger.setToday(reminderDate);
    expect(ledger.getFirstCharge().status).toBe('overdue');
  },
);

test.each([
  ['08:59', '2025-04-07'],
  ['09:00', '2025-05-01'],
])('at %s on the day that rent turns overdue, the next reminder is on %s', async (time, date) => {
  const ledger = await createOccupiedUnit();
  ledger.run(updateSettings, { graceDays: 5 });

  ledger.store.getCurrentTime = () => new Date(`2025-04-07T${time}`);

  expect(ledger.listDates()[0]).toBe(date);
});

test("the renewal reminder is on the first day of the Dashboard's prompt", async () => {
  const ledger = await createOccupiedUnit();
  const [reminderDate] = ledger.listDates(/run out/);

  ledger.setToday(addDays(reminderDate, -1));
  expect(ledger.query(listRenewals)).toHaveLength(0);
  ledger.setToday(reminderDate);
  expect(ledger.query(listRenewals)).toHaveLength(1);
});

test('a rolling schedule has no renewal reminder', async () => {
  const ledger = await createOccupiedUnit({ rolling: true });

  expect(ledger.listDates(/run out/)).toEqual([]);
});

test('a paid charge has no reminder', async () => {
  const ledger = await createOccupiedUnit();

  ledger.addPayment(ledger.getFirstCharge(), { paidOn: '2025-03-15' });

  expect(ledger.listDates()[0]).toBe('2025-05-01');
});

test('a waived charge has no reminder', async () => {
  const ledger = await createOccupiedUnit();

  ledger.run(setChargeWaived, ledger.getFirstCharge().id, true);

  expect(ledger.listDates()[0]).toBe('2025-05-01');
});

test('a part-paid charge keeps its reminders', async () => {
  const ledger = await createOccupiedUnit();

  ledger.addPayment(ledger.getFirstCharge(), { paidOn: '2025-03-15', amountMinor: 999_99 });

  expect(ledger.listDates().slice(0, 2)).toEqual(['2025-04-01', '2025-04-02']);
});

test('a one-off charge is not announced as rent', async () => {
  const ledger = await createOccupiedUnit();

  ledger.run(createOneOffCharge, ledger.tenancyId, {
    label: 'Keys',
    dueDate: '2025-03-20',
    amountDueMinor: 25_00,
  });

  expect(ledger.listDates()[0]).toBe('2025-04-01');
});

test('an archived unit has no reminder, although rent is still to come', async () => {
  const ledger = await createOccupiedUnit();

  ledger.run(archiveUnit, ledger.getFirstCharge().unitId, { [ledger.tenancyId]: '2025-06-30' });

  expect(ledger.getFirstCharge().status).toBe('due');
  expect(ledger.listDates()).toEqual([]);
});

describe('when other rent turns overdue on a due date', () => {
  const addTenancyDueOnMarch31 = (ledger) =>
    ledger.addTenancy({ leaseStart: '2025-03-31', frequency: 'weekly' });

  test('the day has one reminder, led by the overdue rent', async () => {
    const ledger = await createOccupiedUnit();

    addTenancyDueOnMarch31(ledger);
    addTenancyDueOnMarch31(ledger);

    expect(ledger.listDates().slice(0, 3)).toEqual(['2025-03-31', '2025-04-01', '2025-04-02']);
    expect(ledger.query(listReminders)[1]).toMatchObject({
      title: 'Rent is overdue',
      body: 'Rent is due today. Tap to see who owes what.',
      target: 'Arrears',
    });
  });

  test("the reminder's id changes with its text", async () => {
    const ledger = await createOccupiedUnit();
    const [{ id: previousId }] = ledger.query(listReminders);

    addTenancyDueOnMarch31(ledger);

    expect(ledger.query(listReminders).map(({ id }) => id)).not.toContain(previousId);
  });
});

test('no text holds a name or an amount', async () => {
  const ledger = await createOccupiedUnit();

  const texts = ledger.query(listReminders).map(({ title, body }) => `${title}: ${body}`);

  expect([...new Set(texts)]).toEqual([
    'Rent is due today: Tap to record what has come in.',
    'Rent is overdue: Tap to see who owes what.',
    'A rent schedule is about to run out: Tap to extend it.',
  ]);
});

test('only the earliest 59 reminders are planned', async () => {
  const ledger = await createOccupiedUnit({ frequency: 'weekly' });

  expect(ledger.listDates()).toHaveLength(59);
  expect(ledger.listDates().at(-1)).toBe(addDays('2025-04-01', 29 * 7));
});
