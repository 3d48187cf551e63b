import type { Settings } from '../../ledger/records';
import { settings, SETTINGS_ROW_ID } from '../schema';
import type { Store } from '../store';
import { getRow } from '../table-statements';

export function getSettings(store: Store): Settings {
  const { id: _id, ...values } = getRow(store, settings, SETTINGS_ROW_ID);
  return values;
}
