import {
  deleteDeposit,
  reopenDeposit,
  saveDeposit,
  settleDeposit,
} from '../store/commands/deposits';
import { setLeaseEnd } from '../store/commands/lease-end';
import { changeRent } from '../store/commands/rent-change';
import { createTenancy, updateTenancy } from '../store/commands/tenancies';
import { findDeposit, findLease, listUnitTenancies } from '../store/queries/tenancies';
import { createCommandHook } from './runtime/command-hook';
import { createLookupHook, createQueryHook } from './runtime/query-hook';

export const useLease = createLookupHook(findLease);
export const useUnitTenancies = createQueryHook(listUnitTenancies);
export const useDeposit = createQueryHook(findDeposit);

export const useCreateTenancy = createCommandHook(createTenancy);
export const useUpdateTenancy = createCommandHook(updateTenancy);
export const useSetLeaseEnd = createCommandHook(setLeaseEnd);
export const useChangeRent = createCommandHook(changeRent);

export const useSaveDeposit = createCommandHook(saveDeposit);
export const useDeleteDeposit = createCommandHook(deleteDeposit);
export const useSettleDeposit = createCommandHook(settleDeposit);
export const useReopenDeposit = createCommandHook(reopenDeposit);
