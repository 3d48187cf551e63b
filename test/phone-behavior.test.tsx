import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';

import * as adBannerModule from '../src/screens/common/ad-banner';
import { getDashboard } from '../src/store/queries/dashboard';
import {
  advanceTime,
  fillField,
  installFakeClock,
  launchApp,
  pressBackButton,
  seedTenancy,
  setAppState,
  tapButton,
} from './native/app-actions';
import { notificationCenter } from './native/expo-notifications';

jest.mock('../src/store/queries/dashboard', () => {
  const queries = jest.requireActual('../src/store/queries/dashboard');
  return { ...queries, getDashboard: jest.fn(queries.getDashboard) };
});

// January, February and March are overdue.
beforeEach(async () => {
  installFakeClock();
  await seedTenancy({ leaseStart: '2025-01-01' });
});

const findJanuaryRow = () => screen.findByRole('button', { name: /^January 2025/ });

async function runAccessibilityAction(element, label: string) {
  const action = element.props.accessibilityActions.find((candidate) => candidate.label === label);
  await fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: action.name } });
}

describe('a screen reader', () => {
  beforeEach(launchApp);

  function expectAnnouncement(message) {
    const { announceForAccessibility, announceForAccessibilityWithOptions } = AccessibilityInfo;
    if (Platform.OS === 'ios') {
      expect(announceForAccessibilityWithOptions.mock.calls).toEqual([
        [message, { priority: 'high' }],
      ]);
    } else {
      expect(announceForAccessibility.mock.calls).toEqual([[message]]);
    }
  }

  test('hears a saved form confirmed', async () => {
    await tapButton('Add unit');
    await fillField('Name', 'Flat 2');
    await fillField('Monthly rent', '900');
    await tapButton('Save');

    expectAnnouncement('Unit added');
  });

  test('hears a payment confirmed', async () => {
    await tapButton(/^Mark Jan.* paid/);

    expectAnnouncement('£1,000.00 recorded for January 2025, Flat 1');
  });

  test('hears an error notice', async () => {
    notificationCenter.promptAnswer = 'denied';
    await tapButton('Settings');

    await fireEvent(screen.getByLabelText('Reminders'), 'valueChange', true);

    expectAnnouncement(expect.stringContaining("isn't allowed to send notifications"));
  });

  test('hears the name of a switch', async () => {
    await tapButton('Settings');

    expect(screen.getByLabelText('Reminders')).toHaveProp('accessibilityLabel', 'Reminders');
  });

  test('keeps its focus on a row that was marked paid', async () => {
    await tapButton(/^Flat 1/);
    const unpaidRow = await findJanuaryRow();

    await runAccessibilityAction(unpaidRow, 'Mark paid in full');

    expect(unpaidRow).toBeOnTheScreen();
  });

  test('has an action for the swipe', async () => {
    await tapButton(/^Flat 1/);

    await runAccessibilityAction(await findJanuaryRow(), 'Mark paid in full');

    expect(await findJanuaryRow()).toHaveAccessibleName(/, paid$/);
  });
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    beforeEach(launchApp);

    test('closes a dialog and stays on the screen', async () => {
      await tapButton('Settings');
      await tapButton(/^Default currency/);
      const dialogTitle = screen.getByRole('heading', { name: 'Default currency' });

      await pressBackButton();

      expect(dialogTitle).not.toBeOnTheScreen();
      expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
    });

    test('closes an unchanged form without a question', async () => {
      await tapButton('Add unit');

      await pressBackButton();

      expect(screen.getByRole('heading', { name: 'Units' })).toBeVisible();
    });

    describe('in a changed form', () => {
      beforeEach(async () => {
        await tapButton('Add unit');
        await fillField('Name', 'Flat 2');
        await pressBackButton();
      });

      test('closes the form after "Discard"', async () => {
        await tapButton('Discard');

        expect(screen.getByRole('heading', { name: 'Units' })).toBeVisible();
      });

      test('keeps the input when it is pressed again on the question', async () => {
        const question = screen.getByRole('heading', { name: 'Discard your changes?' });

        await pressBackButton();

        expect(question).not.toBeOnTheScreen();
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Flat 2');
      });
    });
  });
}

describe("April's rent turns overdue", () => {
  beforeEach(async () => {
    jest.setSystemTime(new Date('2025-04-01T23:59'));
    await launchApp();
  });

  test('at midnight, while the app is open', async () => {
    await advanceTime(55_000);
    expect(screen.getByText('3 overdue charges')).toBeVisible();

    await advanceTime(5000);
    expect(screen.getByText('4 overdue charges')).toBeVisible();
  });

  test('on return to an app that was suspended over midnight', async () => {
    await setAppState('background');
    jest.setSystemTime(new Date('2025-04-02T08:00'));

    await setAppState('active');

    expect(screen.getByText('4 overdue charges')).toBeVisible();
  });
});

test('a screen out of view does not query after a write', async () => {
  await launchApp();
  await tapButton(/^Flat 1/);
  expect(getDashboard).toHaveBeenCalledTimes(1);

  await runAccessibilityAction(await findJanuaryRow(), 'Mark paid in full');

  expect(getDashboard).toHaveBeenCalledTimes(1);
});

test('the release mounts no ad', async () => {
  const AdBanner = jest.spyOn(adBannerModule, 'AdBanner');

  await launchApp();

  expect(new Set(AdBanner.mock.results.map(({ value }) => value))).toEqual(new Set([null]));
});
