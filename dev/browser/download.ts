import type { FileStorage } from '../../src/ports/files';

export async function downloadStoredFile(files: FileStorage, path: string): Promise<void> {
  const file = await files.openFile(path);
  if (file === null) throw new Error(`Cannot download ${path}: the file does not exist`);
  const bytes = await file.readBytes();
  downloadFile(file.name, bytes.slice());
}

export function downloadFile(name: string, content: BlobPart): void {
  const link = document.createElement('a');
  // With a generic media type the browser keeps the extension of `name`.
  link.href = URL.createObjectURL(new Blob([content], { type: 'application/octet-stream' }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}
