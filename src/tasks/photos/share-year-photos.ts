import { writeZip, type ZipInput } from '../../backup/zip/zip-writer';
import type { TaxYear } from '../../ledger/dates/tax-year';
import { assignExportNames, getPhotoPath } from '../../ledger/expenses/photo-files';
import { UserError } from '../../ledger/user-error';
import { listYearPhotos } from '../../store/queries/photos';
import { runQuery } from '../../store/run-query';
import { shareTemporaryFile } from '../storage/temporary-files';
import type { ProgressListener, TaskContext } from '../task-context';

export interface SharedPhotos {
  /** Photos that were omitted because their file does not exist. */
  missingCount: number;
}

/** Streams a tax year's receipt photos into one zip and shares it. */
export async function shareYearPhotos(
  { services, store }: TaskContext,
  year: TaxYear,
  onProgress: ProgressListener,
): Promise<SharedPhotos> {
  const photos = assignExportNames(runQuery(store, listYearPhotos, year.startYear));
  let missingCount = 0;

  async function* openPhotos(): AsyncGenerator<ZipInput> {
    for (const [index, { fileName, exportName }] of photos.entries()) {
      const file = await services.files.openFile(getPhotoPath(fileName));
      if (file === null) missingCount += 1;
      else yield { name: exportName, chunks: file.readChunks() };
      onProgress((index + 1) / photos.length);
    }
    if (missingCount === photos.length) {
      throw new UserError(
        "This year's photos are not on this phone. Import a backup that has them.",
      );
    }
  }

  const zip = writeZip(openPhotos(), services.getCurrentTime());
  await shareTemporaryFile(services, `receipt-photos-${year.label}.zip`, zip);
  return { missingCount };
}
