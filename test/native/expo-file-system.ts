// expo-file-system on a temporary directory. It refuses what either platform's native code refuses.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import nodePath from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

// The space exercises URI encoding.
const rootPath = fs.mkdtempSync(nodePath.join(tmpdir(), 'app sandbox-'));

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

class Entry {
  path: string;

  constructor(base: string | Entry, ...segments: string[]) {
    this.path = nodePath.join(
      typeof base === 'string' ? fileURLToPath(base) : base.path,
      ...segments,
    );
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get name() {
    return nodePath.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  get parentDirectory() {
    return new Directory(this, '..');
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

export class File extends Entry {
  get extension() {
    return nodePath.extname(this.path);
  }

  get size() {
    return fs.statSync(this.path).size;
  }

  create({ intermediates = false } = {}) {
    if (intermediates) fs.mkdirSync(this.parentDirectory.path, { recursive: true });
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }

  open(mode: string) {
    const descriptor = fs.openSync(this.path, mode === FileMode.ReadOnly ? 'r' : 'r+');
    return {
      offset: 0,
      async readBytes(length: number) {
        const buffer = new Uint8Array(length);
        const byteCount = fs.readSync(descriptor, buffer, { position: this.offset });
        this.offset += byteCount;
        return buffer.subarray(0, byteCount);
      },
      writeBytes: async (bytes: Uint8Array) => fs.writeFileSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }

  async bytes() {
    return new Uint8Array(fs.readFileSync(this.path));
  }

  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }

  async digest(algorithm: string) {
    return createHash(algorithm).update(fs.readFileSync(this.path)).digest('hex');
  }

  async move(destination: File, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error(`${destination.uri} already exists`);
    fs.renameSync(this.path, destination.path);
    this.path = destination.path;
  }
}

export class Directory extends Entry {
  static pickDirectoryAsync = jest.fn(async () => pickedDirectory);

  get uri() {
    return pathToFileURL(nodePath.join(this.path, '/')).href;
  }

  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }

  createFile(name: string) {
    const file = new File(this, name);
    file.create();
    return file;
  }

  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

const rootUri = pathToFileURL(rootPath).href;

export const Paths = {
  document: new Directory(rootUri, 'Documents'),
  cache: new Directory(rootUri, 'Caches'),
  parse: (entry: Entry) => nodePath.parse(entry.path),
};

/** What the directory picker returns. */
export const pickedDirectory = new Directory(rootUri, 'Picked');

export function resetFileSystem() {
  for (const directory of [Paths.document, Paths.cache, pickedDirectory]) {
    fs.rmSync(directory.path, { recursive: true, force: true });
    directory.create();
  }
}

export function writeTestFile(directory: Directory, path: string, content: string | Uint8Array) {
  const file = new File(directory, path);
  file.create({ intermediates: true });
  fs.writeFileSync(file.path, content);
  return file;
}

/** The relative paths of all files below `directory`. */
export function listFilePaths(directory: Directory): string[] {
  return directory
    .list()
    .flatMap((entry) =>
      entry instanceof File
        ? entry.name
        : listFilePaths(entry).map((path) => `${entry.name}/${path}`),
    );
}
