import { randomUUID } from 'node:crypto';

import { Paths, writeTestFile } from './expo-file-system';

export const getDocumentAsync = jest.fn(async () => ({ canceled: true, assets: null }));

/** Makes the next document picker return this file instead of being cancelled. */
export function setNextPickedFile(name: string, content: string | Uint8Array) {
  getDocumentAsync.mockImplementationOnce(async () => {
    const { uri, size } = writeTestFile(Paths.cache, `DocumentPicker/${randomUUID()}`, content);
    return { canceled: false, assets: [{ name, uri, size }] };
  });
}
