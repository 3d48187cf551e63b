import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

/** Access to the temporary files whose URIs the picker and the manipulator return. */
export interface ImageFiles {
  readBytes(uri: string): Promise<Uint8Array>;
  deleteFile(uri: string): void;
}

type SourceImage = Pick<ImagePickerAsset, 'uri' | 'width' | 'height'>;

interface Encoding {
  /** Limits the area rather than an edge, so that a long till receipt keeps a legible width. */
  maxPixelCount: number;
  quality: number;
}

const MAX_PHOTO_BYTES = 240_000;
/** A longer edge may exceed the maximum texture size of the GPU that displays the photo. */
const MAX_EDGE_PIXELS = 8192;

const BEST_ENCODING: Encoding = { maxPixelCount: 3_000_000, quality: 0.6 };
/** Quality drops before resolution: small print survives JPEG artefacts better than scaling. */
const SMALLER_ENCODINGS: Encoding[] = [
  { maxPixelCount: 3_000_000, quality: 0.35 },
  { maxPixelCount: 2_000_000, quality: 0.3 },
  { maxPixelCount: 1_400_000, quality: 0.25 },
];

/**
 * Returns the first encoding that fits `MAX_PHOTO_BYTES`, or else the smallest. The manipulator
 * encodes pixels only, so the original's EXIF data, with its location, is dropped.
 */
export async function compressPhoto(source: SourceImage, files: ImageFiles): Promise<Uint8Array> {
  let jpeg = await encodeJpeg(source, BEST_ENCODING, files);
  for (const encoding of SMALLER_ENCODINGS) {
    if (jpeg.length <= MAX_PHOTO_BYTES) break;
    jpeg = await encodeJpeg(source, encoding, files);
  }
  return jpeg;
}

async function encodeJpeg(
  source: SourceImage,
  encoding: Encoding,
  files: ImageFiles,
): Promise<Uint8Array> {
  const uri = await saveScaledCopy(source, encoding);
  try {
    return await files.readBytes(uri);
  } finally {
    files.deleteFile(uri);
  }
}

async function saveScaledCopy(source: SourceImage, encoding: Encoding): Promise<string> {
  // Bounds apply while decoding, so the full-size bitmap is never in memory. Equal bounds hold
  // whichever way the EXIF orientation rotates the image.
  const maxEdge = getMaxEdge(source, encoding.maxPixelCount);
  const context = ImageManipulator.manipulate(source.uri, {
    maxWidth: maxEdge,
    maxHeight: maxEdge,
  });
  const image = await context.renderAsync().finally(() => context.release());
  const { uri } = await image
    .saveAsync({ format: SaveFormat.JPEG, compress: encoding.quality })
    .finally(() => image.release());
  return uri;
}

function getMaxEdge({ width, height }: SourceImage, maxPixelCount: number): number {
  const shortEdge = Math.min(width, height);
  // The picker reports a size of 0 or -1 when it cannot read the image's header.
  const aspectRatio = shortEdge > 0 ? Math.max(width, height) / shortEdge : 1;
  return Math.min(MAX_EDGE_PIXELS, Math.round(Math.sqrt(maxPixelCount * aspectRatio)));
}
