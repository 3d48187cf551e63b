import type { PacketExport } from '../../ledger/records';
import { useDeletePacketExport, useSharePacketPdf } from '../../state/documents';
import { useToast } from '../../state/toast';
import { useConfirm } from '../../ui/overlays/question';

/** Returns a function that shares an export's PDF, or explains that the file is missing. */
export function useOpenExport(): (packetExport: PacketExport) => Promise<void> {
  const sharePdf = useSharePacketPdf();
  const deletePacketExport = useDeletePacketExport();
  const confirm = useConfirm();
  const { showError, showUndoable } = useToast();

  async function offerRemoval({ id, taxYearLabel }: PacketExport): Promise<void> {
    const isConfirmed = await confirm({
      title: 'This PDF is no longer on this phone',
      message: `Your records are not affected. To make it again, choose ${taxYearLabel} and tap Create PDF.`,
      confirmLabel: 'Remove from list',
      cancelLabel: 'Close',
    });
    if (isConfirmed) showUndoable(deletePacketExport(id), 'Removed from the list');
  }

  return async (packetExport) => {
    const outcome = await sharePdf.run(packetExport);
    if (outcome === null) return;
    if (!outcome.ok) showError(outcome.message);
    else if (outcome.result === 'missing') await offerRemoval(packetExport);
  };
}
