import type { Page } from '@playwright/test';

import { PRINT_PATH } from '../../dev/server/print-protocol.ts';

/** Makes the next INSERT, UPDATE or DELETE throw. */
export async function failNextWrite(page: Page) {
  await page.evaluate(() => {
    globalThis.shouldFailNextWrite = true;
  });
}

export async function failNextPrint(page: Page) {
  await page.route(PRINT_PATH, (route) => route.fulfill({ status: 500 }), { times: 1 });
}

/** Intercepts the messages to expo-sqlite's worker. Must run before the app loads. */
export async function installWriteFailureHook(page: Page) {
  await page.addInitScript(() => {
    const UNKNOWN_STATEMENT_ID = -1;
    const writeStatementIds = new Set();
    const { postMessage } = Worker.prototype;

    Worker.prototype.postMessage = function (message, ...options) {
      const { type, data } = message;
      if (type === 'prepare' && /^\s*(insert|update|delete)\b/i.test(data.source)) {
        writeStatementIds.add(data.nativeStatementId);
      }
      const isWrite = type === 'run' && writeStatementIds.has(data.nativeStatementId);
      if (isWrite && globalThis.shouldFailNextWrite) {
        globalThis.shouldFailNextWrite = false;
        data.nativeStatementId = UNKNOWN_STATEMENT_ID;
      }
      postMessage.call(this, message, ...options);
    };
  });
}
