import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';

// Creating a PDF starts a second Chromium.
const DOWNLOAD_TIMEOUT_MS = 60_000;

type Action = () => Promise<unknown>;

/** Runs `action` and returns the file that it shares or saves. Shared text is "message.txt". */
export async function captureDownload(page: Page, action: Action) {
  const [download] = await Promise.all([
    page.waitForEvent('download', { timeout: DOWNLOAD_TIMEOUT_MS }),
    action(),
  ]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

/** Runs `action` and answers the file picker that it opens with `file`. */
export async function pickFile(
  page: Page,
  file: { name: string; buffer: Buffer; mimeType?: string },
  action: Action,
) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), action()]);
  await fileChooser.setFiles({ mimeType: 'application/octet-stream', ...file });
}

/** Returns the text of each page. */
export async function readPdfPages(pdf: Uint8Array) {
  const { text } = await extractText(new Uint8Array(pdf));
  return text;
}
