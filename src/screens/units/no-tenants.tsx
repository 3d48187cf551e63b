import type { ReactNode } from 'react';

import type { Unit } from '../../ledger/records';
import type { Action } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { UsersIcon } from '../../ui/icons';
import { Stack } from '../../ui/layout';
import { TaxYearNotice } from '../common/tax-year-notice';
import { useAppNavigation } from '../routes';

export function NoTenants({ unit }: { unit: Unit }): ReactNode {
  const addTenantAction = useAddTenantAction(unit);
  return (
    <Stack>
      <EmptyState
        icon={UsersIcon}
        title="No tenant yet"
        message={
          addTenantAction
            ? 'Add one, and a year of rent charges is set up for you.'
            : 'Bring this unit back from the archive to add one.'
        }
        action={addTenantAction}
      />
      <TaxYearNotice />
    </Stack>
  );
}

/** Undefined for an archived unit. */
export function useAddTenantAction(unit: Unit): Action | undefined {
  const navigation = useAppNavigation();
  if (unit.archived) return undefined;
  return {
    label: 'Add tenant',
    onPress: () => navigation.navigate('TenantForm', { unitId: unit.id }),
  };
}
