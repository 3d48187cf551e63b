import { waitFor } from '@testing-library/react-native';

import { createStoredLedger, editRootPage } from '../../../test/support/stored-ledger';
import { updateSettings } from '../../store/commands/settings';
import { executeCommand } from './command-hook';
import { startSession } from './session';

const DAMAGED_PHASE = { status: 'failed', problem: 'damaged' };

let ledger;

beforeEach(async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  ledger = await createStoredLedger();
  ledger.addTenancy({ rolling: true, leaseStart: '2025-03-01' });
  ledger.close();
});

const damageUnusedPage = () =>
  editRootPage(ledger.databasePath, 'packet_exports', (page) => page.fill(0xff));

async function openSession() {
  const session = startSession(ledger.services);
  await waitFor(() => expect(session.state.phase.status).toBe('open'));
  return session;
}

test('damage that the catch-up finds leads to recovery', async () => {
  damageUnusedPage();
  ledger.setToday('2027-01-01');

  const { state } = startSession(ledger.services);

  await waitFor(() => expect(state.phase).toEqual(DAMAGED_PHASE));
});

test('damage that a command finds leads to recovery', async () => {
  damageUnusedPage();
  const { state } = await openSession();

  executeCommand(state.phase.runtime, updateSettings, { graceDays: 3 });

  await waitFor(() => expect(state.phase).toEqual(DAMAGED_PHASE));
});

test('a full disk leaves the ledger open', async () => {
  const { state, reportError } = await openSession();

  reportError(new Error('database or disk is full'));

  expect(state.phase.status).toBe('open');
});
