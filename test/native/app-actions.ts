// What a user and the operating system do to the release app. These need Jest's fake timers.
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { getDataDirectory } from '../../src/device/data-directory';
import { TAB_ROLE } from '../../src/ui/tabs';
import { createTestLedger } from '../support/test-ledger';
import { emitAppStateChange } from './app-state';
import { openDatabaseAsync } from './expo-sqlite';
import { emitBackButtonPress } from './modal';
import { renderReleaseEntry } from './render-entry';

const TODAY = '2025-03-15';

/** Sets the clock to local noon on 15 March 2025. */
export function installFakeClock() {
  jest.useFakeTimers({ now: new Date(`${TODAY}T12:00`) });
}

export function advanceTime(milliseconds: number) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Stores Flat 1, let to Priya Shah at £1,000 on the first of the month, for the next launch. */
export async function seedTenancy(fields = {}) {
  const connection = await openDatabaseAsync('ledger.db', {}, getDataDirectory('ledger').uri);
  const ledger = await createTestLedger({ today: TODAY, connection });
  ledger.addTenancy(fields);
  connection.closeSync();
}

export async function launchApp() {
  await renderReleaseEntry();
  await screen.findAllByRole('heading');
}

export function setAppState(status: 'active' | 'background') {
  return act(() => emitAppStateChange(status));
}

export function pressBackButton() {
  return act(emitBackButtonPress);
}

export async function tapButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

export async function openTab(name: string) {
  await userEvent.press(await screen.findByRole(TAB_ROLE, { name }));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
