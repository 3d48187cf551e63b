import { useRuntime } from './runtime/runtime';

export function usePlayHaptic(): () => void {
  return useRuntime().services.playHaptic;
}
