import { desc } from 'drizzle-orm';

import type { PacketExport } from '../../ledger/records';
import type { QueryContext } from '../run-query';
import { packetExports } from '../schema';
import { prepareOnce } from '../store';

const selectExports = prepareOnce(({ db }) =>
  db
    .select()
    .from(packetExports)
    .orderBy(desc(packetExports.createdAt), packetExports.id)
    .prepare(),
);

/** Newest first. */
export function listPacketExports({ store }: QueryContext): PacketExport[] {
  return selectExports(store).all();
}
