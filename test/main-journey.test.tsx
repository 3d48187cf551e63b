import { screen } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fillField, installFakeClock, launchApp, openTab, tapButton } from './native/app-actions';
import { confirmPickedDate } from './native/date-picker-actions';
import { getDocumentAsync, setNextPickedFile } from './native/expo-document-picker';
import { listFilePaths, resetFileSystem } from './native/expo-file-system';

const PACKET_PATH = 'ledger/packets/tax-packet-2025-20250315.pdf';

/** What the receiving app reads while the share sheet is open. */
let sharedContent;

// From an empty app: three months of rent at £1,000, of which £400 is paid, and £250 of repairs.
beforeEach(async () => {
  installFakeClock();
  shareAsync.mockImplementation(async (uri) => {
    sharedContent = await new File(uri).text();
  });
  await launchApp();
  await addUnit();
  await addTenant();
  await addExpense();
  await recordPayment();
  await screen.unmount();
  await launchApp();
});

async function addUnit() {
  await tapButton('Add unit');
  await fillField('Name', 'Flat 1');
  await fillField('Monthly rent', '1000');
  await tapButton('Save');
}

async function addTenant() {
  await tapButton('Add tenant');
  await fillField('Full name', 'Priya Shah');
  await tapButton('Lease start date');
  await confirmPickedDate(new Date('2025-01-01T23:30'));
  await tapButton('Save');
}

async function addExpense() {
  await openTab('Expenses');
  await tapButton('Add expense');
  await fillField('Amount', '250');
  await tapButton('Save');
}

async function recordPayment() {
  await openTab('Ledger');
  await tapButton(/^January 2025/);
  await tapButton('Record payment');
  await fillField('Amount', '400');
  await tapButton('Save');
}

async function createPdf() {
  await tapButton('Tax Packet');
  await tapButton('Create PDF');
  await screen.findByRole('button', { name: 'Create PDF', busy: false });
}

async function exportBackup() {
  await tapButton('Settings');
  await tapButton('Export backup');
  await tapButton('Yes, I saved it');
  await screen.findByText('Backup saved');
}

test('the records survive a restart', () => {
  expect(screen.getByRole('button', { name: /^Flat 1.*£2,600\.00/ })).toBeVisible();
});

test('only the payment plays a haptic, a light one', () => {
  expect(impactAsync.mock.calls).toEqual([[ImpactFeedbackStyle.Light]]);
});

test("the printer receives the packet on A4, with the platform's own kind of margins", async () => {
  await createPdf();

  const [{ html, ...options }] = printToFileAsync.mock.lastCall;
  expect(html).toMatch(/Flat 1.*\b400\.00.*\b250\.00.*\b150\.00/s);
  expect(html.includes('@page { margin: 40pt; }')).toBe(Platform.OS === 'android');
  expect(options).toEqual({
    width: 595,
    height: 842,
    ...Platform.select({
      ios: { margins: { top: 40, right: 40, bottom: 40, left: 40 } },
      android: { textZoom: 100 },
    }),
  });
});

test('the printed file is moved out of the cache and shared as a PDF under its proper name', async () => {
  await createPdf();

  expect(shareAsync.mock.calls).toEqual([
    [
      new File(Paths.document, PACKET_PATH).uri,
      { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
    ],
  ]);
  expect(sharedContent).toBe(printToFileAsync.mock.lastCall[0].html);
  expect(listFilePaths(Paths.cache)).toEqual([]);
});

test('the backup is shared as a JSON file that holds the records', async () => {
  await exportBackup();

  expect(shareAsync.mock.calls).toEqual([
    [
      expect.stringMatching(/^file:.*\/rent-ledger-backup-20250315\.json$/),
      { mimeType: 'application/json', UTI: 'public.json' },
    ],
  ]);
  expect(JSON.parse(sharedContent)).toMatchObject({
    units: [{ name: 'Flat 1', monthlyRentMinor: 1000_00 }],
    tenancies: [{ tenantName: 'Priya Shah', leaseStart: '2025-01-01' }],
    payments: [{ amountMinor: 400_00, paidOn: '2025-03-15' }],
    expenses: [{ amountMinor: 250_00, date: '2025-03-15' }],
  });
});

test('a new phone imports the backup through the document picker', async () => {
  await exportBackup();
  await screen.unmount();
  resetFileSystem();
  await launchApp();
  setNextPickedFile('backup.json', sharedContent);

  await tapButton('Settings');
  await tapButton('Import backup');
  await tapButton('Replace my data');
  await screen.findByText('Backup imported');
  await screen.unmount();
  await launchApp();

  expect(getDocumentAsync.mock.calls).toEqual([[{ type: '*/*', copyToCacheDirectory: true }]]);
  expect(listFilePaths(Paths.cache)).toEqual([]);
  expect(screen.getByRole('button', { name: /^Flat 1.*£2,600\.00/ })).toBeVisible();
});
