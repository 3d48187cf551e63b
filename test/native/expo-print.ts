import { randomUUID } from 'node:crypto';

import { Paths, writeTestFile } from './expo-file-system';

/** The file that it leaves in the cache holds the HTML itself. */
export const printToFileAsync = jest.fn(async ({ html }) => {
  const { uri } = writeTestFile(Paths.cache, `Print/${randomUUID()}.pdf`, html);
  return { uri, numberOfPages: 1 };
});
