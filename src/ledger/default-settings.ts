import type { Settings } from './records';
import { getRegionCurrency, type Region } from './region';
import { CALENDAR_YEAR_START } from './tax-year';

export function getDefaultSettings(region: Region): Settings {
  return {
    ...CALENDAR_YEAR_START,
    defaultCurrency: getRegionCurrency(region),
    graceDays: 0,
    lastBackupAt: null,
  };
}
