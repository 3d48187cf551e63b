import { type ReactNode, useState } from 'react';

import { formatDate } from '../../ledger/dates/date-format';
import { getOccurrenceDate } from '../../ledger/expenses/expense-rules';
import { EXPENSE_CATEGORY_LABELS, formatCount, REPEAT_INTERVAL_LABELS } from '../../ledger/labels';
import type { RepeatingExpense, Unit } from '../../ledger/records';
import { useUnitRepeats } from '../../state/expenses';
import { CardList } from '../../ui/card';
import { Disclosure } from '../../ui/disclosure';
import { RepeatIcon } from '../../ui/icons';
import { ListRow } from '../../ui/list-row';
import { useFormatMoney } from '../../ui/ui-provider';
import { useAppNavigation } from '../routes';

/** The unit's running repeating expenses, collapsed into one row. */
export function RepeatingExpenseList({ unit }: { unit: Unit }): ReactNode {
  const navigation = useAppNavigation();
  const formatMoney = useFormatMoney();
  const repeats = useUnitRepeats(unit.id);
  const [isExpanded, setIsExpanded] = useState(false);
  if (repeats.length === 0) return null;

  return (
    <CardList>
      <Disclosure
        label={formatCount(repeats.length, 'repeating expense')}
        isExpanded={isExpanded}
        onChange={setIsExpanded}
      />
      {isExpanded &&
        repeats.map((repeat) => (
          <ListRow
            key={repeat.id}
            icon={RepeatIcon}
            title={EXPENSE_CATEGORY_LABELS[repeat.category]}
            subtitle={[describeSchedule(repeat), repeat.note].filter(Boolean).join('\n')}
            value={formatMoney(repeat.amountMinor, unit.currency)}
            onPress={() =>
              navigation.navigate('RepeatingExpenseForm', { seriesId: repeat.seriesId })
            }
          />
        ))}
    </CardList>
  );
}

/** "Monthly · next 1 Apr 2025" */
export function describeSchedule(repeat: RepeatingExpense): string {
  const nextDate = getOccurrenceDate(repeat, repeat.occurrenceCount);
  return `${REPEAT_INTERVAL_LABELS[repeat.interval]} · next ${formatDate(nextDate)}`;
}
