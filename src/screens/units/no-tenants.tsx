import type { ReactNode } from 'react';

import type { Unit } from '../../ledger/records';
import type { Action } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { UsersIcon } from '../../ui/icons';
import { useAppNavigation } from '../routes';

export function NoTenants({ unit }: { unit: Unit }): ReactNode {
  const addTenantAction = useAddTenantAction(unit);
  return (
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
