import { moveCredit } from '../store/commands/move-credit';
import {
  deleteReceipt,
  markChargePaid,
  recordPayment,
  setPaymentBounced,
  updatePayment,
} from '../store/commands/payments';
import { recordRefund } from '../store/commands/refunds';
import { createCommandHook } from './runtime/command-hook';

export const useRecordPayment = createCommandHook(recordPayment);
export const useMarkChargePaid = createCommandHook(markChargePaid);
export const useUpdatePayment = createCommandHook(updatePayment);
export const useDeleteReceipt = createCommandHook(deleteReceipt);
export const useSetPaymentBounced = createCommandHook(setPaymentBounced);
export const useRecordRefund = createCommandHook(recordRefund);
export const useMoveCredit = createCommandHook(moveCredit);
