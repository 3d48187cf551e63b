import type { ReactNode } from 'react';

import type { Decision, ReviewLine } from '../../bank/matching/review';
import {
  getImportTenancy,
  type ImportLedger,
  isInterestMissing,
} from '../../ledger/bank/bank-import';
import { formatDate } from '../../ledger/dates/date-format';
import { Button } from '../../ui/button';
import { Checkbox } from '../../ui/forms/checkbox';
import { Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { Text } from '../../ui/text';
import { useFormatMoney } from '../../ui/ui-provider';
import {
  describeTarget,
  explainLine,
  type FormatAmount,
  formatLineTitle,
  formatTenancyLabel,
} from './line-text';

/** With more candidates than this, the tenant is chosen in the dialog. */
const MAX_CANDIDATE_BUTTONS = 3;

interface LineRowProps {
  reviewLine: ReviewLine;
  ledger: ImportLedger;
  onDecide: (decision: Decision) => void;
  onEdit: () => void;
}

export function LineRow({ reviewLine, ledger, onDecide, onEdit }: LineRowProps): ReactNode {
  const { line, verdict, assignment, isTicked, isOverruled, isEditable } = reviewLine;
  const formatMoney = useFormatMoney();
  const formatAmount: FormatAmount = (amountMinor) => formatMoney(amountMinor, ledger.currency);
  const title = formatLineTitle(line);
  const date = formatDate(line.date);
  const amount = formatAmount(line.amountMinor);
  const target = describeTarget(reviewLine, ledger);
  const explanation = explainLine(reviewLine, ledger, formatAmount);
  // An empty box beside a line that is already in the ledger would invite recording it twice.
  const hasCheckbox = isEditable && (isOverruled || !('record' in verdict));
  const candidateIds = verdict.status === 'ambiguous' && !isOverruled ? verdict.tenancyIds : [];
  // In the order of the visible text, which is what a user of voice control says.
  const spokenParts = target
    ? [target.title, target.subtitle, amount, date, title, explanation]
    : [title, date, amount, explanation];

  function setTicked(isNowTicked: boolean): void {
    if (assignment === null || isInterestMissing(assignment)) onEdit();
    else onDecide({ assignment, isTicked: isNowTicked });
  }

  return (
    <ListRow
      title={target?.title ?? title}
      subtitle={target?.subtitle ?? date}
      value={amount}
      accessibilityLabel={spokenParts.filter(Boolean).join(', ')}
      onPress={isEditable ? onEdit : undefined}
      control={
        hasCheckbox && (
          <Checkbox
            label={`Record ${title}, ${date}, ${amount}`}
            isLabelHidden
            value={isTicked}
            onChange={setTicked}
          />
        )
      }
      footer={
        candidateIds.length > 0 &&
        candidateIds.length <= MAX_CANDIDATE_BUTTONS && (
          <Stack gap="sm">
            {candidateIds.map((tenancyId) => (
              <Button
                key={tenancyId}
                variant="outline"
                size="small"
                label={formatTenancyLabel(getImportTenancy(ledger, tenancyId))}
                onPress={() =>
                  onDecide({ assignment: { type: 'rent', tenancyId }, isTicked: true })
                }
              />
            ))}
          </Stack>
        )
      }
    >
      {explanation !== '' && (
        <Stack gap="none">
          {target !== null && <Text variant="caption">{`${date} · ${title}`}</Text>}
          <Text variant="caption" tone={isTicked ? 'accent' : 'muted'}>
            {explanation}
          </Text>
        </Stack>
      )}
    </ListRow>
  );
}
