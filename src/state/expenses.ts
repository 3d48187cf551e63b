import { createBill, deleteBill, saveBill } from '../store/commands/expenses';
import {
  createRepeatingBill,
  stopRepeatingBill,
  updateRepeatingBill,
} from '../store/commands/repeating-expenses';
import {
  findBill,
  findRepeatingSeries,
  listUnitExpenses,
  listUnitRepeats,
} from '../store/queries/expenses';
import { createCommandHook } from './runtime/command-hook';
import { createLookupHook, createQueryHook } from './runtime/query-hook';

export const useBill = createLookupHook(findBill);
export const useUnitExpenses = createQueryHook(listUnitExpenses);
export const useUnitRepeats = createQueryHook(listUnitRepeats);
export const useRepeatingSeries = createQueryHook(findRepeatingSeries);

export const useCreateBill = createCommandHook(createBill);
export const useSaveBill = createCommandHook(saveBill);
export const useDeleteBill = createCommandHook(deleteBill);
export const useCreateRepeatingBill = createCommandHook(createRepeatingBill);
export const useUpdateRepeatingBill = createCommandHook(updateRepeatingBill);
export const useStopRepeatingBill = createCommandHook(stopRepeatingBill);
