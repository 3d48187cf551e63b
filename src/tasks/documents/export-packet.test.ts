import { createTestServices } from '../../../dev/node/test-services';
import { createTestLedger, UK_TAX_YEAR } from '../../../test/support/test-ledger';
import { listPacketExports } from '../../store/queries/packet-exports';
import { createPacketPdf, sharePacketPdf } from './export-packet';

let ledger, services, context;
beforeEach(async () => {
  ledger = await createTestLedger({ today: '2025-06-15', settings: UK_TAX_YEAR });
  ledger.addTenancy();
  services = createTestServices();
  context = { services, store: ledger.store };
});

const listExportedPaths = () => ledger.query(listPacketExports).map((record) => record.fileUri);

test('exports are named by tax year and day, and listed newest first', async () => {
  await createPacketPdf(context, 2025);
  ledger.setToday('2025-06-16');
  await createPacketPdf(context, 2025);

  expect(listExportedPaths()).toEqual([
    'packets/tax-packet-2025-26-20250616.pdf',
    'packets/tax-packet-2025-26-20250615.pdf',
  ]);
});

test('a second packet for the same year on the same day replaces the first', async () => {
  await createPacketPdf(context, 2025);
  const second = await createPacketPdf(context, 2025);

  expect(ledger.query(listPacketExports)).toEqual([second]);
});

test('a failed print keeps the earlier packet', async () => {
  const first = await createPacketPdf(context, 2025);
  jest.spyOn(services.printer, 'printToFile').mockRejectedValue(new Error('timeout'));

  await expect(createPacketPdf(context, 2025)).rejects.toThrow('timeout');
  expect(ledger.query(listPacketExports)).toEqual([first]);
  expect(await sharePacketPdf(context, first)).toBe('shared');
});

test('a write during the layout does not reach the packet', async () => {
  await createPacketPdf(context, 2025, ({ fraction }) => {
    if (fraction > 0) ledger.addUnit({ name: 'Added meanwhile' });
  });

  expect(services.recorded.printJobs[0].html).not.toContain('Added meanwhile');
});

test('progress is reported for each stage', async () => {
  const labels = new Set();
  await createPacketPdf(context, 2025, ({ label }) => labels.add(label));

  expect([...labels]).toEqual(['Adding up the year…', 'Laying out pages…', 'Writing 2 pages…']);
});

test('an export whose file was deleted is reported as missing', async () => {
  const packetExport = await createPacketPdf(context, 2025);
  await services.files.deleteFile(packetExport.fileUri);

  expect(await sharePacketPdf(context, packetExport)).toBe('missing');
});
