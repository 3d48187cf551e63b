import type { Receipt } from '../../ledger/payments/receipt';
import type { Charge } from '../../ledger/records';
import { useShareReceipt } from '../../state/documents';
import { useDeleteReceipt, useSetPaymentBounced } from '../../state/payments';
import { useToast } from '../../state/toast';
import {
  CircleAlertIcon,
  PencilIcon,
  ShareIcon,
  TrashIcon,
  UndoIcon,
  UsersIcon,
} from '../../ui/icons';
import type { SheetAction } from '../../ui/overlays/action-sheet';
import { useAppNavigation } from '../routes';

/** What can be done with a receipt on `charge`. Each action applies to all of the receipt's parts. */
export function useListReceiptActions(charge: Charge): (receipt: Receipt) => SheetAction[] {
  const navigation = useAppNavigation();
  const { showFailure, showUndoable } = useToast();
  const deleteReceipt = useDeleteReceipt();
  const setPaymentBounced = useSetPaymentBounced();
  const shareReceipt = useShareReceipt();

  return ({ receiptId, kind, bounced }) => {
    const shareAction: SheetAction = {
      label: 'Share receipt',
      icon: ShareIcon,
      onPress: () => void shareReceipt.run(receiptId).then(showFailure),
    };
    const editAction: SheetAction = {
      label: 'Edit payment',
      icon: PencilIcon,
      onPress: () => navigation.navigate('PaymentEntry', { chargeId: charge.id, receiptId }),
    };
    const bouncedAction: SheetAction = {
      label: 'Mark as bounced',
      icon: CircleAlertIcon,
      onPress: () => showUndoable(setPaymentBounced(receiptId, true), 'Payment marked as bounced'),
    };
    const notBouncedAction: SheetAction = {
      label: 'Mark as not bounced',
      icon: UndoIcon,
      onPress: () => showUndoable(setPaymentBounced(receiptId, false), 'The payment counts again'),
    };
    const depositAction: SheetAction = {
      label: 'Change it in the deposit',
      icon: UsersIcon,
      onPress: () => navigation.navigate('TenancyDetail', { tenancyId: charge.tenancyId }),
    };
    const deleteAction: SheetAction = {
      label: `Delete ${kind}`,
      icon: TrashIcon,
      isDestructive: true,
      onPress: () =>
        showUndoable(
          deleteReceipt(receiptId),
          kind === 'refund' ? 'Refund deleted' : 'Payment deleted',
        ),
    };

    if (kind === 'deposit') return [shareAction, depositAction];
    if (kind === 'refund') return [shareAction, deleteAction];
    return bounced
      ? [notBouncedAction, deleteAction]
      : [shareAction, editAction, bouncedAction, deleteAction];
  };
}
