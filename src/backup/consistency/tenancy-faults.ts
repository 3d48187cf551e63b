import { MAX_ACTIVE_UNITS } from '../../ledger/limits';
import type { RecordLists } from '../../ledger/storage/snapshot';
import { isScheduledRent } from '../../ledger/tenancies/lease';
import { type Fault, findDuplicates, indexField } from './fault';

export function* findTenancyFaults(lists: RecordLists): Generator<Fault> {
  const activeUnits = lists.units.filter((unit) => !unit.archived);
  for (const unit of activeUnits.slice(MAX_ACTIVE_UNITS)) {
    yield ['units', unit, `it is over the limit of ${MAX_ACTIVE_UNITS} units that aren't archived`];
  }

  for (const tenancy of lists.tenancies) {
    const { leaseStart, leaseEnd, status } = tenancy;
    if (leaseEnd === null) {
      if (status === 'ended') yield ['tenancies', tenancy, 'it has ended, but has no end date'];
    } else if (leaseEnd < leaseStart) {
      yield ['tenancies', tenancy, 'it ends before it starts'];
    } else if (status === 'active') {
      yield ['tenancies', tenancy, "it has an end date, but isn't marked as ended"];
    }
  }
  yield* findChargeFaults(lists);
}

function* findChargeFaults({ tenancies, charges }: RecordLists): Generator<Fault> {
  const unitIdsByTenancy = indexField(tenancies, 'unitId');
  for (const charge of charges) {
    if (charge.unitId !== unitIdsByTenancy.get(charge.tenancyId)) {
      yield ['charges', charge, "its unit isn't the unit of its tenancy"];
    }
    if (charge.kind === 'one_off' && charge.label === null) {
      yield ['charges', charge, 'it is a one-off charge without a label'];
    }
    if (charge.kind !== 'one_off' && charge.label !== null) {
      yield ['charges', charge, "it has a label, but isn't a one-off charge"];
    }
  }

  const rentCharges = charges.filter(isScheduledRent);
  const duplicates = findDuplicates(
    rentCharges,
    (charge) => `${charge.tenancyId} ${charge.periodStart}`,
  );
  for (const [charge] of duplicates) {
    yield ['charges', charge, 'rent for its period is charged twice'];
  }
}
