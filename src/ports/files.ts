export interface ReadableFile {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
  /** Reads `byteCount` bytes from `offset`. The range must lie within the file. */
  readRange(offset: number, byteCount: number): Promise<Uint8Array>;
  /** Streams the content in bounded chunks. Each call starts at the first byte. */
  readChunks(): AsyncIterable<Uint8Array>;
}

/** The app's data directory. Every path is relative to it and uses "/" as the separator. */
export interface FileStorage {
  /** Creates parent directories. `path` is replaced only after the last chunk is written. */
  writeFile(path: string, chunks: Iterable<Uint8Array> | AsyncIterable<Uint8Array>): Promise<void>;
  /** Resolves to null when the file does not exist. */
  openFile(path: string): Promise<ReadableFile | null>;
  /** File names, without the directory. A missing directory is empty. */
  listFiles(directory: string): Promise<string[]>;
  /** Does nothing when the file does not exist. */
  deleteFile(path: string): Promise<void>;
  /** Deletes every file and subdirectory of the data directory, except the file `fileName`. */
  deleteAllExcept(fileName: string): Promise<void>;
  /** A URI that an `Image` can display. */
  getImageUri(path: string): Promise<string>;
  /** Removes interrupted writes, and the copies that the pickers and the printer leave behind. */
  clearCache(): Promise<void>;
}

export interface PickedFile extends ReadableFile {
  /** Deletes the picker's temporary copy. */
  release(): Promise<void>;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Copies a stored file into a directory that the user picks, and verifies the copy. */
  saveToDirectory(path: string): Promise<'saved' | 'cancelled'>;
}
