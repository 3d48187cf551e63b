import { useRuntime } from './runtime';

export function usePlayHaptic(): () => void {
  return useRuntime().services.playHaptic;
}
