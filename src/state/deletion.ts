import type { CopyReason } from '../ledger/storage/safety-copies';
import { deleteTenancy } from '../store/commands/tenancies';
import { deleteUnit } from '../store/commands/units';
import { type Command, runCommand } from '../store/run-command';
import { requestDeletion } from '../tasks/storage/delete-all-data';
import { runWithSafetyCopy } from '../tasks/storage/safety-copies';
import { publishLedgerChange } from './runtime/command-hook';
import { SAVE_FAILED_MESSAGE } from './runtime/failure';
import type { Runtime } from './runtime/runtime';
import { createTaskHook, type TaskRunner } from './runtime/task-hook';
import { createToastControls } from './toast';

export const useDeleteUnit = createDeletionHook(deleteUnit, 'unit-deletion');
export const useDeleteTenancy = createDeletionHook(deleteTenancy, 'tenancy-deletion');
export const useDeleteAllData = createTaskHook(
  deleteAllData,
  "Couldn't delete your data. Try again.",
);

/** These deletions have a safety copy instead of an Undo. */
function createDeletionHook(
  command: Command<[id: string], void>,
  reason: CopyReason,
): () => TaskRunner<[id: string], void> {
  return createTaskHook(async (runtime: Runtime, id: string) => {
    await runWithSafetyCopy(runtime, reason, () => runCommand(runtime.store, command, id));
    publishLedgerChange(runtime);
  }, SAVE_FAILED_MESSAGE);
}

async function deleteAllData({ services, session }: Runtime): Promise<void> {
  await requestDeletion(services);
  const newRuntime = await session.restart();
  if (newRuntime !== null) createToastControls(newRuntime.state).showSuccess('All data deleted');
}
