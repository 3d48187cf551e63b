import type { Settings } from './records';
import { getRegionCurrency, type Region } from './region';

export function getDefaultSettings(region: Region): Settings {
  return {
    taxYearStartMonth: 1,
    taxYearStartDay: 1,
    defaultCurrency: getRegionCurrency(region),
    graceDays: 0,
    lastBackupAt: null,
  };
}
