import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import type { ReviewLine } from '../../bank/matching/review';
import {
  type Assignment,
  canReplaceOccurrence,
  type ImportLedger,
} from '../../ledger/bank/bank-import';
import { formatDate } from '../../ledger/dates/date-format';
import {
  createMoneyInSchema,
  createMoneyOutSchema,
  getMoneyOutValues,
  type MoneyInValues,
} from '../../ledger/forms/statement-line-form';
import { getAbsoluteAmount } from '../../ledger/money/money';
import type { Unit } from '../../ledger/records';
import { Button } from '../../ui/button';
import { AmountField } from '../../ui/forms/amount-field';
import { CheckboxGroupField } from '../../ui/forms/checkbox-group-field';
import { ChoiceField } from '../../ui/forms/choice-field';
import { SelectField } from '../../ui/forms/select-field';
import { SwitchField } from '../../ui/forms/switch-field';
import { useLedgerForm } from '../../ui/forms/use-ledger-form';
import { listOptions, type Option } from '../../ui/options';
import { useRegion } from '../../ui/ui-provider';
import { CATEGORY_OPTIONS } from '../common/field-options';
import { formatTenancyLabel } from './line-text';

const MONEY_IN_OPTIONS = listOptions({ rent: 'Rent', deposit: 'Deposit' });
const SUBMIT_LABEL = 'Tick this line';

interface LineFormProps {
  reviewLine: ReviewLine;
  ledger: ImportLedger;
  onSubmit: (assignment: Assignment) => void;
}

export function MoneyInForm({ reviewLine, ledger, onSubmit }: LineFormProps): ReactNode {
  const { assignment } = reviewLine;
  const { control, handleSubmit } = useLedgerForm<MoneyInValues, Assignment>({
    defaultValues:
      assignment && assignment.type !== 'expense' ? assignment : { type: 'rent', tenancyId: '' },
    getSchema: (values) => createMoneyInSchema(values, ledger.tenancies),
  });
  return (
    <>
      <ChoiceField control={control} name="type" label="Record as" options={MONEY_IN_OPTIONS} />
      <SelectField
        control={control}
        name="tenancyId"
        label="Tenant"
        options={listTenancyOptions(reviewLine, ledger)}
      />
      <Button label={SUBMIT_LABEL} onPress={() => void handleSubmit(onSubmit)()} />
    </>
  );
}

export function MoneyOutForm({ reviewLine, ledger, onSubmit }: LineFormProps): ReactNode {
  const { line, assignment } = reviewLine;
  const { currency } = ledger;
  const region = useRegion();
  const paid = { amountMinor: getAbsoluteAmount(line.amountMinor), currency };
  const { control, handleSubmit } = useLedgerForm({
    defaultValues: getMoneyOutValues(assignment, ledger.units, region),
    getSchema: (values) => createMoneyOutSchema(values, paid, region),
  });
  const [unitIds, category] = useWatch({ control, name: ['unitIds', 'category'] });
  const hasOccurrence = ledger.occurrences.some((occurrence) =>
    canReplaceOccurrence(occurrence, { unitIds, category }, line.date),
  );

  return (
    <>
      <SelectField control={control} name="category" label="Category" options={CATEGORY_OPTIONS} />
      {category === 'mortgage_interest' && (
        <AmountField
          control={control}
          name="interestMinor"
          label="Interest part"
          hint="Only this part is recorded."
          currency={currency}
        />
      )}
      <CheckboxGroupField
        control={control}
        name="unitIds"
        label="Unit"
        hint={unitIds.length > 1 ? 'The amount is split equally.' : undefined}
        options={listUnitOptions(ledger.units)}
      />
      {hasOccurrence && (
        <SwitchField
          control={control}
          name="replacesOccurrence"
          label="Replace the repeating expense"
          hint="Turn this off if it is a separate bill."
        />
      )}
      <Button label={SUBMIT_LABEL} onPress={() => void handleSubmit(onSubmit)()} />
    </>
  );
}

/** The matcher's candidates come first, and ended tenancies last. */
function listTenancyOptions(
  { verdict }: ReviewLine,
  { tenancies, today }: ImportLedger,
): Option<string>[] {
  const candidateIds = verdict.status === 'ambiguous' ? verdict.tenancyIds : [];
  return tenancies
    .map((tenancy) => {
      const { id, leaseEnd } = tenancy;
      const hasLeft = leaseEnd !== null && leaseEnd < today;
      const label =
        formatTenancyLabel(tenancy) + (hasLeft ? ` · left ${formatDate(leaseEnd)}` : '');
      return { value: id, label, isCandidate: candidateIds.includes(id), hasLeft };
    })
    .sort(
      (first, second) =>
        Number(second.isCandidate) - Number(first.isCandidate) ||
        Number(first.hasLeft) - Number(second.hasLeft),
    );
}

function listUnitOptions(units: readonly Unit[]): Option<string>[] {
  return [...units]
    .sort((first, second) => Number(first.archived) - Number(second.archived))
    .map(({ id, name, archived }) => ({
      value: id,
      label: archived ? `${name} (archived)` : name,
    }));
}
