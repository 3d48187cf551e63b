import type { File } from 'expo-file-system';

interface ContentType {
  mimeType: string;
  /** The iOS uniform type identifier. */
  UTI?: string;
}

// iOS appends an extension to a shared file unless the type's preferred one matches its name.
const CONTENT_TYPES_BY_EXTENSION: Record<string, ContentType> = {
  '.csv': { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  '.json': { mimeType: 'application/json', UTI: 'public.json' },
  '.pdf': { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  '.zip': { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export function getContentType(file: File): ContentType {
  return CONTENT_TYPES_BY_EXTENSION[file.extension] ?? { mimeType: 'application/octet-stream' };
}
