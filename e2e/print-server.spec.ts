import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, test } from '@playwright/test';
import { getDocumentProxy } from 'unpdf';

import { PRINT_PATH } from '../dev/server/print-protocol.ts';
import { readPdfPages } from './support/files';

const A4 = { width: 595, height: 842, margin: 36 };

function postHtml(request, origin, html) {
  return request.post(PRINT_PATH, { headers: { origin }, data: { html, page: A4 } });
}

test('prints at the requested page size', async ({ request, baseURL }) => {
  const response = await postHtml(request, baseURL, '<p>Packet</p>');

  const pdf = await getDocumentProxy(new Uint8Array(await response.body()));
  const { width, height } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  expect(Math.abs(width - A4.width)).toBeLessThan(1.5);
  expect(Math.abs(height - A4.height)).toBeLessThan(1.5);
});

test('runs no script in the HTML', async ({ request, baseURL }) => {
  const html = '<p>Static</p><script>document.write("Scripted")</script>';

  const response = await postHtml(request, baseURL, html);

  expect(await readPdfPages(await response.body())).toEqual(['Static']);
});

test('loads no resource that the HTML names', async ({ request, baseURL }) => {
  const requestedUrls = [];
  const imageServer = createServer((imageRequest, imageResponse) => {
    requestedUrls.push(imageRequest.url);
    imageResponse.end();
  });
  await once(imageServer.listen(0, '127.0.0.1'), 'listening');
  const html = `<img src="http://127.0.0.1:${imageServer.address().port}/image.png">`;

  const response = await postHtml(request, baseURL, html);
  imageServer.close();

  await expect(response).toBeOK();
  expect(requestedUrls).toEqual([]);
});

test('refuses a page of another origin', async ({ request }) => {
  const response = await postHtml(request, 'https://example.com', '<p>Packet</p>');

  expect(response.status()).toBe(403);
});

test('refuses a request without HTML', async ({ request, baseURL }) => {
  const response = await postHtml(request, baseURL, undefined);

  expect(response.status()).toBe(400);
});
