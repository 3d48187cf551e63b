import { type ReactNode, useMemo, useState } from 'react';

import { formatCount } from '../../ledger/labels';
import type { FoldedLedger } from '../../ledger/ledger-order';
import type { LedgerRow } from '../../store/queries/unit-detail';
import { Disclosure } from '../../ui/disclosure';
import { ListScreen } from '../../ui/list-screen';
import { AdBanner } from '../common/ad-banner';
import { ChargeRow } from '../common/charge-row';
import { NoTenants } from './no-tenants';
import type { UnitTabProps } from './unit-tab';

const LATER_TOGGLE = 'later-toggle';

type ListItem = LedgerRow | typeof LATER_TOGGLE;

export function LedgerTab({ detail, header }: UnitTabProps): ReactNode {
  const { unit, ledger, occupancy } = detail;
  const [showsLater, setShowsLater] = useState(false);
  const items = useMemo(() => listItems(ledger, showsLater), [ledger, showsLater]);
  const hasSeveralTenancies = detail.tenancies.length > 1;

  return (
    <ListScreen
      items={items}
      getKey={(item) => (item === LATER_TOGGLE ? item : item.id)}
      renderItem={(item) =>
        item === LATER_TOGGLE ? (
          <Disclosure
            label={formatCount(ledger.later.length, 'later charge')}
            isExpanded={showsLater}
            onChange={setShowsLater}
          />
        ) : (
          <ChargeRow
            charge={item}
            name={item.name}
            currency={unit.currency}
            // The header already names the current tenant.
            tenantName={
              hasSeveralTenancies && item.tenantName !== occupancy ? item.tenantName : undefined
            }
          />
        )
      }
      header={header}
      empty={<NoTenants unit={unit} />}
      banner={<AdBanner />}
    />
  );
}

function listItems({ later, visible }: FoldedLedger<LedgerRow>, showsLater: boolean): ListItem[] {
  if (later.length === 0) return visible;
  return [LATER_TOGGLE, ...(showsLater ? later : []), ...visible];
}
