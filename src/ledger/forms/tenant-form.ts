import { type } from 'arktype';

import { getLaterDate, type IsoDate, isIsoDate } from '../dates/dates';
import { getTaxYearContaining, type TaxYearStart } from '../dates/tax-year';
import { MAX_DUE_DAY, MAX_TENANT_NAME_LENGTH } from '../limits';
import type { MinorUnits } from '../money/money';
import { formatPlainAmount } from '../money/money-format';
import { DEFAULT_PAYMENT_METHOD } from '../payments/receipt';
import {
  PAYMENT_METHODS,
  RENT_FREQUENCIES,
  type RentFrequency,
  type Tenancy,
  type Unit,
} from '../records';
import type { Region } from '../settings/region';
import type { NewSchedule, NewTenancy, PaymentHistory } from '../tenancies/schedule-plan';
import {
  createAmountParser,
  createBoundedDateParser,
  createField,
  createIntegerParser,
  createOptionalField,
  createTextParser,
  type FieldParser,
  type FormSchema,
  IGNORED_FIELD,
  parseDate,
  parseNote,
} from './input-fields';

export interface ScheduleValues {
  leaseStart: string;
  /** Empty stands for the unit's rent. */
  rentMinor: string;
  frequency: RentFrequency;
  dueDay: string;
  rolling: boolean;
  firstChargeMinor: string;
  isPaidSoFar: boolean;
  history: Record<keyof PaymentHistory, string>;
}

/** The schedule is nested, so that it can be previewed before the tenant has a name. */
export interface TenantValues {
  tenantName: string;
  contactNote: string;
  schedule: ScheduleValues;
}

export interface TenantInput extends Pick<NewTenancy, 'tenantName' | 'contactNote'> {
  schedule: NewSchedule;
}

export interface TenantFormContext {
  unit: Unit;
  /** The tenancy being edited. */
  tenancy?: Tenancy;
  region: Region;
  today: IsoDate;
}

export function getTenantValues(
  { unit, tenancy, region, today }: TenantFormContext,
  taxYearStart: TaxYearStart,
): TenantValues {
  const leaseStart = tenancy?.leaseStart ?? '';
  const hasOwnRent =
    tenancy !== undefined &&
    (tenancy.frequency !== 'monthly' || tenancy.rentMinor !== unit.monthlyRentMinor);
  return {
    tenantName: tenancy?.tenantName ?? '',
    contactNote: tenancy?.contactNote ?? '',
    schedule: {
      leaseStart,
      rentMinor: hasOwnRent ? formatPlainAmount(tenancy.rentMinor, region) : '',
      frequency: tenancy?.frequency ?? 'monthly',
      dueDay: String(tenancy?.dueDay ?? ''),
      rolling: tenancy?.rolling ?? false,
      firstChargeMinor: '',
      isPaidSoFar: false,
      history: {
        recordsFrom: getDefaultRecordsFrom(leaseStart, today, taxYearStart),
        paidUpTo: today,
        method: DEFAULT_PAYMENT_METHOD,
        owedFromBeforeMinor: '',
      },
    },
  };
}

export function isPastLeaseStart(leaseStart: string, today: IsoDate): boolean {
  return isIsoDate(leaseStart) && leaseStart < today;
}

/** The later of the lease start and the start of this tax year; empty without a lease start. */
export function getDefaultRecordsFrom(
  leaseStart: string,
  today: IsoDate,
  taxYearStart: TaxYearStart,
): string {
  if (!isIsoDate(leaseStart)) return '';
  return getLaterDate(leaseStart, getTaxYearContaining(today, taxYearStart).start);
}

export function createTenantSchema(
  values: TenantValues,
  context: TenantFormContext,
): FormSchema<TenantInput> {
  return type({
    tenantName: createField(createTextParser(MAX_TENANT_NAME_LENGTH, "Enter the tenant's name.")),
    contactNote: createOptionalField(parseNote),
    schedule: createScheduleSchema(values.schedule, context),
  });
}

/** Null while any field of the schedule is invalid. */
export function parseSchedule(
  values: ScheduleValues,
  context: TenantFormContext,
): NewSchedule | null {
  const schedule = createScheduleSchema(values, context)(values);
  return schedule instanceof type.errors ? null : schedule;
}

function createScheduleSchema(values: ScheduleValues, context: TenantFormContext) {
  const { unit, tenancy, region, today } = context;
  const hasHistory = values.isPaidSoFar && isPastLeaseStart(values.leaseStart, today);
  return type({
    '+': 'delete',
    leaseStart: createField(createBoundedDateParser({ max: tenancy?.leaseEnd })),
    rentMinor: createField(createRentParser(values.frequency, context)),
    frequency: type.enumerated(...RENT_FREQUENCIES),
    dueDay:
      values.frequency === 'monthly'
        ? createOptionalField(createIntegerParser(1, MAX_DUE_DAY))
        : IGNORED_FIELD,
    rolling: 'boolean',
    firstChargeMinor: createOptionalField(
      createAmountParser(unit.currency, region, { allowZero: true }),
    ),
    history: hasHistory ? createHistorySchema(values.leaseStart, context) : IGNORED_FIELD,
  });
}

function createHistorySchema(leaseStart: string, { unit, tenancy, region }: TenantFormContext) {
  return type({
    recordsFrom: createField(
      createBoundedDateParser({
        min: isIsoDate(leaseStart) ? leaseStart : null,
        max: tenancy?.leaseEnd,
      }),
    ),
    paidUpTo: createField(parseDate),
    method: type.enumerated(...PAYMENT_METHODS),
    owedFromBeforeMinor: createOptionalField(createAmountParser(unit.currency, region)),
  });
}

/** The unit's rent is monthly, so it is no default for another frequency. */
function createRentParser(
  frequency: RentFrequency,
  { unit, region }: TenantFormContext,
): FieldParser<MinorUnits> {
  const parseRent = createAmountParser(unit.currency, region);
  return (text) =>
    text === '' && frequency === 'monthly' ? { value: unit.monthlyRentMinor } : parseRent(text);
}
