import type { Settings } from '../../ledger/records';
import type { CommandContext } from '../run-command';
import { settings, SETTINGS_ROW_ID } from '../schema';

export function updateSettings({ rows }: CommandContext, fields: Partial<Settings>): void {
  rows.update(settings, SETTINGS_ROW_ID, fields);
}
