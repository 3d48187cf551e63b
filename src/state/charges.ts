import {
  createOneOffCharge,
  deleteCharge,
  setAmountDue,
  setChargeWaived,
  updateOneOffCharge,
} from '../store/commands/charges';
import { findChargeDetail } from '../store/queries/charge-detail';
import { createCommandHook } from './runtime/command-hook';
import { createQueryHook } from './runtime/query-hook';

export const useChargeDetail = createQueryHook(findChargeDetail);

export const useSetAmountDue = createCommandHook(setAmountDue);
export const useSetChargeWaived = createCommandHook(setChargeWaived);
export const useCreateOneOffCharge = createCommandHook(createOneOffCharge);
export const useUpdateOneOffCharge = createCommandHook(updateOneOffCharge);
export const useDeleteCharge = createCommandHook(deleteCharge);
