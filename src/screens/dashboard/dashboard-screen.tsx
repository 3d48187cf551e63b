import { dequal } from 'dequal/lite';
import { type ReactNode, useCallback, useMemo, useState } from 'react';

import { formatCount } from '../../ledger/labels';
import { MAX_ACTIVE_UNITS, UNIT_LIMIT_MESSAGE } from '../../ledger/limits';
import { useDashboard } from '../../state/dashboard';
import { useSelectedTaxYear } from '../../state/tax-year';
import { useToast } from '../../state/toast';
import type { Dashboard, DashboardRow } from '../../store/queries/dashboard';
import type { Action } from '../../ui/button';
import { Disclosure } from '../../ui/disclosure';
import { EmptyState } from '../../ui/empty-state';
import { HouseIcon } from '../../ui/icons';
import { ListScreen } from '../../ui/list-screen';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { BackupNotice } from '../backup/backup-notice';
import { AdBanner } from '../common/ad-banner';
import { RenewalNotices } from '../common/renewal-notices';
import { TaxYearPicker } from '../common/tax-year-picker';
import { useAppNavigation } from '../routes';
import { ArrearsSummary } from './arrears-summary';
import { DashboardButtons } from './dashboard-buttons';
import { UnitRow } from './unit-row';

const HEADER_HEIGHT = 190;
const UNIT_ROW_HEIGHT = 140;
const ARCHIVE_TOGGLE = 'archive-toggle';

type ListItem = DashboardRow | typeof ARCHIVE_TOGGLE;

export function DashboardScreen(): ReactNode {
  const navigation = useAppNavigation();
  const dashboard = useDashboard(useSelectedTaxYear().startYear);
  const { showError } = useToast();

  function openUnitForm(): void {
    const activeCount = dashboard.rows.filter(({ unit }) => !unit.archived).length;
    if (activeCount < MAX_ACTIVE_UNITS) navigation.navigate('UnitForm', {});
    else showError(UNIT_LIMIT_MESSAGE);
  }

  const addUnitAction = { label: 'Add unit', onPress: openUnitForm };
  const hasUnits = dashboard.rows.length > 0;
  return (
    <>
      <DashboardButtons hasUnits={hasUnits} />
      {hasUnits ? (
        <UnitList dashboard={dashboard} addUnitAction={addUnitAction} />
      ) : (
        <EmptyDashboard addUnitAction={addUnitAction} />
      )}
    </>
  );
}

function EmptyDashboard({ addUnitAction }: { addUnitAction: Action }): ReactNode {
  return (
    <Screen banner={<AdBanner />}>
      <EmptyState
        icon={HouseIcon}
        title="No units yet"
        message="Add a flat, house or room that you rent out. Everything stays on this phone."
        action={addUnitAction}
      />
      <Text variant="caption" tone="muted" align="center">
        Rent Ledger keeps records only.
      </Text>
    </Screen>
  );
}

function UnitList({
  dashboard,
  addUnitAction,
}: {
  dashboard: Dashboard;
  addUnitAction: Action;
}): ReactNode {
  const { rows } = dashboard;
  const [showsArchived, setShowsArchived] = useState(false);
  const items = useMemo(() => listItems(rows, showsArchived), [rows, showsArchived]);
  const archivedCount = rows.filter(({ unit }) => unit.archived).length;
  const renderItem = useCallback(
    (item: ListItem) =>
      item === ARCHIVE_TOGGLE ? (
        <Disclosure
          label={formatCount(archivedCount, 'archived unit')}
          isExpanded={showsArchived}
          onChange={setShowsArchived}
        />
      ) : (
        <UnitRow row={item} />
      ),
    [archivedCount, showsArchived],
  );

  return (
    <ListScreen
      items={items}
      getKey={(item) => (item === ARCHIVE_TOGGLE ? item : item.unit.id)}
      renderItem={renderItem}
      // A payment renders only the row that it changed.
      areItemsEqual={dequal}
      estimatedItemSize={UNIT_ROW_HEIGHT}
      estimatedHeaderSize={HEADER_HEIGHT}
      header={
        <>
          <ArrearsSummary {...dashboard} />
          <RenewalNotices />
          <BackupNotice />
          <Section title="Units" trailing={<TaxYearPicker />} />
        </>
      }
      floatingAction={addUnitAction}
      banner={<AdBanner />}
    />
  );
}

function listItems(rows: readonly DashboardRow[], showsArchived: boolean): ListItem[] {
  const activeRows = rows.filter(({ unit }) => !unit.archived);
  const archivedRows = rows.filter(({ unit }) => unit.archived);
  if (archivedRows.length === 0) return activeRows;
  return [...activeRows, ARCHIVE_TOGGLE, ...(showsArchived ? archivedRows : [])];
}
