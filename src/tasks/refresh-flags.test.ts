import { createTestLedger } from '../../test/support/test-ledger';
import { refreshFlags } from './refresh-flags';

const ADS_DISABLED = { features: { ads_enabled: { defaultValue: false } } };
const DEFAULT_FLAGS = { ads_enabled: true, packet_layout_version: 1 };

let store;
beforeEach(async () => {
  ({ store } = await createTestLedger());
});

const refreshFrom = (fetchFlags) =>
  refreshFlags({ store, services: { flagSource: { fetchFlags } } });

test('uses the defaults without a source or a cache', async () => {
  expect(await refreshFlags({ store, services: {} })).toEqual(DEFAULT_FLAGS);
});

test("uses the source's values", async () => {
  expect(await refreshFrom(async () => ADS_DISABLED)).toMatchObject({ ads_enabled: false });
});

test.each([
  ['missing', () => Promise.reject(new Error('ENOENT'))],
  ['unreadable', async () => 'not a flag file'],
])('uses the cached values when the source is %s', async (_, fetchFlags) => {
  await refreshFrom(async () => ADS_DISABLED);

  expect(await refreshFrom(fetchFlags)).toMatchObject({ ads_enabled: false });
});

test('reads an unknown packet layout version as 1', async () => {
  const file = { features: { packet_layout_version: { defaultValue: 7 } } };

  expect(await refreshFrom(async () => file)).toEqual(DEFAULT_FLAGS);
});
