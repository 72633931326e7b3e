import type { DownloadRequest, DownloadResult, LocalFile } from './device';

const DOWNLOAD_TIMEOUT_MS = 120_000;

export interface FileContent {
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

/** Uses `fetch` because expo-file-system's download exposes no status or body on an HTTP error. */
export async function downloadFile(
  { url, headers, fileName }: DownloadRequest,
  writeFile: (file: FileContent) => LocalFile | Promise<LocalFile>,
): Promise<DownloadResult> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  try {
    const response = await fetch(url, { headers, signal: controller.signal });
    if (!response.ok) return { ok: false, status: response.status, body: await response.text() };

    const contentType = response.headers.get('content-type') ?? 'application/octet-stream';
    const file = await writeFile({
      name: fileName,
      mimeType: contentType.replace(/;.*/, ''),
      content: new Uint8Array(await response.arrayBuffer()),
    });
    return { ok: true, file };
  } finally {
    clearTimeout(timer);
  }
}
