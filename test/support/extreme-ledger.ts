import { addDays } from '../../src/ledger/dates/dates';
import {
  MAX_NOTE_LENGTH,
  MAX_TENANT_NAME_LENGTH,
  MAX_UNIT_NAME_LENGTH,
} from '../../src/ledger/limits';
import { CURRENCIES, MAX_AMOUNT } from '../../src/ledger/money/money';
import { EXPENSE_CATEGORIES } from '../../src/ledger/records';
import { saveDeposit } from '../../src/store/commands/deposits';
import { createTestLedger } from './test-ledger';

/** Each pattern is repeated up to the length limit of every text field of one unit. */
export const TEXT_PATTERNS = [
  'Replaced the boiler pump and bled every radiator. ',
  'W',
  'WWWWWWWWWWWWWWW-',
  'mmmmmmmmmmmmmmmm ',
  'One line\n',
  '東京都渋谷区の給湯器を交換しました。',
  'إصلاح سخان المياه في الشقة ',
  'ЩЖЮ щжю 🏠 வீடு ',
];

export function repeatToLength(pattern, length) {
  return pattern.repeat(length).slice(0, length).toWellFormed().trim();
}

/** A ledger for 2025 with the longest texts, longest tables and largest amounts. */
export async function createExtremeLedger() {
  const ledger = await createTestLedger({ today: '2025-12-15' });
  ledger.addUnit({ name: 'Unit without data' });
  addLargestAmountsUnit(ledger);
  for (const [index, pattern] of TEXT_PATTERNS.entries()) {
    addLongestTextUnit(ledger, pattern, CURRENCIES[index % CURRENCIES.length]);
  }
  return ledger;
}

function addLargestAmountsUnit(ledger) {
  const unitId = ledger.addUnit({ name: 'Weekly unit', monthlyRentMinor: MAX_AMOUNT });
  const tenancyId = ledger.addTenancy({ unitId, frequency: 'weekly' });
  for (const charge of ledger.listCharges(tenancyId).slice(0, 40)) {
    ledger.addPayment(charge, { amountMinor: MAX_AMOUNT - 1_111_111_11 });
  }
  for (let index = 0; index < 300; index += 1) {
    ledger.addExpense({
      unitIds: [unitId],
      date: addDays('2025-01-01', index),
      category: EXPENSE_CATEGORIES[index % EXPENSE_CATEGORIES.length],
      amountMinor: MAX_AMOUNT,
    });
  }
}

function addLongestTextUnit(ledger, pattern, currency) {
  const note = repeatToLength(pattern, MAX_NOTE_LENGTH);
  const name = repeatToLength(pattern, MAX_UNIT_NAME_LENGTH);
  const tenantName = repeatToLength(pattern, MAX_TENANT_NAME_LENGTH);
  const unitId = ledger.addUnit({ name, addressLabel: note, currency });
  const tenancyId = ledger.addTenancy({ unitId, tenantName });

  ledger.run(saveDeposit, tenancyId, {
    amountMinor: 2000_00,
    receivedOn: '2025-01-01',
    heldAt: note,
  });
  for (const charge of ledger.listCharges(tenancyId).slice(0, 2)) {
    ledger.addPayment(charge, { note });
    ledger.addExpense({ unitIds: [unitId], note });
  }
}
