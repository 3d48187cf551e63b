import type { IsoDate } from '../ledger/dates/dates';
import type { Settings } from '../ledger/records';
import { updateSettings } from '../store/commands/settings';
import { createCommandHook } from './runtime/command-hook';
import { useFocusedState } from './runtime/focused-state';

export const useUpdateSettings = createCommandHook(updateSettings);

export function useSettings(): Settings {
  return useFocusedState('revision').settings;
}

export function useToday(): IsoDate {
  return useFocusedState('revision').today;
}
