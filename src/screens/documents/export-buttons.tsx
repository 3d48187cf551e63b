import { type ReactNode, useState } from 'react';

import { useCreatePacketPdf, useSharePacketCsv } from '../../state/documents';
import { useToast } from '../../state/toast';
import type { PacketProgress } from '../../tasks/documents/export-packet';
import { Button } from '../../ui/button';
import { Inline, Stack } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { ProgressBar } from '../../ui/progress-bar';
import { useOpenExport } from './use-open-export';

export function ExportButtons({ startYear }: { startYear: number }): ReactNode {
  const createPdf = useCreatePacketPdf();
  const shareCsv = useSharePacketCsv();
  const openExport = useOpenExport();
  const { showFailure } = useToast();
  const [progress, setProgress] = useState<PacketProgress | null>(null);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);

  async function exportPdf(): Promise<void> {
    setFailureMessage(null);
    const outcome = await createPdf.run(startYear, setProgress);
    if (outcome === null) return;
    setProgress(null);
    if (outcome.ok) await openExport(outcome.result);
    else setFailureMessage(outcome.message);
  }

  return (
    <>
      {progress && <ProgressBar label={progress.label} progress={progress.fraction} />}
      {failureMessage !== null && (
        <Notice
          tone="danger"
          message={failureMessage}
          actions={[{ label: 'Retry', onPress: () => void exportPdf() }]}
        />
      )}
      <Inline>
        <Stack grow>
          <Button
            label="Export CSV"
            variant="outline"
            busy={shareCsv.isRunning}
            disabled={createPdf.isRunning}
            onPress={() => void shareCsv.run(startYear).then(showFailure)}
          />
        </Stack>
        <Stack grow>
          <Button
            label="Create PDF"
            busy={createPdf.isRunning}
            disabled={shareCsv.isRunning}
            onPress={() => void exportPdf()}
          />
        </Stack>
      </Inline>
    </>
  );
}
