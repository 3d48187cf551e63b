import { createHash } from 'node:crypto';

import { zipSync } from 'fflate';

import {
  createMemoryFile,
  patchZipEntry,
  PHOTO_BYTES,
  PHOTO_NAME,
  readBackupJson,
} from '../../test/support/backup-files';
import { createFilledPhone } from '../../test/support/test-phone';
import { MAX_JSON_BYTES, MAX_PHOTO_BYTES } from './format';
import { parseDocument } from './parse-document';
import { readBackup } from './read-backup';
import { writeZip } from './zip/zip-writer';

const PHOTO_PATH = `photos/${PHOTO_NAME}`;

let json;
let text;

beforeAll(async () => {
  json = readBackupJson((await createFilledPhone()).store);
  text = JSON.stringify(json, null, 2);
});

const readContent = (content) => readBackup(createMemoryFile(content));

function createZip(extraFiles = {}, options = {}) {
  const files = { 'backup.json': Buffer.from(text), [PHOTO_PATH]: PHOTO_BYTES, ...extraFiles };
  return Buffer.from(zipSync(files, options));
}

async function readPhoto(zip) {
  const { photoReaders } = await readContent(zip);
  return Buffer.from(await photoReaders.get(PHOTO_NAME)());
}

async function streamZip(files) {
  const inputs = files.map(([name, bytes]) => ({ name, chunks: [bytes] }));
  return Buffer.concat(await Array.fromAsync(writeZip(inputs, new Date(2025, 0))));
}

describe('bare JSON', () => {
  test.each([
    ['a byte order mark', () => `\ufeff${text}`],
    ['CRLF and a leading blank line', () => `\n${text}`.replaceAll('\n', '\r\n')],
    ['UTF-16', () => Buffer.from(`\ufeff${text}`, 'utf16le')],
    ['Latin-1', () => Buffer.from(text, 'latin1')],
  ])('is read after an editor saved it with %s', async (_name, getContent) => {
    expect(await readContent(getContent())).toMatchObject(parseDocument(json));
  });

  test.each([
    ['is empty', () => '', 'The file is empty'],
    ['is a PDF', () => '%PDF-1.7', "isn't a Rent Ledger backup"],
    ['is truncated', () => text.slice(0, -10), 'cut short or damaged'],
    ['is deeply nested', () => `{"a":${'['.repeat(8)}${']'.repeat(8)}}`, 'nested too deeply'],
  ])('a file that %s is refused', async (_name, getContent, expected) => {
    await expect(readContent(getContent())).rejects.toThrow(expected);
  });

  test('brackets and escaped quotes in a string do not count as nesting', async () => {
    const name = '\\"[[[[[[[[[[{{{{\\';
    const { snapshot } = await readContent(text.replace('"Flat 1"', JSON.stringify(name)));
    expect(snapshot.units[0].name).toBe(name);
  });

  test('an oversized file is refused by its size', async () => {
    const file = { ...createMemoryFile(text), sizeBytes: MAX_JSON_BYTES + 1 };
    await expect(readBackup(file)).rejects.toThrow('larger than 128 MB');
  });
});

describe('a zip', () => {
  test('a streamed photo that contains zip signatures is read intact', async () => {
    const zip = await streamZip([
      ['backup.json', Buffer.from(text)],
      [PHOTO_PATH, PHOTO_BYTES],
    ]);
    expect(await readPhoto(zip)).toEqual(PHOTO_BYTES);
  });

  test('is read after macOS zipped it again', async () => {
    const zip = zipSync({
      __MACOSX: { copy: { '._backup.json': new Uint8Array(4) } },
      copy: {
        '.DS_Store': new Uint8Array(4),
        photos: { [PHOTO_NAME]: PHOTO_BYTES },
        'backup.json': Buffer.from(text),
      },
    });
    expect(await readPhoto(zip)).toEqual(PHOTO_BYTES);
  });

  test('a large incompressible photo is read intact after deflation', async () => {
    const photo = createHash('shake256', { outputLength: 300_000 }).digest();
    const unpackedPhoto = await readPhoto(createZip({ [PHOTO_PATH]: photo }));
    expect(unpackedPhoto.equals(photo)).toBe(true);
  });

  test('is read with backslashes as separators', async () => {
    const zip = zipSync({
      'backup.json': Buffer.from(text),
      [`photos\\${PHOTO_NAME}`]: PHOTO_BYTES,
    });
    expect(await readPhoto(zip)).toEqual(PHOTO_BYTES);
  });

  test('is read with a Zip64 directory', async () => {
    const directories = Array.from({ length: 0x10000 }, (_, index) => [index, {}]);
    const zip = createZip(Object.fromEntries(directories), { level: 0 });
    expect(await readPhoto(zip)).toEqual(PHOTO_BYTES);
  });

  test('without a JSON file is not a backup', async () => {
    const zip = zipSync({ 'xl/workbook.xml': new Uint8Array(4) });
    await expect(readContent(zip)).rejects.toThrow("isn't a Rent Ledger backup");
  });

  test.each([
    ['photos/../../ledger.db', 'has an unsafe name'],
    ['/photos/a.jpg', 'has an unsafe name'],
    ['notes.txt', "doesn't belong in a backup"],
    ['second.json', "doesn't belong in a backup"],
    ['photos/nested/a.jpg', "doesn't belong in a backup"],
  ])('with an entry named %s is refused', async (name, expected) => {
    const zip = createZip({ [name]: PHOTO_BYTES });
    await expect(readContent(zip)).rejects.toThrow(`"${name}" in the zip ${expected}`);
  });

  test('with two entries of one name is refused', async () => {
    const photo = [PHOTO_PATH, PHOTO_BYTES];
    const zip = await streamZip([['backup.json', Buffer.from(text)], photo, photo]);
    await expect(readContent(zip)).rejects.toThrow('appears twice');
  });

  test('with a damaged photo is refused', async () => {
    const zip = createZip({}, { level: 0 });
    zip[zip.indexOf(PHOTO_BYTES)] ^= 1;
    await expect(readContent(zip)).rejects.toThrow(`"${PHOTO_PATH}" in the zip is damaged`);
  });

  test('with an empty photo is refused', async () => {
    const zip = createZip({ [PHOTO_PATH]: new Uint8Array() });
    await expect(readContent(zip)).rejects.toThrow('is damaged');
  });

  test('that is truncated is refused', async () => {
    await expect(readContent(createZip().subarray(0, -30))).rejects.toThrow('cut short or damaged');
  });

  test.each([
    ['encryption', { flags: 1 }, 'protected by a password'],
    ['LZMA', { compressionMethod: 14 }, 'kind of compression'],
    ['an oversized photo', { unpackedBytes: MAX_PHOTO_BYTES + 1 }, 'is too large'],
    ['less than it unpacks to', { unpackedBytes: 1 }, 'is damaged'],
  ])('that declares %s is refused', async (_name, fields, expected) => {
    const zip = createZip();
    patchZipEntry(zip, PHOTO_PATH, fields);
    await expect(readContent(zip)).rejects.toThrow(expected);
  });

  test('whose photos together unpack to far more than its size is refused', async () => {
    const names = [1, 2, 3, 4, 5].map((number) => `photos/${number}.jpg`);
    const zip = createZip(Object.fromEntries(names.map((name) => [name, PHOTO_BYTES])));
    for (const name of names) patchZipEntry(zip, name, { unpackedBytes: MAX_PHOTO_BYTES });
    await expect(readContent(zip)).rejects.toThrow('too large when unpacked');
  });
});
