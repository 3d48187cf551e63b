import type { LearnedParty } from '../ledger/bank/learned-records';
import { MONTHS_PER_YEAR } from '../ledger/dates/dates';
import {
  MAX_CHARGE_LABEL_LENGTH,
  MAX_DUE_DAY,
  MAX_GRACE_DAYS,
  MAX_TENANT_NAME_LENGTH,
  MAX_UNIT_NAME_LENGTH,
} from '../ledger/limits';
import { CURRENCIES } from '../ledger/money/money';
import {
  CHARGE_KINDS,
  EXPENSE_CATEGORIES,
  PAYMENT_KINDS,
  PAYMENT_METHODS,
  RENT_FREQUENCIES,
  REPEAT_INTERVALS,
  type Settings,
  TENANCY_STATUSES,
} from '../ledger/records';
import type { ListName, RecordTypes } from '../ledger/storage/snapshot';
import {
  allowNull,
  defineAmount,
  defineBoolean,
  defineDate,
  defineEnum,
  defineGroupId,
  defineId,
  defineInteger,
  definePhotoFileName,
  defineReference,
  defineText,
  defineTimestamp,
  defineUnlimitedText,
  type Field,
  type Fields,
  withDefault,
} from './fields';

interface RecordFormat<Shape> {
  /** What the user calls such a record. */
  noun: string;
  /** The name or date by which a message identifies the record. */
  titleKey?: keyof Shape & string;
  titlePrefix?: string;
  /** A new field needs a default, so that earlier backups still import. */
  fields: Fields<Shape>;
}

/** One for each month of the supported dates. */
const MAX_OCCURRENCE_COUNT = 300 * MONTHS_PER_YEAR;

const id = defineId();
const unitId = defineReference('unit', 'units');
const tenancyId = defineReference('tenancy', 'tenancies');
const amountMinor = defineAmount('amount');
const category = defineEnum('category', EXPENSE_CATEGORIES);
const dueDay = defineInteger('rent due day', 1, MAX_DUE_DAY);
const note = allowNull(defineText('note'));
const createdAt = defineTimestamp('creation time');
const bankLineKey = allowNull(defineUnlimitedText('bank statement line'));
const learnedPartyFields: Fields<LearnedParty> = {
  nameWords: defineText('name'),
  referenceWords: allowNull(defineText('reference')),
  amountMinor,
  lastSeenOn: defineDate('date last seen'),
};

export const SETTINGS_FIELDS: Fields<Settings> = {
  taxYearStartMonth: defineInteger('tax year start month', 1, MONTHS_PER_YEAR),
  taxYearStartDay: defineInteger('tax year start day', 1, 31),
  defaultCurrency: defineEnum('default currency', CURRENCIES),
  graceDays: defineInteger('grace period', 0, MAX_GRACE_DAYS),
  lastBackupAt: allowNull(defineTimestamp('time of the last backup')),
};

export const RECORD_FORMATS: { [Name in ListName]: RecordFormat<RecordTypes[Name]> } = {
  units: {
    noun: 'Unit',
    titleKey: 'name',
    fields: {
      id,
      name: defineText('name', MAX_UNIT_NAME_LENGTH),
      addressLabel: allowNull(defineText('address')),
      currency: defineEnum('currency', CURRENCIES),
      monthlyRentMinor: defineAmount('monthly rent'),
      dueDay,
      archived: defineBoolean('archived'),
      createdAt,
    },
  },
  tenancies: {
    noun: 'Tenancy',
    titleKey: 'tenantName',
    fields: {
      id,
      unitId,
      tenantName: defineText("tenant's name", MAX_TENANT_NAME_LENGTH),
      contactNote: allowNull(defineText('contact note')),
      leaseStart: defineDate('lease start'),
      leaseEnd: allowNull(defineDate('end date')),
      rentMinor: defineAmount('rent'),
      status: defineEnum('status', TENANCY_STATUSES),
      frequency: withDefault(defineEnum('frequency', RENT_FREQUENCIES), 'monthly'),
      dueDay: allowNull(dueDay),
      rolling: withDefault(defineBoolean('keep extending'), false),
      recordsFrom: allowNull(defineDate('start of the records')),
    },
  },
  pastRents: {
    noun: 'Rent change',
    titleKey: 'replacedOn',
    fields: { id, tenancyId, rentMinor: defineAmount('old rent'), replacedOn: defineDate('date') },
  },
  charges: {
    noun: 'Charge',
    titleKey: 'dueDate',
    titlePrefix: 'due ',
    fields: {
      id,
      tenancyId,
      unitId,
      periodStart: defineDate('period start'),
      dueDate: defineDate('due date'),
      amountDueMinor: defineAmount('amount due', 0),
      waived: defineBoolean('waived'),
      kind: withDefault(defineEnum('kind', CHARGE_KINDS), 'rent'),
      label: allowNull(defineText('label', MAX_CHARGE_LABEL_LENGTH)),
    },
  },
  payments: {
    noun: 'Payment',
    titleKey: 'paidOn',
    fields: {
      id,
      chargeId: defineReference('charge', 'charges'),
      amountMinor,
      paidOn: defineDate('date paid'),
      method: defineEnum('method', PAYMENT_METHODS),
      note,
      createdAt,
      kind: withDefault(defineEnum('kind', PAYMENT_KINDS), 'payment'),
      receiptId: defineGroupId('receipt id'),
      bounced: withDefault(defineBoolean('bounced'), false),
      bankLineKey,
    },
  },
  deposits: {
    noun: 'Deposit',
    titleKey: 'receivedOn',
    fields: {
      id,
      tenancyId,
      amountMinor,
      receivedOn: defineDate('date received'),
      heldAt: allowNull(defineText('place where it is held')),
      settledOn: allowNull(defineDate('date settled')),
      bankLineKey,
    },
  },
  repeatingExpenses: {
    noun: 'Repeating expense',
    titleKey: 'firstDate',
    fields: {
      id,
      unitId,
      category,
      amountMinor,
      note,
      interval: defineEnum('interval', REPEAT_INTERVALS),
      firstDate: defineDate('first date'),
      occurrenceCount: defineInteger('number of times recorded', 0, MAX_OCCURRENCE_COUNT),
      seriesId: defineGroupId('series id'),
      stopped: withDefault(defineBoolean('stopped'), false),
    },
  },
  expenses: {
    noun: 'Expense',
    titleKey: 'date',
    fields: {
      id,
      unitId,
      date: defineDate('date'),
      category,
      amountMinor,
      note,
      billId: defineGroupId('bill id'),
      repeatingExpenseId: allowNull(defineReference('repeating expense', 'repeatingExpenses')),
      bankLineKey,
    },
  },
  expensePhotos: {
    noun: 'Receipt photo',
    fields: {
      id,
      expenseId: defineReference('expense', 'expenses'),
      fileName: definePhotoFileName('file name'),
      createdAt,
    },
  },
  layoutAnswers: {
    noun: 'Bank statement answer',
    titleKey: 'fileName',
    fields: {
      id,
      layoutSignature: defineUnlimitedText('layout'),
      topic: defineUnlimitedText('question'),
      answer: defineUnlimitedText('answer'),
      label: defineUnlimitedText('label'),
      fileName: defineUnlimitedText('file name'),
    },
  },
  learnedPayers: {
    noun: 'Remembered payer',
    titleKey: 'nameWords',
    fields: { id, tenancyId, ...learnedPartyFields },
  },
  learnedPayees: {
    noun: 'Remembered payee',
    titleKey: 'nameWords',
    fields: {
      id,
      groupId: defineGroupId('group id'),
      unitId,
      category,
      replacesOccurrence: withDefault(defineBoolean('replaces a repeating expense'), false),
      ...learnedPartyFields,
    },
  },
};

export function listFields(listName: ListName): [key: string, field: Field<unknown>][] {
  return Object.entries(RECORD_FORMATS[listName].fields);
}
