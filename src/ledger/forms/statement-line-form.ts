import { type } from 'arktype';

import type { Assignment, ImportTenancy } from '../bank/bank-import';
import type { MinorUnits, Money } from '../money/money';
import { formatPlainAmount } from '../money/money-format';
import { EXPENSE_CATEGORIES, type ExpenseCategory, type Unit } from '../records';
import type { Region } from '../settings/region';
import { createField, createPaidAmountParser, type FormSchema } from './input-fields';

export interface MoneyInValues {
  type: 'rent' | 'deposit';
  tenancyId: string;
}

export interface MoneyOutValues {
  unitIds: string[];
  category: ExpenseCategory;
  interestMinor: string;
  replacesOccurrence: boolean;
}

export function createMoneyInSchema(
  values: MoneyInValues,
  tenancies: readonly ImportTenancy[],
): FormSchema<Assignment> {
  const tenancyId = createField<string>((id) => {
    const tenancy = tenancies.find((candidate) => candidate.id === id);
    if (tenancy === undefined) return { message: 'Choose a tenant.' };
    if (values.type === 'deposit' && tenancy.hasDeposit) {
      return { message: 'This tenant already has a deposit.' };
    }
    return { value: id };
  });
  return type({ type: "'rent' | 'deposit'", tenancyId });
}

/** `paid` is the line's unsigned amount, which the interest part may not exceed. */
export function createMoneyOutSchema(
  { category }: MoneyOutValues,
  paid: Money,
  region: Region,
): FormSchema<Assignment> {
  const parseInterest = createPaidAmountParser(paid.amountMinor, paid.currency, region);
  return type({
    unitIds: type('string[]').narrow(
      (unitIds, context) => unitIds.length > 0 || context.reject({ message: 'Choose a unit.' }),
    ),
    category: type.enumerated(...EXPENSE_CATEGORIES),
    interestMinor: createField<MinorUnits | null>((text) =>
      category === 'mortgage_interest' ? parseInterest(text) : { value: null },
    ),
    replacesOccurrence: 'boolean',
  }).pipe((fields) => ({ ...fields, type: 'expense' as const }));
}

export function getMoneyOutValues(
  assignment: Assignment | null,
  units: readonly Unit[],
  region: Region,
): MoneyOutValues {
  if (assignment?.type !== 'expense') {
    const unitIds = units.length === 1 ? units.map(({ id }) => id) : [];
    return { unitIds, category: 'repairs', interestMinor: '', replacesOccurrence: true };
  }
  const { unitIds, category, interestMinor, replacesOccurrence } = assignment;
  return {
    unitIds: [...unitIds],
    category,
    interestMinor: interestMinor === null ? '' : formatPlainAmount(interestMinor, region),
    replacesOccurrence,
  };
}
