import { openApp } from '../support/app';
import { pickFile } from '../support/files';
import { getButton, goBack, tapButton, toggleSwitch } from '../support/screens';
import { damageDatabase } from '../support/stored-files';
import { addUnit, downloadWithButton } from '../support/workflows';
import { closeDialog, type Tour } from './tour';

export const settingsTour: Tour = {
  name: 'settings and recovery',
  routeNames: ['Settings', 'TaxYearStartForm', 'SafetyCopies'],
  async run(page, inspect) {
    await openApp(page, { today: '2025-03-15' });
    await addUnit(page);
    await page.getByText('No tenant yet').waitFor();
    await openApp(page, { today: '2025-04-15', query: 'ads=visible' });
    await inspect('backup notice and ad', "aren't backed up");

    await tapButton(page, 'Settings');
    await inspect('Settings', 'Default currency');
    await page.evaluate(() => (Notification.requestPermission = async () => 'denied'));
    await toggleSwitch(page, 'Reminders');
    await inspect('refused notifications', 'Open phone settings');
    await tapButton(page, /^Tax year start/);
    await inspect('TaxYearStartForm', 'Usual dates');
    await tapButton(page, 'Cancel');
    await tapButton(page, /^Overdue grace period/);
    await inspect('grace period sheet', '15 days');
    await closeDialog(page);
    await tapButton(page, /^Delete all data/);
    await inspect('delete all dialog', 'Type DELETE to confirm');
    await closeDialog(page);

    const backupFile = await downloadWithButton(page, 'Export backup');
    await inspect('backup saved dialog', 'Did you save the backup?');
    await closeDialog(page, 'No');
    await pickFile(page, backupFile, () => tapButton(page, 'Import backup'));
    await inspect('import backup dialog', 'Import this backup?');
    await closeDialog(page);

    await tapButton(page, /^Safety copies/);
    await inspect('SafetyCopies', 'Daily copy');
    await getButton(page, /Daily copy/)
      .first()
      .click();
    await inspect('restore dialog', 'Restore this copy?');
    await closeDialog(page);
    await goBack(page);

    // Only the list of safety copies formats a time of day.
    await page.evaluate(() => delete Date.prototype.toTimeString);
    await tapButton(page, /^Safety copies/);
    await inspect('crash screen', 'Something went wrong');

    await damageDatabase(page, 0);
    await openApp(page, { today: '2025-04-15' });
    await inspect('recovery screen', 'Daily copy');
    await tapButton(page, 'Start an empty ledger');
    await inspect('empty ledger dialog', 'Start an empty ledger?');
    await closeDialog(page);
    await pickFile(page, backupFile, () => tapButton(page, 'Import a backup file'));
    await inspect('recovery import dialog', 'Import this backup?');
  },
};
