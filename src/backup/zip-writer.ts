import { Zip, ZipPassThrough } from 'fflate';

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
  const zip = new Zip((error, chunk) => {
    if (error !== null) throw error;
    output.push(chunk);
  });

  for await (const { name, chunks } of inputs) {
    const entry = new ZipPassThrough(name);
    entry.mtime = modifiedAt;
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
