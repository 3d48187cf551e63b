import { type ReactNode, useState } from 'react';

import { useSelectedTaxYear } from '../../state/tax-year';
import { useUnitDetail } from '../../state/units';
import type { UnitDetail } from '../../store/queries/unit-detail';
import { ListScreen } from '../../ui/list-screen';
import { listOptions } from '../../ui/options';
import { Tabs } from '../../ui/tabs';
import { AdBanner } from '../common/ad-banner';
import { RenewalNotices } from '../common/renewal-notices';
import { useExpensesTab } from '../expenses/expenses-tab';
import type { ScreenProps } from '../routes';
import { useLedgerTab } from './ledger-tab';
import { useTenantsTab } from './tenants-tab';
import { UnitActions } from './unit-actions';
import { UnitSummary } from './unit-summary';

const HEADER_HEIGHT = 270;
const TAB_LABELS = { ledger: 'Ledger', expenses: 'Expenses', tenants: 'Tenants' };

export function UnitDetailScreen({ route }: ScreenProps<'UnitDetail'>): ReactNode {
  const detail = useUnitDetail(route.params.unitId, useSelectedTaxYear().startYear);
  // The unit was deleted, and this screen is closing.
  if (detail === undefined) return null;

  return (
    <>
      <UnitActions detail={detail} />
      <UnitTabs detail={detail} />
    </>
  );
}

/** The tabs share one list, so that switching keeps the scroll offset and a screen reader's focus. */
function UnitTabs({ detail }: { detail: UnitDetail }): ReactNode {
  const [tabName, setTabName] = useState<keyof typeof TAB_LABELS>('ledger');
  const tabs = {
    ledger: useLedgerTab(detail),
    expenses: useExpensesTab(detail),
    tenants: useTenantsTab(detail),
  };
  const { rows, summary, empty, addAction } = tabs[tabName];

  return (
    <ListScreen
      items={rows}
      getKey={(row) => String(row.key)}
      renderItem={(row) => row}
      estimatedHeaderSize={HEADER_HEIGHT}
      header={
        <>
          <UnitSummary detail={detail} />
          <RenewalNotices unitId={detail.unit.id} />
          <Tabs options={listOptions(TAB_LABELS)} value={tabName} onChange={setTabName} />
          {summary}
        </>
      }
      empty={empty}
      floatingAction={rows.length > 0 ? addAction : undefined}
      banner={<AdBanner />}
    />
  );
}
