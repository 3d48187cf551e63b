import type { Page } from '@playwright/test';

export const LOCATION_TEXT = 'exif:GPSLatitude="51,30.4N"';

const APP1_MARKER = 0xffe1;
const MARKER_BYTES = 2;

/** A 12-megapixel JPEG of printed lines, with `LOCATION_TEXT` in its metadata. */
export async function createReceiptPhoto(page: Page) {
  const dataUrl = await page.evaluate(drawReceipt);
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  const xmp = Buffer.from(`http://ns.adobe.com/xap/1.0/\0<rdf:Description ${LOCATION_TEXT}/>`);
  const segmentHeader = Buffer.alloc(4);
  segmentHeader.writeUInt16BE(APP1_MARKER);
  segmentHeader.writeUInt16BE(xmp.length + 2, MARKER_BYTES);
  return Buffer.concat([
    jpeg.subarray(0, MARKER_BYTES),
    segmentHeader,
    xmp,
    jpeg.subarray(MARKER_BYTES),
  ]);
}

function drawReceipt() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 4000 });
  const context = canvas.getContext('2d');
  context.fillStyle = '#EEEAE0';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = '#333333';
  context.font = '80px monospace';
  for (let lineNumber = 1; lineNumber < 40; lineNumber += 1) {
    context.fillText(
      `${lineNumber} COPPER PIPE 15MM X 2M      ${lineNumber}.99`,
      500,
      lineNumber * 100,
    );
  }
  return canvas.toDataURL('image/jpeg', 0.95);
}
