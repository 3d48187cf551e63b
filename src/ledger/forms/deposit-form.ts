import { type } from 'arktype';

import type { AssessedCharge } from '../charges/charge-status';
import { getEarlierDate, type IsoDate } from '../dates/dates';
import { type Currency, type MinorUnits, sumAmounts, ZERO_AMOUNT } from '../money/money';
import { formatMoney, formatPlainAmount } from '../money/money-format';
import { parseAmount } from '../money/parse-amount';
import type { DepositFields, DepositSettlement } from '../payments/deposit';
import type { Deposit, Tenancy } from '../records';
import type { Region } from '../settings/region';
import {
  createAmountParser,
  createBoundedDateParser,
  createField,
  createOptionalField,
  type FieldParser,
  type FormSchema,
  parseDate,
  parseNote,
} from './input-fields';

export interface SettlementValues {
  settledOn: string;
  /** The amount to apply to each charge, keyed by charge id. */
  applied: Record<string, string>;
}

export interface SettlementContext {
  deposit: Deposit;
  unpaidCharges: readonly AssessedCharge[];
  currency: Currency;
  region: Region;
}

/** A new deposit is dated on the lease start, or today if the lease starts later. */
export function getDepositValues(
  deposit: Deposit | undefined,
  { leaseStart }: Tenancy,
  today: IsoDate,
  region: Region,
): Record<keyof DepositFields, string> {
  return {
    amountMinor: deposit ? formatPlainAmount(deposit.amountMinor, region) : '',
    receivedOn: deposit?.receivedOn ?? getEarlierDate(leaseStart, today),
    heldAt: deposit?.heldAt ?? '',
  };
}

export function createDepositSchema(currency: Currency, region: Region): FormSchema<DepositFields> {
  return type({
    amountMinor: createField(createAmountParser(currency, region)),
    receivedOn: createField(parseDate),
    heldAt: createOptionalField(parseNote),
  });
}

export function createSettlementSchema(context: SettlementContext): FormSchema<DepositSettlement> {
  const amountFields = context.unpaidCharges.map(
    (charge) => [charge.id, createField(createAppliedAmountParser(charge, context))] as const,
  );
  return type({
    settledOn: createField(createBoundedDateParser({ min: context.deposit.receivedOn })),
    applied: type
      .raw(Object.fromEntries(amountFields))
      .as<Record<string, MinorUnits>>()
      .pipe((amounts) =>
        Object.entries(amounts)
          .map(([chargeId, amountMinor]) => ({ chargeId, amountMinor }))
          .filter(({ amountMinor }) => amountMinor > 0),
      ),
  });
}

/** The total applied so far. Text that is not an amount counts as zero. */
export function sumAppliedAmounts(
  applied: SettlementValues['applied'],
  { currency, region }: SettlementContext,
): MinorUnits {
  return sumAmounts(Object.values(applied), (text) => {
    const parsed = parseAmount(text, currency, region);
    return parsed.ok ? parsed.amountMinor : ZERO_AMOUNT;
  });
}

function createAppliedAmountParser(
  { balanceMinor }: AssessedCharge,
  { currency, region }: SettlementContext,
): FieldParser<MinorUnits> {
  const parseApplied = createAmountParser(currency, region, { allowZero: true });
  return (text) => {
    const parsed = text === '' ? { value: ZERO_AMOUNT } : parseApplied(text);
    if ('message' in parsed || parsed.value <= balanceMinor) return parsed;
    return { message: `Enter at most ${formatMoney(balanceMinor, currency, region)}.` };
  };
}
