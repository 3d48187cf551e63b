// Chromium's canvas composes and encodes the images, so no image tool has to be installed.
import path from 'node:path';

import type { JSHandle, Page } from '@playwright/test';

const WEBP_QUALITY = 0.85;
const PDF_PIXELS_PER_POINT = 2;
const STRIP_LAYOUT = { screenWidth: 468, gap: 24, cornerRadius: 32, borderColor: '#8A8F8B' };

/** Returns a WebP of the PNG `screenshots`, side by side on a transparent background. */
export async function drawScreenStrip(page: Page, screenshots: Buffer[]) {
  const canvas = await page.evaluateHandle(
    async ({ files, screenWidth, gap, cornerRadius, borderColor }) => {
      const images = await Promise.all(files.map((bytes) => createImageBitmap(new Blob([bytes]))));
      const height = Math.round((screenWidth * images[0].height) / images[0].width);
      const strip = new OffscreenCanvas(images.length * (screenWidth + gap) - gap, height);
      const context = strip.getContext('2d');
      context.imageSmoothingQuality = 'high';
      context.strokeStyle = borderColor;
      context.lineWidth = 3;

      for (const [index, image] of images.entries()) {
        const left = index * (screenWidth + gap);
        const outline = new Path2D();
        outline.roundRect(left, 0, screenWidth, height, cornerRadius);
        context.save();
        context.clip(outline);
        context.drawImage(image, left, 0, screenWidth, height);
        context.stroke(outline);
        context.restore();
      }
      return strip;
    },
    { files: screenshots.map((buffer) => new Uint8Array(buffer)), ...STRIP_LAYOUT },
  );
  return encodeWebp(canvas);
}

/** Returns a WebP of the first page of `pdf`, drawn by the PDF.js build that unpdf ships. */
export async function drawFirstPdfPage(page: Page, pdf: Buffer) {
  await page.route('/unpdf/*', (route) =>
    route.fulfill({ path: `node_modules/unpdf/dist/${path.basename(route.request().url())}` }),
  );
  const canvas = await page.evaluateHandle(
    async ({ moduleUrl, data, scale }) => {
      const { getDocument } = await import(moduleUrl);
      const pdfDocument = await getDocument({ data }).promise;
      const pdfPage = await pdfDocument.getPage(1);
      const viewport = pdfPage.getViewport({ scale });
      const pageCanvas = new OffscreenCanvas(viewport.width, viewport.height);
      await pdfPage.render({ canvas: pageCanvas, viewport }).promise;
      return pageCanvas;
    },
    { moduleUrl: '/unpdf/pdfjs.mjs', data: new Uint8Array(pdf), scale: PDF_PIXELS_PER_POINT },
  );
  return encodeWebp(canvas);
}

function encodeWebp(canvasHandle: JSHandle<OffscreenCanvas>) {
  return canvasHandle.evaluate(async (canvas, quality) => {
    const blob = await canvas.convertToBlob({ type: 'image/webp', quality });
    return new Uint8Array(await blob.arrayBuffer());
  }, WEBP_QUALITY);
}
