import { type ReactNode, useState } from 'react';

import type { TaxYear } from '../../ledger/dates/tax-year';
import { formatCount } from '../../ledger/labels';
import { useShareYearPhotos, useYearPhotos } from '../../state/photos';
import { useToast } from '../../state/toast';
import { Button } from '../../ui/button';
import { ImageIcon } from '../../ui/icons';
import { ProgressBar } from '../../ui/progress-bar';

/** Shares the receipt photos of `year` as one zip. Renders nothing for a year without photos. */
export function SharePhotosButton({ year }: { year: TaxYear }): ReactNode {
  const photos = useYearPhotos(year.startYear);
  const { run: shareYearPhotos, isRunning } = useShareYearPhotos();
  const { showError } = useToast();
  const [progress, setProgress] = useState(0);
  if (photos.length === 0) return null;

  async function sharePhotos(): Promise<void> {
    setProgress(0);
    const outcome = await shareYearPhotos(year, setProgress);
    if (outcome === null) return;
    if (!outcome.ok) {
      showError(outcome.message);
    } else if (outcome.result.missingCount > 0) {
      const missing = formatCount(outcome.result.missingCount, 'photo');
      showError(`The zip lacks ${missing} that this phone does not have.`);
    }
  }

  return (
    <>
      <Button
        label="Share receipt photos"
        variant="outline"
        icon={ImageIcon}
        busy={isRunning}
        onPress={() => void sharePhotos()}
      />
      {isRunning && (
        <ProgressBar label={`Packing ${formatCount(photos.length, 'photo')}`} progress={progress} />
      )}
    </>
  );
}
