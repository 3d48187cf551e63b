import type { FileStorage } from '../../src/ports/files';
import type { Printer } from '../../src/ports/printer';
import { PRINT_PATH, type PrintRequest } from '../server/print-protocol.ts';

const PRINT_TIMEOUT_MS = 120_000;

/** Sends the HTML to the dev or preview server, which prints it in the local Chromium. */
export function createPrinter(files: FileStorage): Printer {
  return {
    printToFile: async ({ html, page, outputPath }) => {
      const response = await fetch(PRINT_PATH, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ html, page } satisfies PrintRequest),
        signal: AbortSignal.timeout(PRINT_TIMEOUT_MS),
      });
      if (!response.ok) {
        throw new Error(`POST ${PRINT_PATH} returned ${response.status}: ${await response.text()}`);
      }
      await files.writeFile(outputPath, [new Uint8Array(await response.arrayBuffer())]);
    },
  };
}
