import type { TenantInput } from '../../ledger/forms/tenant-form';
import type { Tenancy, Unit } from '../../ledger/records';
import type { Lease } from '../../ledger/tenancies/lease';
import { describeLeaseDates, doLeasesOverlap } from '../../ledger/tenancies/occupancy';
import { previewNewSchedule, previewScheduleEdit } from '../../ledger/tenancies/schedule-preview';
import { useSettings, useToday } from '../../state/settings';
import { useCreateTenancy, useUnitTenancies, useUpdateTenancy } from '../../state/tenancies';
import type { SubmitOutcome } from '../../ui/forms/form-screen';
import { useConfirm } from '../../ui/overlays/question';
import { useFinishForm } from '../common/use-finish-form';
import { useConfirmLongSchedule } from './use-confirm-long-schedule';

/** Creates a tenancy or, given `lease`, updates it, after the warnings that apply. */
export function useSaveTenant(
  unit: Unit,
  lease: Lease | undefined,
): (input: TenantInput) => Promise<SubmitOutcome> {
  const statusContext = { today: useToday(), settings: useSettings() };
  const confirmOverlap = useConfirmOverlap(unit.id, lease?.tenancy);
  const confirmLongSchedule = useConfirmLongSchedule();
  const createTenancy = useCreateTenancy();
  const updateTenancy = useUpdateTenancy();
  const finishForm = useFinishForm();

  return async ({ schedule, ...contact }) => {
    const { added } = lease
      ? previewScheduleEdit(lease, schedule, statusContext)
      : previewNewSchedule(schedule, unit, statusContext);
    if (!(await confirmLongSchedule(added))) return null;
    if (!(await confirmOverlap(schedule))) return null;

    if (lease === undefined) {
      return finishForm(createTenancy(unit.id, { ...contact, ...schedule }), 'Tenant added');
    }
    const { firstChargeMinor, history, ...terms } = schedule;
    return finishForm(
      updateTenancy(lease.tenancy.id, { ...contact, ...terms }, history),
      'Tenancy saved',
    );
  };
}

function useConfirmOverlap(
  unitId: string,
  edited: Tenancy | undefined,
): (terms: Pick<Tenancy, 'leaseStart'>) => Promise<boolean> {
  const confirm = useConfirm();
  const otherTenancies = useUnitTenancies(unitId).filter(({ id }) => id !== edited?.id);

  return async ({ leaseStart }) => {
    const dates = { leaseStart, leaseEnd: edited?.leaseEnd ?? null };
    const overlapping = otherTenancies.filter((other) => doLeasesOverlap(dates, other));
    if (overlapping.length === 0 || leaseStart === edited?.leaseStart) return true;

    const lines = overlapping.map((other) => `${other.tenantName}: ${describeLeaseDates(other)}`);
    return confirm({
      title: 'This overlaps another tenancy',
      message: `${lines.join('\n')}\n\nEach tenancy is charged its own rent. If a tenant is leaving, end their tenancy too.`,
      confirmLabel: 'Save anyway',
      cancelLabel: 'Keep editing',
    });
  };
}
