import { formatCount } from '../../ledger/labels';
import type { PickedBackup } from '../../tasks/backup/import-backup';

const MAX_KEY_LIST_LENGTH = 80;

/** What an import would leave out. Every confirmation of an import shows these. */
export function listBackupWarnings({ missingPhotoCount, unknownKeys }: PickedBackup): string[] {
  const warnings: string[] = [];
  if (missingPhotoCount > 0) {
    warnings.push(
      `This file is missing ${formatCount(missingPhotoCount, 'receipt photo')}. If you have the original zip, import that instead.`,
    );
  }
  if (unknownKeys.length > 0) {
    const keyList = unknownKeys.join(', ').slice(0, MAX_KEY_LIST_LENGTH);
    warnings.push(
      `This file holds details that this app doesn't know (${keyList}), and they will be left out. It may be damaged, or from a newer version of the app.`,
    );
  }
  return warnings;
}
