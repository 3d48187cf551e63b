import { UserError } from '../ledger/user-error';
import { deletePacketExport } from '../store/commands/packet-exports';
import { listPacketExports } from '../store/queries/packet-exports';
import { getYearSummary } from '../store/queries/year-summary';
import {
  createPacketPdf,
  type PacketProgress,
  sharePacketCsv,
  sharePacketPdf,
} from '../tasks/documents/export-packet';
import {
  shareReceipt,
  shareReminder,
  shareStatement,
} from '../tasks/documents/share-tenant-documents';
import { createCommandHook } from './runtime/command-hook';
import { createQueryHook } from './runtime/query-hook';
import { invalidateQueries, type Runtime } from './runtime/runtime';
import { createTaskHook, type TaskRunner } from './runtime/task-hook';

export const useYearSummary = createQueryHook(getYearSummary);
export const usePacketExports = createQueryHook(listPacketExports);
export const useDeletePacketExport = createCommandHook(deletePacketExport);

export const useCreatePacketPdf = createPdfTaskHook(
  async (runtime, startYear: number, onProgress: (progress: PacketProgress) => void) => {
    const packetExport = await createPacketPdf(runtime, startYear, onProgress);
    invalidateQueries(runtime);
    return packetExport;
  },
);
export const useSharePacketPdf = createTaskHook(
  sharePacketPdf,
  "Couldn't share the PDF. Try again.",
);
export const useSharePacketCsv = createTaskHook(
  sharePacketCsv,
  "Couldn't export the CSV. Try again.",
);

export const useShareStatement = createPdfTaskHook(shareStatement);
export const useShareReceipt = createPdfTaskHook(shareReceipt);
export const useShareReminder = createTaskHook(
  shareReminder,
  "Couldn't share the reminder. Try again.",
);

/** Like `createTaskHook`, but allows one PDF at a time and sets `isCreatingPdf`, which hides ads. */
function createPdfTaskHook<Args extends unknown[], Result>(
  task: (runtime: Runtime, ...args: Args) => Promise<Result>,
): () => TaskRunner<Args, Result> {
  return createTaskHook(async (runtime, ...args: Args) => {
    if (runtime.state.isCreatingPdf) {
      throw new UserError('Another PDF is still being created. Try again in a moment.');
    }
    runtime.state.isCreatingPdf = true;
    try {
      return await task(runtime, ...args);
    } finally {
      runtime.state.isCreatingPdf = false;
    }
  }, "Couldn't create the PDF. Try again.");
}
