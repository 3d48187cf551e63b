import { markChargePaid } from '../store/commands/payments';
import { createCommandHook } from './command-hook';
import { useRuntime } from './runtime';

export const useMarkChargePaid = createCommandHook(markChargePaid);

export function usePlayHaptic(): () => void {
  return useRuntime().services.playHaptic;
}
