import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { SYNC_DELAY_MS } from '../src/state/reminders';
import {
  advanceTime,
  fillField,
  installFakeClock,
  launchApp,
  seedTenancy,
  setAppState,
  tapButton,
} from './native/app-actions';
import { setNextPickedFile } from './native/expo-document-picker';
import {
  deliverNotification,
  listPendingRequests,
  notificationCenter,
  tapNotification,
} from './native/expo-notifications';
import { readBackupJson } from './support/backup-files';
import { createTestLedger } from './support/test-ledger';

const APRIL_REMINDER_TIME = new Date('2025-04-01T09:00');
const MAY_REMINDER_TIME = new Date('2025-05-01T09:00');

// The first charge is due on 1 April.
beforeEach(async () => {
  installFakeClock();
  await seedTenancy({ leaseStart: '2025-04-01' });
});

const getSwitch = () => screen.getByLabelText('Reminders');
// Testing Library's `toBeChecked` does not recognize Android's switch.
const isSwitchOn = () => getSwitch().props[Platform.OS === 'android' ? 'on' : 'value'];
const getNextReminderTime = () => listPendingRequests()[0].trigger.date;
const waitForSync = () => advanceTime(SYNC_DELAY_MS);

async function setSwitch(isOn: boolean) {
  await fireEvent(getSwitch(), 'valueChange', isOn);
  await waitForSync();
}

/** Ends on Settings. */
async function launchAndSwitchOn() {
  await launchApp();
  await tapButton('Settings');
  await setSwitch(true);
}

async function payAprilRent() {
  await tapButton(/^Flat 1/);
  await tapButton(/^April 2025/);
  await tapButton('Record payment');
  await tapButton('Save');
}

describe('until they are switched on', () => {
  beforeEach(launchApp);

  test('the switch is off', async () => {
    await tapButton('Settings');

    expect(isSwitchOn()).toBe(false);
  });

  test('the notification module is never called', async () => {
    await payAprilRent();
    await waitForSync();
    await setAppState('background');

    const mocks = Object.values(Notifications).filter(jest.isMockFunction);
    expect(mocks.flatMap(({ mock }) => mock.calls)).toEqual([]);
  });
});

describe('in Settings', () => {
  beforeEach(launchAndSwitchOn);

  test('switching on schedules the reminders', () => {
    expect(isSwitchOn()).toBe(true);
    expect(getNextReminderTime()).toEqual(APRIL_REMINDER_TIME);
  });

  test('switching off cancels and dismisses them', async () => {
    deliverNotification('Rent is due today');

    await setSwitch(false);

    expect(notificationCenter).toMatchObject({ pending: new Map(), delivered: [] });
  });

  test('"Delete all data" cancels and dismisses them, and switches them off', async () => {
    deliverNotification('Rent is due today');

    await tapButton('Delete all data');
    await fillField('Type DELETE to confirm', 'DELETE');
    await tapButton('Delete everything');
    await screen.findByText('All data deleted');
    await tapButton('Settings');

    expect(notificationCenter).toMatchObject({ pending: new Map(), delivered: [] });
    expect(isSwitchOn()).toBe(false);
  });

  test('importing a backup replaces them', async () => {
    const otherLedger = await createTestLedger();
    otherLedger.addTenancy({ leaseStart: '2025-05-01' });
    setNextPickedFile('backup.json', JSON.stringify(readBackupJson(otherLedger.store)));

    await tapButton('Import backup');
    await tapButton('Replace my data');
    await screen.findByText('Backup imported');
    await waitForSync();

    expect(getNextReminderTime()).toEqual(MAY_REMINDER_TIME);
  });
});

describe('a refused permission', () => {
  beforeEach(async () => {
    notificationCenter.promptAnswer = 'denied';
    await launchAndSwitchOn();
  });

  test('is explained, and leaves the switch off', () => {
    expect(screen.getByText(/isn't allowed to send notifications/)).toBeVisible();
    expect(isSwitchOn()).toBe(false);
  });

  test('comes with a way to the system settings', async () => {
    await tapButton('Open phone settings');

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('a revoked permission', () => {
  async function changePermission(status: string) {
    await setAppState('background');
    notificationCenter.permissionStatus = status;
    await setAppState('active');
    await waitForSync();
  }

  beforeEach(async () => {
    await launchAndSwitchOn();
    await changePermission('denied');
  });

  test('is explained', () => {
    expect(screen.getByText(/notifications are turned off/)).toBeVisible();
  });

  test('needs no step in the app once it is granted again', async () => {
    await changePermission('granted');

    expect(screen.queryByText(/notifications are turned off/)).toBeNull();
    expect(getNextReminderTime()).toEqual(APRIL_REMINDER_TIME);
  });
});

describe('on a later launch', () => {
  beforeEach(async () => {
    await launchAndSwitchOn();
    await screen.unmount();
    jest.clearAllMocks();
  });

  const tapReminder = (title: string) => act(() => tapNotification(deliverNotification(title)));

  test('the first screen does not wait for a sync', async () => {
    await launchApp();

    expect(Notifications.getAllScheduledNotificationsAsync).not.toHaveBeenCalled();
  });

  test("a payment cancels its charge's reminders, but not during the tap", async () => {
    await launchApp();

    await payAprilRent();
    expect(getNextReminderTime()).toEqual(APRIL_REMINDER_TIME);

    await waitForSync();
    expect(getNextReminderTime()).toEqual(MAY_REMINDER_TIME);
  });

  test('leaving the app just after a payment cancels them at once', async () => {
    await launchApp();
    await payAprilRent();

    await setAppState('background');

    expect(getNextReminderTime()).toEqual(MAY_REMINDER_TIME);
  });

  test('undoing a payment brings them back', async () => {
    await launchApp();
    await payAprilRent();
    await waitForSync();

    await tapButton('Undo');
    await waitForSync();

    expect(getNextReminderTime()).toEqual(APRIL_REMINDER_TIME);
  });

  test.each([
    ['Rent is overdue', 'Who owes what'],
    ['Rent is due today', 'Units'],
    ['A rent schedule is about to run out', 'Units'],
  ])('a tap on "%s" opens the screen with "%s"', async (title, heading) => {
    await launchApp();
    await tapButton('Tax Packet');

    await tapReminder(title);

    expect(screen.getByRole('heading', { name: heading })).toBeVisible();
  });

  test('a tap that launches the app opens its screen', async () => {
    await tapReminder('Rent is overdue');

    await launchApp();

    expect(await screen.findByRole('heading', { name: 'Who owes what' })).toBeVisible();
  });

  describe('a tap while a form is open', () => {
    beforeEach(async () => {
      await launchApp();
      await tapButton('Add unit');
      await fillField('Name', 'Flat 2');
      await tapReminder('Rent is overdue');
    });

    test('leaves the form and its input in view', () => {
      expect(screen.getByLabelText('Name')).toHaveDisplayValue('Flat 2');
    });

    test('opens its screen once the form is saved', async () => {
      await fillField('Monthly rent', '900');
      await tapButton('Save');

      expect(screen.getByRole('heading', { name: 'Who owes what' })).toBeVisible();
    });
  });
});
