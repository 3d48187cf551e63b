import type { ReactNode } from 'react';

import { formatCount } from '../../ledger/labels';
import type { Tenancy } from '../../ledger/records';
import { SAFETY_COPY_NOTE } from '../../ledger/storage/safety-copies';
import { useDeleteUnit } from '../../state/deletion';
import { useToast } from '../../state/toast';
import { useArchiveUnit, useUnarchiveUnit, useUnitRecordCounts } from '../../state/units';
import type { UnitDetail } from '../../store/queries/unit-detail';
import type { UnitRecordCounts } from '../../store/queries/units';
import { ArchiveIcon, CalendarIcon, PencilIcon, PlusIcon, TrashIcon } from '../../ui/icons';
import type { SheetAction } from '../../ui/overlays/action-sheet';
import { useAskQuestion } from '../../ui/overlays/question';
import { RecordHeaderButtons } from '../common/record-header-buttons';
import { useAppNavigation } from '../routes';

const DELETE_CHOICE = { value: 'delete', label: 'Delete unit', variant: 'destructive' } as const;
const ARCHIVE_CHOICE = { value: 'archive', label: 'Archive instead', variant: 'outline' } as const;

/** The header buttons of Unit Detail. */
export function UnitActions({ detail }: { detail: UnitDetail }): ReactNode {
  const { unit, tenancies, occupants } = detail;
  const tenancyActions = useTenancyShortcuts(occupants);
  const navigation = useAppNavigation();
  const recordCounts = useUnitRecordCounts(unit.id);
  const archiveUnit = useArchiveUnit();
  const unarchiveUnit = useUnarchiveUnit();
  const deleteTask = useDeleteUnit();
  const askQuestion = useAskQuestion();
  const { showFailure, showSuccess, showUndoable } = useToast();

  function startArchiving(): void {
    if (tenancies.some(({ leaseEnd }) => leaseEnd === null)) {
      navigation.navigate('ArchiveUnitForm', { unitId: unit.id });
    } else {
      showUndoable(archiveUnit(unit.id, {}), 'Unit archived');
    }
  }

  async function confirmDeletion(): Promise<void> {
    const choice = await askQuestion({
      title: `Delete ${unit.name}?`,
      message: recordCounts && describeDeletion(recordCounts),
      choices: unit.archived ? [DELETE_CHOICE] : [ARCHIVE_CHOICE, DELETE_CHOICE],
    });
    if (choice === 'archive') startArchiving();
    if (choice === 'delete') await deleteAndLeave();
  }

  async function deleteAndLeave(): Promise<void> {
    const outcome = await deleteTask.run(unit.id);
    showFailure(outcome);
    if (!outcome?.ok) return;
    navigation.popToTop();
    showSuccess('Unit deleted');
  }

  const archiveAction = unit.archived
    ? {
        label: 'Bring back from archive',
        onPress: () => showUndoable(unarchiveUnit(unit.id), 'Unit brought back'),
      }
    : { label: 'Archive', onPress: startArchiving };

  return (
    <RecordHeaderButtons
      editAction={{
        label: 'Edit unit',
        onPress: () => navigation.navigate('UnitForm', { unitId: unit.id }),
      }}
      menuTitle={unit.name}
      menuActions={[
        ...tenancyActions,
        { ...archiveAction, icon: ArchiveIcon },
        {
          label: 'Delete',
          icon: TrashIcon,
          isDestructive: true,
          onPress: () => void confirmDeletion(),
        },
      ]}
    />
  );
}

/** Empty unless the unit has exactly one occupant for the actions to apply to. */
function useTenancyShortcuts([tenancy, ...otherTenancies]: readonly Tenancy[]): SheetAction[] {
  const navigation = useAppNavigation();
  if (tenancy === undefined || otherTenancies.length > 0) return [];

  const params = { tenancyId: tenancy.id };
  return [
    {
      label: 'Change rent',
      icon: PencilIcon,
      onPress: () => navigation.navigate('RentChangeForm', params),
    },
    {
      label: 'Add one-off charge',
      icon: PlusIcon,
      onPress: () => navigation.navigate('OneOffChargeForm', params),
    },
    {
      label: tenancy.leaseEnd === null ? 'End tenancy' : 'Change end date',
      icon: CalendarIcon,
      onPress: () => navigation.navigate('LeaseEndForm', params),
    },
  ];
}

function describeDeletion({
  tenancyCount,
  chargeCount,
  paymentCount,
  expenseCount,
}: UnitRecordCounts): string {
  return (
    `This also deletes ${formatCount(tenancyCount, 'tenant')}, ${formatCount(chargeCount, 'charge')}, ` +
    `${formatCount(paymentCount, 'payment')} and ${formatCount(expenseCount, 'expense')}. ` +
    `An archived unit keeps its records for your tax packets.\n\n${SAFETY_COPY_NOTE}`
  );
}
