import { CALENDAR_YEAR_START } from '../dates/tax-year';
import type { Settings } from '../records';
import { getRegionCurrency, type Region } from './region';

export function getDefaultSettings(region: Region): Settings {
  return {
    ...CALENDAR_YEAR_START,
    defaultCurrency: getRegionCurrency(region),
    graceDays: 0,
    lastBackupAt: null,
  };
}
