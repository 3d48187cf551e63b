import type { ReactNode } from 'react';

import type { Decision, ReviewLine } from '../../bank/matching/review';
import type { ImportLedger } from '../../ledger/bank/bank-import';
import { formatDate } from '../../ledger/dates/date-format';
import { getAbsoluteAmount } from '../../ledger/money/money';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/overlays/dialog';
import { useFormatMoney } from '../../ui/ui-provider';
import { MoneyInForm, MoneyOutForm } from './line-forms';

interface LineDialogProps {
  visible: boolean;
  reviewLine: ReviewLine;
  ledger: ImportLedger;
  /** Null restores the matcher's verdict. */
  onDecide: (decision: Decision | null) => void;
  onClose: () => void;
  onDismissed: () => void;
}

/** Assigns one statement line by hand. */
export function LineDialog({
  reviewLine,
  ledger,
  onDecide,
  ...dialogProps
}: LineDialogProps): ReactNode {
  const { line, verdict } = reviewLine;
  const amount = useFormatMoney()(getAbsoluteAmount(line.amountMinor), ledger.currency);
  const isMoneyIn = line.amountMinor > 0;
  const LineForm = isMoneyIn ? MoneyInForm : MoneyOutForm;

  function decideAndClose(decision: Decision | null): void {
    onDecide(decision);
    dialogProps.onClose();
  }

  return (
    <Dialog
      {...dialogProps}
      title={`${amount} ${isMoneyIn ? 'in' : 'out'} on ${formatDate(line.date)}`}
      message={line.description}
    >
      <LineForm
        reviewLine={reviewLine}
        ledger={ledger}
        onSubmit={(assignment) => decideAndClose({ assignment, isTicked: true })}
      />
      {'record' in verdict ? (
        <Button
          variant="outline"
          label={`Keep as already ${verdict.status}`}
          onPress={() => decideAndClose(null)}
        />
      ) : (
        <Button
          variant="outline"
          label="Leave out"
          onPress={() => decideAndClose({ assignment: null, isTicked: false })}
        />
      )}
    </Dialog>
  );
}
