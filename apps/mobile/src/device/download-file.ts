import type { DownloadRequest, DownloadResult, LocalFile } from './device';

/** A stored file's type is known only from the response, and iOS shares a file by its extension. */
const EXTENSIONS_BY_MIME_TYPE: Record<string, string> = {
  'application/pdf': '.pdf',
  'image/jpeg': '.jpg',
};

export interface FileContent {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

/** Uses `fetch` because expo-file-system's download exposes no status or body on an HTTP error. */
export async function downloadFile(
  { url, headers, fileName, signal }: DownloadRequest,
  writeFile: (file: FileContent) => LocalFile | Promise<LocalFile>,
): Promise<DownloadResult> {
  const response = await fetch(url, { headers, signal });
  if (!response.ok) return { ok: false, status: response.status, body: await response.text() };

  const contentType = response.headers.get('content-type') ?? 'application/octet-stream';
  const mimeType = contentType.replace(/;.*/, '');
  const extension = EXTENSIONS_BY_MIME_TYPE[mimeType] ?? '';
  const file = await writeFile({
    name: fileName.endsWith(extension) ? fileName : fileName + extension,
    mimeType,
    content: new Uint8Array(await response.arrayBuffer()),
  });
  return { ok: true, file };
}
