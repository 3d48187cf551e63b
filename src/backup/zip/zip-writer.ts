import { Zip, ZipPassThrough } from 'fflate';

import { UserError } from '../../ledger/user-error';

// fflate writes no Zip64 records. Beyond these limits its fields overflow without an error.
const MAX_ARCHIVE_BYTES = 0xffffffff;
const MAX_ENTRY_COUNT = 0xffff;

export interface ZipInput {
  /** The path within the archive, with "/" as the separator. */
  name: string;
  chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>;
}

/**
 * Streams a zip archive, holding one chunk in memory at a time. Entries are stored without
 * compression, since nearly all of their bytes are JPEG data.
 */
export async function* writeZip(
  inputs: Iterable<ZipInput> | AsyncIterable<ZipInput>,
  modifiedAt: Date,
): AsyncGenerator<Uint8Array> {
  const output: Uint8Array[] = [];
  let archiveBytes = 0;
  let entryCount = 0;
  const zip = new Zip((error, chunk) => {
    if (error !== null) throw error;
    archiveBytes += chunk.length;
    if (archiveBytes > MAX_ARCHIVE_BYTES || entryCount > MAX_ENTRY_COUNT) {
      throw new UserError(
        'There are too many receipt photos for one file. Share the oldest ones from Tax Packet, remove them, then try again.',
      );
    }
    output.push(chunk);
  });

  for await (const { name, chunks } of inputs) {
    const entry = new ZipPassThrough(name);
    entry.mtime = modifiedAt;
    entryCount += 1;
    zip.add(entry);
    for await (const chunk of chunks) {
      entry.push(chunk);
      yield* output.splice(0);
    }
    entry.push(new Uint8Array(), true);
  }
  zip.end();
  yield* output;
}
