import type { IncomingMessage, ServerResponse } from 'node:http';

import getRawBody from 'raw-body';

import { PRINT_PATH, printRequestSchema, type PrintRequest } from './print-protocol.ts';
import { renderPdf } from './render-pdf.ts';

const MAX_BODY_BYTES = 32 * 1024 * 1024;
const LOOPBACK_ADDRESSES = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOOPBACK_HOSTNAMES = ['127.0.0.1', '[::1]', 'localhost'];

/** What the dev and preview servers add to a static site: isolation headers and printing. */
export function handleDevRequest(
  request: IncomingMessage,
  response: ServerResponse,
  next: () => void,
): void {
  // expo-sqlite's synchronous API needs SharedArrayBuffer, which needs cross-origin isolation.
  response.setHeader('Cross-Origin-Opener-Policy', 'same-origin');
  response.setHeader('Cross-Origin-Embedder-Policy', 'require-corp');

  if (request.method === 'POST' && request.url === PRINT_PATH) {
    handlePrintRequest(request, response).catch((error: unknown) => {
      console.error(error);
      sendError(response, 500, String(error));
    });
  } else {
    next();
  }
}

async function handlePrintRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  if (!isFromLocalPage(request)) {
    sendError(response, 403, 'Only a same-origin page on a loopback address may print');
    return;
  }

  let printRequest: PrintRequest;
  try {
    const body = await getRawBody(request, { limit: MAX_BODY_BYTES, encoding: 'utf-8' });
    printRequest = printRequestSchema.assert(JSON.parse(body));
  } catch (error) {
    sendError(response, 400, String(error));
    return;
  }

  const pdf = await renderPdf(printRequest);
  response.writeHead(200, { 'Content-Type': 'application/pdf' }).end(pdf);
}

/** Metro listens on every interface, and any website can POST to localhost. */
function isFromLocalPage({ socket, headers }: IncomingMessage): boolean {
  const origin = URL.parse(headers.origin ?? '');
  return (
    LOOPBACK_ADDRESSES.includes(socket.remoteAddress ?? '') &&
    origin !== null &&
    origin.host === headers.host &&
    LOOPBACK_HOSTNAMES.includes(origin.hostname)
  );
}

function sendError(response: ServerResponse, statusCode: number, message: string): void {
  response.writeHead(statusCode, { 'Content-Type': 'text/plain; charset=utf-8' }).end(message);
}
