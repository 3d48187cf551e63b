import { createTenancy, updateTenancy } from '../store/commands/tenancies';
import { findLease, listUnitTenancies } from '../store/queries/tenancies';
import { createCommandHook } from './command-hook';
import { createQueryHook } from './query-hook';

export const useLease = createQueryHook((context, tenancyId: string | undefined) =>
  tenancyId === undefined ? undefined : findLease(context, tenancyId),
);
export const useUnitTenancies = createQueryHook(listUnitTenancies);

export const useCreateTenancy = createCommandHook(createTenancy);
export const useUpdateTenancy = createCommandHook(updateTenancy);
