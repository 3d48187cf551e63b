import { type ReactNode, useState } from 'react';

import { useSelectedTaxYear } from '../../state/tax-year';
import { useUnitDetail } from '../../state/units';
import { listOptions } from '../../ui/options';
import { Tabs } from '../../ui/tabs';
import { RenewalNotices } from '../common/renewal-notices';
import { ExpensesTab } from '../expenses/expenses-tab';
import type { ScreenProps } from '../routes';
import { LedgerTab } from './ledger-tab';
import { TenantsTab } from './tenants-tab';
import { UnitActions } from './unit-actions';
import { UnitSummary } from './unit-summary';

const TAB_LABELS = { ledger: 'Ledger', expenses: 'Expenses', tenants: 'Tenants' };

export function UnitDetailScreen({ route }: ScreenProps<'UnitDetail'>): ReactNode {
  const { unitId } = route.params;
  const detail = useUnitDetail(unitId, useSelectedTaxYear().startYear);
  const [tab, setTab] = useState<keyof typeof TAB_LABELS>('ledger');
  // The unit was deleted, and this screen is closing.
  if (detail === undefined) return null;

  const header = (
    <>
      <UnitSummary detail={detail} />
      <RenewalNotices unitId={unitId} />
      <Tabs options={listOptions(TAB_LABELS)} value={tab} onChange={setTab} />
    </>
  );

  return (
    <>
      <UnitActions unit={detail.unit} tenancies={detail.tenancies} />
      {tab === 'ledger' && <LedgerTab detail={detail} header={header} />}
      {tab === 'expenses' && <ExpensesTab detail={detail} header={header} />}
      {tab === 'tenants' && <TenantsTab detail={detail} header={header} />}
    </>
  );
}
