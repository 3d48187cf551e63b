import { extendTenancy, setTenancyRolling } from '../store/commands/renewals';
import { listRenewals } from '../store/queries/renewals';
import { createCommandHook } from './command-hook';
import { createQueryHook } from './query-hook';

export const useRenewals = createQueryHook(listRenewals);
export const useExtendTenancy = createCommandHook(extendTenancy);
export const useSetTenancyRolling = createCommandHook(setTenancyRolling);
