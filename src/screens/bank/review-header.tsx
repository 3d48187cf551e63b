import { type ReactNode, useState } from 'react';

import type { Review } from '../../bank/matching/review';
import type { UnreadableRow } from '../../bank/statement';
import type { ImportEntry } from '../../ledger/bank/bank-import';
import { formatDateRange } from '../../ledger/dates/date-format';
import { formatCount } from '../../ledger/labels';
import { sumAmounts } from '../../ledger/money/money';
import type { OpenedStatement } from '../../tasks/bank/open-statement';
import { Card } from '../../ui/card';
import { Notice } from '../../ui/notice';
import { ScreenTitle } from '../../ui/section';
import { Text } from '../../ui/text';
import { TotalsStrip } from '../../ui/totals-strip';
import { useFormatMoney } from '../../ui/ui-provider';

const INITIAL_UNREADABLE_ROW_COUNT = 3;
const UNREADABLE_ROWS_PER_PAGE = 50;

interface ReviewHeaderProps {
  statement: OpenedStatement;
  review: Review;
  onChangeAnswers: () => void;
}

export function ReviewHeader({
  statement,
  review: { entries, ledger },
  onChangeAnswers,
}: ReviewHeaderProps): ReactNode {
  const { transactions, range, currency, warnings, unreadableRows, usedAnswerLabels } = statement;
  const formatMoney = useFormatMoney();

  function formatTotal(type: ImportEntry['type']): string {
    const typeEntries = entries.filter((entry) => entry.type === type);
    return formatMoney(
      sumAmounts(typeEntries, (entry) => entry.amountMinor),
      currency,
    );
  }

  return (
    <>
      <ScreenTitle
        title="Review statement"
        subtitle={`${formatCount(transactions.length, 'line')} · ${formatDateRange(range)}`}
      />
      {unreadableRows.length > 0 && <UnreadableRowsNotice rows={unreadableRows} />}
      {warnings.map((warning) => (
        <Notice key={warning} tone="warning" message={warning} />
      ))}
      {range.end > ledger.today && (
        <Notice tone="warning" message="Some lines are dated after today. Check their dates." />
      )}
      {usedAnswerLabels.length > 0 && (
        <Notice
          message={`Read as you answered: ${usedAnswerLabels.join('. ')}.`}
          actions={[{ label: 'Change answers', onPress: onChangeAnswers }]}
        />
      )}
      <Card>
        <Text variant="smallStrong">To be recorded</Text>
        <TotalsStrip
          totals={[
            { label: 'Rent', value: formatTotal('rent') },
            { label: 'Deposits', value: formatTotal('deposit') },
            { label: 'Expenses', value: formatTotal('expense') },
          ]}
        />
      </Card>
    </>
  );
}

function UnreadableRowsNotice({ rows }: { rows: readonly UnreadableRow[] }): ReactNode {
  const [shownCount, setShownCount] = useState(INITIAL_UNREADABLE_ROW_COUNT);
  const message = [
    `${formatCount(rows.length, 'row')} could not be read. Check your statement, and record by hand what is missing.`,
    ...rows.slice(0, shownCount).map(({ lineNumber, cause }) => `Line ${lineNumber}: ${cause}`),
  ].join('\n');
  const showMore = {
    label: 'Show more',
    onPress: () => setShownCount(shownCount + UNREADABLE_ROWS_PER_PAGE),
  };
  return (
    <Notice tone="warning" message={message} actions={rows.length > shownCount ? [showMore] : []} />
  );
}
