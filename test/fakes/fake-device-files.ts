import { randomUUID } from 'node:crypto';

import type { Device, LocalFile } from '../../apps/mobile/src/device/device.ts';
import { downloadFile, type FileContent } from '../../apps/mobile/src/device/download-file.ts';
import type { FakeDeviceState } from './fake-device-state.ts';

/** A valid 64 × 48 JPEG, because the server decodes every uploaded image. */
const PHOTO_BYTES = Buffer.from(
  '/9j/2wBDAAYGBgYHBgcICAcKCwoLCg8ODAwODxYQERAREBYiFRkVFRkVIh4kHhweJB42KiYmKjY+NDI0PkxERExfWl98fKf/2wBDAQYGBgYHBgcICAcKCwoLCg8ODAwODxYQERAREBYiFRkVFRkVIh4kHhweJB42KiYmKjY+NDI0PkxERExfWl98fKf/wgARCAAwAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAf/xAAWAQEBAQAAAAAAAAAAAAAAAAAAAwb/2gAMAwEAAhADEAAAAJML5AAAAAAAAAAAD//EABQQAQAAAAAAAAAAAAAAAAAAAFD/2gAIAQEAAT8AQ//EABQRAQAAAAAAAAAAAAAAAAAAADD/2gAIAQIBAT8AT//EABQRAQAAAAAAAAAAAAAAAAAAADD/2gAIAQMBAT8AT//Z',
  'base64',
);

/** Files are held in memory. Uploads and downloads are real HTTP requests. */
export function createFakeFileCapabilities(
  state: FakeDeviceState,
  isOnline: () => boolean,
): Pick<Device, 'camera' | 'files' | 'transfers'> {
  function writeFile({ name, mimeType, content }: FileContent): LocalFile {
    const bytes = Buffer.from(content);
    const uri = `file:///fake/${randomUUID()}/${name}`;
    state.fileBytesByUri.set(uri, bytes);
    return { uri, name, mimeType, sizeBytes: bytes.length };
  }

  function writePhoto(): LocalFile {
    return writeFile({ name: 'photo.jpg', mimeType: 'image/jpeg', content: PHOTO_BYTES });
  }

  function assertOnline() {
    if (!isOnline()) throw new TypeError('Network request failed');
  }

  return {
    camera: {
      async capturePhoto(subject) {
        if (state.captureStatus !== 'captured') return { status: state.captureStatus };
        state.capturedSubjects.push(subject);
        return { status: 'captured', file: writePhoto() };
      },
      async recoverPendingPhoto() {
        if (!state.hasPendingPhoto) return null;
        state.hasPendingPhoto = false;
        return writePhoto();
      },
    },
    files: {
      async pickFile() {
        const file = state.nextPickedFile;
        state.nextPickedFile = null;
        return file && writeFile(file);
      },
      hasFile: async (file) => state.fileBytesByUri.has(file.uri),
      shareFile: async (file) => void state.sharedFiles.push(file),
      async exportFile(file) {
        state.exportedFiles.push(file);
        return 'saved';
      },
      deleteFile: async (file) => void state.fileBytesByUri.delete(file.uri),
      deleteAllFiles: async () => state.fileBytesByUri.clear(),
    },
    transfers: {
      async uploadFile({ url, headers, file, onProgress, signal }) {
        assertOnline();
        const body = state.fileBytesByUri.get(file.uri);
        if (body === undefined) throw new Error(`file.uri (${file.uri}) does not exist`);
        onProgress?.(0.5);
        const response = await fetch(url, {
          method: 'POST',
          headers: { ...headers, 'content-type': 'application/octet-stream' },
          body,
          signal,
        });
        onProgress?.(1);
        return { status: response.status, body: await response.text() };
      },
      async downloadFile(request) {
        assertOnline();
        return downloadFile(request, writeFile);
      },
    },
  };
}
