import type { IsoDate } from '../../ledger/dates/dates';
import {
  type CopyReason,
  formatCopyName,
  parseCopyFileName,
  type RecordCounts,
  type SafetyCopy,
} from '../../ledger/storage/safety-copies';
import type { FileStorage } from '../../ports/files';
import type { Services } from '../../ports/services';

const COPY_DIRECTORY = 'safety-copies';

/** A JSON file beside a copy's image, so that listing the copies opens no database. */
export interface CopyManifest {
  /** Null for a quarantined database. */
  counts: RecordCounts | null;
  photoFileNames: string[];
}

export interface ListedCopy extends SafetyCopy, Pick<CopyManifest, 'counts'> {}

interface NewCopy {
  reason: CopyReason;
  changeDate: IsoDate | null;
  manifest: CopyManifest;
  /** Must create the file at `path` atomically. */
  writeImage: (path: string) => Promise<void>;
}

export function getImagePath(copy: SafetyCopy): string {
  return `${COPY_DIRECTORY}/${formatCopyName(copy)}.db`;
}

function getManifestPath(copy: SafetyCopy): string {
  return `${COPY_DIRECTORY}/${formatCopyName(copy)}.json`;
}

/** Newest first. */
export async function listCopies(files: FileStorage): Promise<SafetyCopy[]> {
  const fileNames = await files.listFiles(COPY_DIRECTORY);
  return fileNames
    .filter((fileName) => fileName.endsWith('.db'))
    .flatMap((fileName) => parseCopyFileName(fileName) ?? [])
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}

export async function listCopiesWithCounts(files: FileStorage): Promise<ListedCopy[]> {
  const copies = await listCopies(files);
  return Promise.all(
    copies.map(async (copy) => {
      const manifest = await readManifest(files, copy);
      return { ...copy, counts: manifest?.counts ?? null };
    }),
  );
}

/** Resolves to null for a missing or unreadable manifest. The copy can be restored without it. */
export async function readManifest(
  files: FileStorage,
  copy: SafetyCopy,
): Promise<CopyManifest | null> {
  try {
    const file = await files.openFile(getManifestPath(copy));
    return file && (JSON.parse(new TextDecoder().decode(await file.readBytes())) as CopyManifest);
  } catch {
    return null;
  }
}

/** A copy exists once its image does, so the image is written last. */
export async function writeCopy(
  { files, getCurrentTime }: Services,
  { manifest, writeImage, ...fields }: NewCopy,
): Promise<void> {
  const [newestCopy] = await listCopies(files);
  const copy: SafetyCopy = {
    ...fields,
    sequenceNumber: (newestCopy?.sequenceNumber ?? 0) + 1,
    createdAtMs: getCurrentTime().getTime(),
  };
  const manifestBytes = new TextEncoder().encode(JSON.stringify(manifest));
  await files.writeFile(getManifestPath(copy), [manifestBytes]);
  await writeImage(getImagePath(copy));
}

/** Also deletes the files that an interrupted `writeCopy` left. */
export async function deleteCopiesExcept(
  files: FileStorage,
  retainedCopies: readonly SafetyCopy[],
): Promise<void> {
  const retainedNames = new Set(retainedCopies.map(formatCopyName));
  const fileNames = await files.listFiles(COPY_DIRECTORY);
  // ".db" sorts before ".json", so an interruption leaves no image without its manifest.
  for (const fileName of fileNames.sort()) {
    const copy = parseCopyFileName(fileName);
    if (copy !== null && !retainedNames.has(formatCopyName(copy))) {
      await files.deleteFile(`${COPY_DIRECTORY}/${fileName}`);
    }
  }
}
