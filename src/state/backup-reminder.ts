import { findOverdueChangeDate } from '../store/queries/backup-reminder';
import { createQueryHook } from './runtime/query-hook';

// Separate from backup.ts, so that the Dashboard does not load the backup code.
export const useOverdueChangeDate = createQueryHook(findOverdueChangeDate);
