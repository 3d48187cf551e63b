import type { ReactNode } from 'react';

import { formatCount } from '../../ledger/labels';
import { groupIntoReceipts } from '../../ledger/payments/receipt';
import { SAFETY_COPY_NOTE } from '../../ledger/storage/safety-copies';
import type { Lease } from '../../ledger/tenancies/lease';
import { useDeleteTenancy } from '../../state/deletion';
import { useExtendTenancy } from '../../state/renewals';
import { useDeposit } from '../../state/tenancies';
import { useToast } from '../../state/toast';
import { PlusIcon, RepeatIcon, TrashIcon } from '../../ui/icons';
import type { SheetAction } from '../../ui/overlays/action-sheet';
import { useAskQuestion } from '../../ui/overlays/question';
import { RecordHeaderButtons } from '../common/record-header-buttons';
import { useAppNavigation } from '../routes';

const END_CHOICE = { value: 'end', label: 'End tenancy instead', variant: 'outline' } as const;
const DELETE_CHOICE = { value: 'delete', label: 'Delete tenancy', variant: 'destructive' } as const;

/** The header buttons of the tenancy screen. */
export function TenancyActions({ lease }: { lease: Lease }): ReactNode {
  const { id: tenancyId, unitId, tenantName, leaseEnd } = lease.tenancy;
  const navigation = useAppNavigation();
  const extendTenancy = useExtendTenancy();
  const confirmDeletion = useConfirmDeletion(lease);
  const { showUndoable } = useToast();

  const chargeAction: SheetAction = {
    label: 'Add one-off charge',
    icon: PlusIcon,
    onPress: () => navigation.navigate('OneOffChargeForm', { tenancyId }),
  };
  const extendAction: SheetAction = {
    label: 'Extend 12 months',
    icon: RepeatIcon,
    onPress: () => showUndoable(extendTenancy(tenancyId), 'Added 12 months'),
  };
  const deleteAction: SheetAction = {
    label: 'Delete',
    icon: TrashIcon,
    isDestructive: true,
    onPress: () => void confirmDeletion(),
  };

  return (
    <RecordHeaderButtons
      editAction={{
        label: 'Edit tenancy',
        onPress: () => navigation.navigate('TenantForm', { unitId, tenancyId }),
      }}
      menuTitle={tenantName}
      menuActions={
        leaseEnd === null
          ? [chargeAction, extendAction, deleteAction]
          : [chargeAction, deleteAction]
      }
    />
  );
}

function useConfirmDeletion(lease: Lease): () => Promise<void> {
  const { id: tenancyId, tenantName, leaseEnd } = lease.tenancy;
  const navigation = useAppNavigation();
  const hasDeposit = useDeposit(tenancyId) !== undefined;
  const deleteTask = useDeleteTenancy();
  const askQuestion = useAskQuestion();
  const { showFailure, showSuccess } = useToast();

  async function deleteAndLeave(): Promise<void> {
    const outcome = await deleteTask.run(tenancyId);
    showFailure(outcome);
    if (!outcome?.ok) return;
    navigation.goBack();
    showSuccess('Tenancy deleted');
  }

  return async () => {
    const choice = await askQuestion({
      title: `Delete the tenancy of ${tenantName}?`,
      message: describeDeletion(lease, hasDeposit),
      choices: leaseEnd === null ? [END_CHOICE, DELETE_CHOICE] : [DELETE_CHOICE],
    });
    if (choice === 'end') navigation.navigate('LeaseEndForm', { tenancyId });
    if (choice === 'delete') await deleteAndLeave();
  };
}

function describeDeletion({ charges, payments }: Lease, hasDeposit: boolean): string {
  const chargeCount = formatCount(charges.length, 'charge');
  const paymentCount = formatCount(groupIntoReceipts(payments).length, 'payment');
  return (
    `This also deletes ${hasDeposit ? 'the deposit, ' : ''}${chargeCount} and ${paymentCount}. ` +
    `A tenancy that has ended keeps its records for your tax packets.\n\n${SAFETY_COPY_NOTE}`
  );
}
