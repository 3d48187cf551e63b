import { openApp, reloadApp } from './support/app';
import { expect, test } from './support/fixtures';
import { getHeading, getSwitch, goBack, tapButton, toggleSwitch } from './support/screens';
import { addTenant, addUnit } from './support/workflows';

/** Headless Chromium shows no notification, so the page's are collected in `window.notifications`. */
function recordNotifications(permission: NotificationPermission) {
  window.notifications = [];
  window.Notification = class extends EventTarget {
    static permission = permission;
    static requestPermission = async () => permission;
    constructor(title: string) {
      super();
      this.title = title;
      window.notifications.push(this);
    }
    close() {}
  };
}

test('a reminder of overdue rent opens the arrears', async ({ page }) => {
  await page.addInitScript(recordNotifications, 'granted');
  await page.clock.install();
  await openApp(page, { today: '2025-04-01' });
  await addUnit(page);
  await addTenant(page, { leaseStart: '2025-04-01' });
  await goBack(page);
  await tapButton(page, 'Settings');
  await toggleSwitch(page, 'Reminders');
  await expect(getSwitch(page, 'Reminders')).toBeChecked();
  await reloadApp(page);

  await expect(async () => {
    await page.clock.fastForward('01:00:00');
    const titles = await page.evaluate(() => window.notifications.map(({ title }) => title));
    expect(titles).toEqual(['Rent is overdue']);
  }).toPass({ intervals: [100] });
  await page.evaluate(() => window.notifications[0].dispatchEvent(new Event('click')));

  await expect(getHeading(page, 'Who owes what')).toBeVisible();
});

test('a refused permission is explained', async ({ page }) => {
  await page.addInitScript(recordNotifications, 'denied');
  await openApp(page);
  await tapButton(page, 'Settings');

  await toggleSwitch(page, 'Reminders');

  await expect(page.getByRole('alert')).toContainText("isn't allowed to send notifications");
  await expect(getSwitch(page, 'Reminders')).not.toBeChecked();
});
