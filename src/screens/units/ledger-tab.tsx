import { type ReactElement, useState } from 'react';

import { formatCount } from '../../ledger/labels';
import type { LedgerRow, UnitDetail } from '../../store/queries/unit-detail';
import { Disclosure } from '../../ui/disclosure';
import { ChargeRow } from '../common/charge-row';
import { NoTenants, useAddTenantAction } from './no-tenants';
import type { UnitTab } from './unit-tab';

export function useLedgerTab(detail: UnitDetail): UnitTab {
  const { unit, ledger, occupancy, occupants, tenancies } = detail;
  const [showsLater, setShowsLater] = useState(false);
  const addTenantAction = useAddTenantAction(unit);

  function renderCharge(charge: LedgerRow): ReactElement {
    // The header already names the current tenant.
    const showsTenant = tenancies.length > 1 && charge.tenantName !== occupancy;
    return (
      <ChargeRow
        key={charge.id}
        charge={charge}
        name={charge.name}
        currency={unit.currency}
        tenantName={showsTenant ? charge.tenantName : undefined}
      />
    );
  }

  const laterToggle = (
    <Disclosure
      key="later-toggle"
      label={formatCount(ledger.later.length, 'later charge')}
      isExpanded={showsLater}
      onChange={setShowsLater}
    />
  );
  const chargeRows = [...(showsLater ? ledger.later : []), ...ledger.visible].map(renderCharge);

  return {
    rows: ledger.later.length > 0 ? [laterToggle, ...chargeRows] : chargeRows,
    empty: <NoTenants unit={unit} />,
    addAction: occupants.length === 0 ? addTenantAction : undefined,
  };
}
