import type { TaxYear } from '../../ledger/dates/tax-year';
import type { PacketExport } from '../../ledger/records';
import { listPacketExports } from '../queries/packet-exports';
import type { CommandContext } from '../run-command';
import { packetExports } from '../schema';

/** Replaces the record of an earlier export to the same `fileUri`. */
export function recordPacketExport(
  context: CommandContext,
  taxYear: TaxYear,
  fileUri: string,
): PacketExport {
  const replaced = listPacketExports(context).find((record) => record.fileUri === fileUri);
  if (replaced !== undefined) deletePacketExport(context, replaced.id);

  const packetExport = {
    id: context.createId(),
    taxYearLabel: taxYear.label,
    rangeStart: taxYear.start,
    rangeEnd: taxYear.end,
    createdAt: context.now,
    fileUri,
  };
  context.rows.insert(packetExports, packetExport);
  return packetExport;
}

export function deletePacketExport(context: CommandContext, exportId: string): void {
  context.rows.delete(packetExports, exportId);
}
