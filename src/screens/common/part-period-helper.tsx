import { type ReactNode, useState } from 'react';

import type { DateRange } from '../../ledger/dates/dates';
import { formatCount } from '../../ledger/labels';
import type { Currency, MinorUnits } from '../../ledger/money/money';
import { formatMoney, formatPlainAmount } from '../../ledger/money/money-format';
import type { RentFrequency } from '../../ledger/records';
import {
  countPartPeriodDays,
  parsePartPeriod,
  prorateRent,
} from '../../ledger/tenancies/part-period';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Disclosure } from '../../ui/disclosure';
import { DateInput } from '../../ui/forms/date-field';
import { Stack } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useRegion } from '../../ui/ui-provider';

interface SuggestionProps {
  /** The rent for one whole period. */
  rentMinor: MinorUnits;
  frequency: RentFrequency;
  currency: Currency;
  /** Receives the suggested amount as the text of an amount field. */
  onApply: (amountText: string) => void;
}

/** Suggests the rent for part of a period. It belongs directly below an amount field. */
export function PartPeriodHelper({
  defaultRange,
  onApply,
  ...rent
}: SuggestionProps & { defaultRange: DateRange }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const [chosenStart, setChosenStart] = useState<string>();
  const [chosenEnd, setChosenEnd] = useState<string>();
  const start = chosenStart ?? defaultRange.start;
  const end = chosenEnd ?? defaultRange.end;
  const range = parsePartPeriod(start, end);

  function applyAmount(amountText: string): void {
    onApply(amountText);
    setIsExpanded(false);
  }

  return (
    <Stack gap="none">
      <Disclosure
        variant="link"
        label="Work out a part period"
        isExpanded={isExpanded}
        onChange={setIsExpanded}
      />
      {isExpanded && (
        <Card gap="xs">
          <DateInput label="First day" value={start} onChange={setChosenStart} />
          <DateInput label="Last day" value={end} onChange={setChosenEnd} />
          {range === null ? (
            <Text variant="small" tone="muted">
              Choose a first day, and a last day on or after it.
            </Text>
          ) : (
            <Suggestion {...rent} range={range} onApply={applyAmount} />
          )}
        </Card>
      )}
    </Stack>
  );
}

function Suggestion({
  rentMinor,
  frequency,
  currency,
  range,
  onApply,
}: SuggestionProps & { range: DateRange }): ReactNode {
  const region = useRegion();
  const { chargedDays, periodDays } = countPartPeriodDays(frequency, range);
  const amountMinor = prorateRent(rentMinor, frequency, range);
  return (
    <Stack gap="sm">
      <Text variant="small" tone="muted">
        {`${formatMoney(rentMinor, currency, region)} × ${formatCount(chargedDays, 'day')} ÷ ${periodDays}`}
      </Text>
      <Button
        variant="outline"
        label={`Use ${formatMoney(amountMinor, currency, region)}`}
        onPress={() => onApply(formatPlainAmount(amountMinor, region))}
      />
    </Stack>
  );
}
