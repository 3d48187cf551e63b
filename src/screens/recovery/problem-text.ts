import type { DatabaseProblem } from '../../store/database-error';

export const PROBLEM_TEXT: Record<DatabaseProblem, { title: string; message: string }> = {
  damaged: {
    title: 'Your ledger is damaged',
    message:
      "Part of the file that holds your records can't be read. The app has stopped using it and won't delete it. Restore a safety copy or a backup to carry on.",
  },
  missing: {
    title: 'Your ledger is missing',
    message:
      'The file that holds your records is empty or gone. Restore a safety copy or a backup to carry on.',
  },
  'migration-failed': {
    title: "Your ledger couldn't be updated",
    message:
      "This version of the app couldn't convert your records, so it has left them as they were. Look for an app update, or restore a safety copy or a backup.",
  },
  'newer-release': {
    title: 'Your ledger needs a newer app',
    message:
      'Your records were saved by a newer version of Rent Ledger. They are safe and unchanged. Update the app to open them.',
  },
  unavailable: {
    title: "Couldn't open your ledger",
    message:
      "Check that the phone has free space and that Rent Ledger isn't open anywhere else, then try again.",
  },
};
