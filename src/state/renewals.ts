import { extendTenancy, setTenancyRolling } from '../store/commands/renewals';
import { listRenewals } from '../store/queries/renewals';
import { createCommandHook } from './runtime/command-hook';
import { createQueryHook } from './runtime/query-hook';

export const useRenewals = createQueryHook(listRenewals);
export const useExtendTenancy = createCommandHook(extendTenancy);
export const useSetTenancyRolling = createCommandHook(setTenancyRolling);
