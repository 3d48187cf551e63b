import { expect, type Page } from '@playwright/test';

import { POOL_DIRECTORY, POOL_HEADER_BYTES } from '../../dev/browser/database-pool';

const LOCK_RELEASE_TIMEOUT_MS = 30_000;

/** Leaves the app, then overwrites 4,096 bytes of its database from `offset`. */
export async function damageDatabase(page: Page, offset: number) {
  await page.route('/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  const target = { directoryName: POOL_DIRECTORY, position: POOL_HEADER_BYTES + offset };
  // The app's worker releases its file locks shortly after the page has gone.
  await expect(() => page.evaluate(overwriteDatabase, target)).toPass({
    timeout: LOCK_RELEASE_TIMEOUT_MS,
  });
}

/** Deletes the demo ledger's PDF files, and leaves their records. */
export async function deleteDemoPackets(page: Page) {
  await page.evaluate(async () => {
    const rootDirectory = await navigator.storage.getDirectory();
    const dataDirectory = await rootDirectory.getDirectoryHandle('demo');
    await dataDirectory.removeEntry('packets', { recursive: true });
  });
}

/** Searches the raw bytes of every file in the browser's private file system. */
export function listFilesContaining(page: Page, text: string): Promise<string[]> {
  return page.evaluate(async (searchText) => {
    async function* searchDirectory(directory) {
      for await (const entry of directory.values()) {
        if (entry.kind === 'directory') yield* searchDirectory(entry);
        else if ((await (await entry.getFile()).text()).includes(searchText)) yield entry.name;
      }
    }
    return Array.fromAsync(searchDirectory(await navigator.storage.getDirectory()));
  }, text);
}

async function overwriteDatabase({ directoryName, position }) {
  const root = await navigator.storage.getDirectory();
  for await (const handle of (await root.getDirectoryHandle(directoryName)).values()) {
    if ((await handle.getFile()).size <= position) continue;
    const writable = await handle.createWritable({ keepExistingData: true });
    await writable.write({ type: 'write', position, data: 'DAMAGED!'.repeat(512) });
    await writable.close();
  }
}
