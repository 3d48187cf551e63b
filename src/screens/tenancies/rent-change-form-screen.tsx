import { type ReactNode, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { formatPeriodName } from '../../ledger/charges/charge-name';
import { formatDate, formatDayAndMonth } from '../../ledger/dates/date-format';
import { isIsoDate } from '../../ledger/dates/dates';
import {
  createRentChangeSchema,
  getRentChangeValues,
  type RentChangeInput,
} from '../../ledger/forms/rent-change-form';
import { formatCount, RENT_PERIOD_SUFFIXES } from '../../ledger/labels';
import type { Lease } from '../../ledger/tenancies/lease';
import { getChargedRent } from '../../ledger/tenancies/regular-rent';
import { planRentChange, type RentChangeCandidate } from '../../ledger/tenancies/rent-change';
import { useToday } from '../../state/settings';
import { useChangeRent, useLease } from '../../state/tenancies';
import { Card } from '../../ui/card';
import { AmountField } from '../../ui/forms/amount-field';
import { Checkbox } from '../../ui/forms/checkbox';
import { DateField } from '../../ui/forms/date-field';
import { FormScreen, type SubmitOutcome } from '../../ui/forms/form-screen';
import { useLedgerForm } from '../../ui/forms/use-ledger-form';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Section } from '../../ui/section';
import { useFormatMoney, useRegion } from '../../ui/ui-provider';
import { useFinishForm } from '../common/use-finish-form';
import { useInitialValue } from '../common/use-initial-value';
import type { ScreenProps } from '../routes';
import { useConfirmLongSchedule } from './use-confirm-long-schedule';

export function RentChangeFormScreen({ route }: ScreenProps<'RentChangeForm'>): ReactNode {
  const lease = useInitialValue(useLease(route.params.tenancyId));
  return lease && <RentChangeForm lease={lease} />;
}

function RentChangeForm({ lease }: { lease: Lease }): ReactNode {
  const { tenancy, unit } = lease;
  const region = useRegion();
  const today = useToday();
  const formatMoney = useFormatMoney();
  const changeRent = useChangeRent();
  const confirmLongSchedule = useConfirmLongSchedule();
  const finishForm = useFinishForm();
  const form = useLedgerForm({
    defaultValues: getRentChangeValues(lease, today, region),
    getSchema: () => createRentChangeSchema(lease, region),
  });
  const fromDate = useWatch({ control: form.control, name: 'fromDate' });
  const { extension, candidates } = useMemo(
    () =>
      isIsoDate(fromDate) ? planRentChange(lease, fromDate) : { extension: [], candidates: [] },
    [lease, fromDate],
  );

  const [choiceByPeriodStart, setChoiceByPeriodStart] = useState<Record<string, boolean>>({});
  const isSelected = ({ periodStart, isPreselected }: RentChangeCandidate): boolean =>
    choiceByPeriodStart[periodStart] ?? isPreselected;
  const selectedPeriodStarts = candidates.filter(isSelected).map(({ periodStart }) => periodStart);

  async function saveRentChange(input: RentChangeInput): Promise<SubmitOutcome> {
    if (!(await confirmLongSchedule(extension))) return null;
    return finishForm(changeRent(tenancy.id, { ...input, selectedPeriodStarts }), 'Rent changed');
  }

  const chargedRent = formatMoney(getChargedRent(lease), unit.currency);
  const lastAdded = extension.at(-1);
  return (
    <FormScreen form={form} title="Change rent" onSubmit={saveRentChange}>
      <AmountField
        control={form.control}
        name="rentMinor"
        label="New rent"
        hint={`Charged so far: ${chargedRent} ${RENT_PERIOD_SUFFIXES[tenancy.frequency]}.`}
        currency={unit.currency}
        autoFocus
      />
      <DateField control={form.control} name="fromDate" label="From date" />
      <Stack>
        {lastAdded && (
          <Notice
            tone="info"
            message={`The schedule stops before that date. It will first be extended to ${formatDate(lastAdded.dueDate)}, with ${formatCount(extension.length, 'charge')} of ${chargedRent}.`}
          />
        )}
        {candidates.length > 0 && (
          <Section title={`${formatCount(selectedPeriodStarts.length, 'charge')} will change`}>
            <Card gap="xs">
              {candidates.map((candidate) => (
                <CandidateCheckbox
                  key={candidate.periodStart}
                  lease={lease}
                  candidate={candidate}
                  value={isSelected(candidate)}
                  onChange={(value) =>
                    setChoiceByPeriodStart((choices) => ({
                      ...choices,
                      [candidate.periodStart]: value,
                    }))
                  }
                />
              ))}
            </Card>
          </Section>
        )}
      </Stack>
    </FormScreen>
  );
}

interface CandidateCheckboxProps {
  lease: Lease;
  candidate: RentChangeCandidate;
  value: boolean;
  onChange: (value: boolean) => void;
}

function CandidateCheckbox({
  lease: { tenancy, unit },
  candidate,
  ...selection
}: CandidateCheckboxProps): ReactNode {
  const { amountDueMinor, dueDate, paidMinor, waived } = candidate;
  const formatMoney = useFormatMoney();
  const facts = [
    `${formatMoney(amountDueMinor, unit.currency)} due ${formatDayAndMonth(dueDate)}`,
    paidMinor > 0 && `${formatMoney(paidMinor, unit.currency)} paid`,
    waived && 'waived',
  ];
  return (
    <Checkbox
      label={formatPeriodName(candidate, tenancy.frequency)}
      hint={facts.filter(Boolean).join(' · ')}
      {...selection}
    />
  );
}
