import { type ReactNode, useState } from 'react';

import { formatDate } from '../../ledger/dates/date-format';
import { PAYMENT_METHOD_LABELS } from '../../ledger/labels';
import { negateAmount } from '../../ledger/money/money';
import type { Receipt } from '../../ledger/payments/receipt';
import type { Lease } from '../../ledger/tenancies/lease';
import type { ChargeDetail } from '../../store/queries/charge-detail';
import { CardList } from '../../ui/card';
import { EllipsisIcon } from '../../ui/icons';
import { Inline, Stack } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { ActionSheet } from '../../ui/overlays/action-sheet';
import { Chip } from '../../ui/status-chip';
import { Text } from '../../ui/text';
import { useFormatMoney } from '../../ui/ui-provider';
import { getAllocationName } from './payment-text';
import { useListReceiptActions } from './use-list-receipt-actions';

/** The payment history of a charge. Each row opens the actions for its receipt. */
export function ReceiptList({ charge, lease, receipts }: ChargeDetail): ReactNode {
  const formatMoney = useFormatMoney();
  const listReceiptActions = useListReceiptActions(charge);
  // The receipt outlives `isOpen`, so that the sheet keeps its content while it fades out.
  const [sheet, setSheet] = useState<{ receipt: Receipt; isOpen: boolean }>();
  const { currency } = lease.unit;

  return (
    <>
      <CardList>
        {receipts.map((receipt) => (
          <ListRow
            key={receipt.receiptId}
            title={formatDate(receipt.paidOn)}
            subtitle={describeReceipt(receipt)}
            value={formatMoney(
              receipt.kind === 'refund' ? negateAmount(receipt.amountMinor) : receipt.amountMinor,
              currency,
            )}
            valueTone={receipt.bounced ? 'muted' : 'text'}
            trailing={receipt.bounced && <Chip label="bounced" tone="danger" />}
            trailingIcon={EllipsisIcon}
            onPress={() => setSheet({ receipt, isOpen: true })}
          >
            {receipt.parts.length > 1 && (
              <ReceiptParts receipt={receipt} chargeId={charge.id} lease={lease} />
            )}
          </ListRow>
        ))}
      </CardList>
      {sheet && (
        <ActionSheet
          title={`${formatMoney(sheet.receipt.amountMinor, currency)} on ${formatDate(sheet.receipt.paidOn)}`}
          visible={sheet.isOpen}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
          actions={listReceiptActions(sheet.receipt)}
        />
      )}
    </>
  );
}

interface ReceiptPartsProps {
  receipt: Receipt;
  /** The part on this charge is emphasized. */
  chargeId: string;
  lease: Lease;
}

function ReceiptParts({ receipt, chargeId, lease }: ReceiptPartsProps): ReactNode {
  const formatMoney = useFormatMoney();
  return (
    <Stack gap="xxs">
      {receipt.parts.map((part) => {
        const textProps =
          part.chargeId === chargeId
            ? ({ variant: 'smallStrong' } as const)
            : ({ variant: 'small', tone: 'muted' } as const);
        return (
          <Inline key={part.id} justify="between" wrap>
            <Text {...textProps}>{getAllocationName(part, lease)}</Text>
            <Text {...textProps}>{formatMoney(part.amountMinor, lease.unit.currency)}</Text>
          </Inline>
        );
      })}
    </Stack>
  );
}

function describeReceipt({ kind, method, note }: Receipt): string {
  const source = kind === 'deposit' ? 'From the deposit' : PAYMENT_METHOD_LABELS[method];
  return [kind === 'refund' && 'Refund', source, note].filter(Boolean).join(' · ');
}
