import type { ReactNode } from 'react';

import { formatPeriodName } from '../../ledger/charges/charge-name';
import { formatDate } from '../../ledger/dates/date-format';
import { formatCount, RENT_PERIOD_SUFFIXES } from '../../ledger/labels';
import type { Currency } from '../../ledger/money/money';
import type { Lease } from '../../ledger/tenancies/lease';
import type { RentTerms } from '../../ledger/tenancies/schedule-plan';
import {
  previewNewSchedule,
  previewScheduleEdit,
  type SchedulePreview,
} from '../../ledger/tenancies/schedule-preview';
import { useSettings } from '../../state/settings';
import { Card } from '../../ui/card';
import { Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useFormatMoney } from '../../ui/ui-provider';
import { type TenantFormProps, useParsedSchedule } from './use-parsed-schedule';

export function NewScheduleSummary({ form, context }: TenantFormProps): ReactNode {
  const { unit, today } = context;
  const settings = useSettings();
  const schedule = useParsedSchedule({ form, context });
  if (schedule === null) return null;

  const preview = previewNewSchedule(schedule, unit, { today, settings });
  const prepaidCount = preview.paid.filter(({ dueDate }) => dueDate > today).length;
  return (
    <Stack gap="sm">
      <ArrearsWarning
        preview={preview}
        currency={unit.currency}
        advice={schedule.history ? undefined : 'If that rent was paid, turn on the switch above.'}
      />
      {prepaidCount > 0 && (
        <Notice
          tone="warning"
          message={`${formatCount(prepaidCount, 'charge')} not yet due will be recorded as paid.`}
        />
      )}
      <AddedCharges preview={preview} terms={schedule} currency={unit.currency} />
    </Stack>
  );
}

export function EditedScheduleSummary({
  form,
  context,
  lease,
}: TenantFormProps & { lease: Lease }): ReactNode {
  const { unit, today } = context;
  const settings = useSettings();
  const schedule = useParsedSchedule({ form, context });
  if (schedule === null) return null;

  const preview = previewScheduleEdit(lease, schedule, { today, settings });
  return (
    <Stack gap="sm">
      {preview.affectsLaterChargesOnly && (
        <Notice
          tone="info"
          message="This applies only to charges added later. To change the rent on existing ones, use Change rent."
        />
      )}
      {preview.replacedCount > 0 && (
        <Notice
          tone="info"
          message={`Saving rebuilds the schedule and replaces its ${formatCount(preview.replacedCount, 'charge')}.`}
        />
      )}
      {preview.adjustedCount > 0 && (
        <Notice
          tone="warning"
          message={`The waiver or different amount on ${formatCount(preview.adjustedCount, 'charge')} will be lost.`}
        />
      )}
      <ArrearsWarning preview={preview} currency={unit.currency} />
      <AddedCharges preview={preview} terms={schedule} currency={unit.currency} />
    </Stack>
  );
}

interface PreviewProps {
  preview: SchedulePreview;
  currency: Currency;
}

function ArrearsWarning({
  preview: { overdueCount, arrearsMinor },
  currency,
  advice,
}: PreviewProps & { advice?: string }): ReactNode {
  const formatMoney = useFormatMoney();
  if (overdueCount === 0) return null;

  const arrears = formatMoney(arrearsMinor, currency);
  const warning = `This would begin ${arrears} in arrears, with ${formatCount(overdueCount, 'overdue charge')}.`;
  return <Notice tone="warning" message={advice ? `${warning} ${advice}` : warning} />;
}

function AddedCharges({
  preview: { added, paid, unchargedCount },
  terms: { rentMinor, frequency },
  currency,
}: PreviewProps & { terms: RentTerms }): ReactNode {
  const formatMoney = useFormatMoney();
  const first = added.at(0);
  const last = added.at(-1);
  const lastPaid = paid.at(-1);
  if (first === undefined || last === undefined) return null;

  const rent = `${formatMoney(rentMinor, currency)} ${RENT_PERIOD_SUFFIXES[frequency]}`;
  const sentences = [
    `First due ${formatDate(first.dueDate)}, last due ${formatDate(last.dueDate)}.`,
    first.amountDueMinor !== rentMinor &&
      `The first is for ${formatMoney(first.amountDueMinor, currency)}.`,
    lastPaid &&
      `Recorded as paid: ${formatCount(paid.length, 'charge')}, up to ${formatPeriodName(lastPaid, frequency)}.`,
    unchargedCount > 0 &&
      `That leaves ${formatCount(unchargedCount, 'rent date')} since then without a charge.`,
  ];
  return (
    <Card gap="xs">
      <Text variant="strong">{`${formatCount(added.length, 'charge')}, ${rent}`}</Text>
      <Text variant="small" tone="muted">
        {sentences.filter(Boolean).join(' ')}
      </Text>
    </Card>
  );
}
