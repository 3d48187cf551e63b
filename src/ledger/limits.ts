export const MAX_ACTIVE_UNITS = 20;
export const UNIT_LIMIT_MESSAGE = `Limit of ${MAX_ACTIVE_UNITS} units reached.`;

export const MAX_DUE_DAY = 28;
export const MAX_GRACE_DAYS = 15;

export const MAX_UNIT_NAME_LENGTH = 60;
export const MAX_TENANT_NAME_LENGTH = 80;
export const MAX_CHARGE_LABEL_LENGTH = 60;
/** Applies to all free text: notes, addresses and where a deposit is held. */
export const MAX_NOTE_LENGTH = 500;

/** How long a change may go without a backup before the Dashboard asks for one. */
export const BACKUP_REMINDER_DAYS = 30;
