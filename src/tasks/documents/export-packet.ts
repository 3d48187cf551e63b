import { formatPacketFileName } from '../../documents/file-names';
import { renderDocument } from '../../documents/layout/render-document';
import { createPacketContent } from '../../documents/packet/packet-content';
import { renderPacketCsv } from '../../documents/packet/packet-csv';
import { formatCount } from '../../ledger/labels';
import type { PacketExport } from '../../ledger/records';
import { recordPacketExport } from '../../store/commands/packet-exports';
import { getPacket } from '../../store/queries/packet';
import { runCommand } from '../../store/run-command';
import { runQuery } from '../../store/run-query';
import { storageMutex } from '../storage/ledger-database';
import { shareTemporaryFile } from '../storage/temporary-files';
import type { TaskContext } from '../task-context';
import { yieldToEventLoop } from '../yield-to-event-loop';

const PACKET_DIRECTORY = 'packets';
/** The printer reports no progress, so its share of the work is a single step. */
const LAYOUT_PROGRESS_FRACTION = 0.6;

export interface PacketProgress {
  /** Written for the user. */
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

export function createPacketPdf(
  context: TaskContext,
  startYear: number,
  onProgress?: (progress: PacketProgress) => void,
): Promise<PacketExport> {
  return storageMutex.runExclusive(() => writePacketPdf(context, startYear, onProgress));
}

async function writePacketPdf(
  { services, store }: TaskContext,
  startYear: number,
  onProgress?: (progress: PacketProgress) => void,
): Promise<PacketExport> {
  onProgress?.({ label: 'Adding up the year…', fraction: 0 });
  await yieldToEventLoop();

  // One synchronous read, so that no write can fall between two of the packet's figures.
  const packet = runQuery(store, getPacket, startYear);
  const content = createPacketContent(packet, services.region);
  const { html, page, pageCount } = await renderDocument(content, services.region, (fraction) => {
    onProgress?.({ label: 'Laying out pages…', fraction: fraction * LAYOUT_PROGRESS_FRACTION });
    return yieldToEventLoop();
  });

  onProgress?.({
    label: `Writing ${formatCount(pageCount, 'page')}…`,
    fraction: LAYOUT_PROGRESS_FRACTION,
  });
  const outputPath = `${PACKET_DIRECTORY}/${formatPacketFileName(packet, 'pdf')}`;
  await services.printer.printToFile({ html, page, outputPath });
  return runCommand(store, recordPacketExport, packet.taxYear, outputPath).result;
}

export async function sharePacketPdf(
  { services }: TaskContext,
  { fileUri }: PacketExport,
): Promise<'shared' | 'missing'> {
  if ((await services.files.openFile(fileUri)) === null) return 'missing';
  await services.shareSheet.shareFile(fileUri);
  return 'shared';
}

export async function sharePacketCsv(
  { services, store }: TaskContext,
  startYear: number,
): Promise<void> {
  const packet = runQuery(store, getPacket, startYear);
  const bytes = new TextEncoder().encode(renderPacketCsv(packet, services.region));
  await shareTemporaryFile(services, formatPacketFileName(packet, 'csv'), [bytes]);
}
