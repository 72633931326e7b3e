import { File, UploadType } from 'expo-file-system';

import type { Transfers } from '../device';
import { downloadFile } from '../download-file';
import { writeFile } from './file-storage';

export const transfers: Transfers = {
  async uploadFile({ url, headers, file, onProgress, signal }) {
    const { status, body } = await new File(file.uri).upload(url, {
      httpMethod: 'POST',
      uploadType: UploadType.BINARY_CONTENT,
      headers: { ...headers, 'Content-Type': 'application/octet-stream' },
      // iOS's default background session waits for a connection instead of failing.
      sessionType: 'foreground',
      onProgress({ bytesSent, totalBytes }) {
        if (totalBytes > 0) onProgress?.(bytesSent / totalBytes);
      },
      signal,
    });
    return { status, body };
  },
  downloadFile: (request) => downloadFile(request, writeFile),
};
