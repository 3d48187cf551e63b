import type { IsoDate } from '../ledger/dates';
import type { Settings } from '../ledger/records';
import { updateSettings } from '../store/commands/settings';
import { createCommandHook } from './command-hook';
import { useFocusedState } from './use-focused-state';

export const useUpdateSettings = createCommandHook(updateSettings);

export function useSettings(): Settings {
  return useFocusedState('revision').settings;
}

export function useToday(): IsoDate {
  return useFocusedState('revision').today;
}
