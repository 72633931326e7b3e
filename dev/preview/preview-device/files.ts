import type { Files, LocalFile, PickedFileKind } from '@chit/mobile/src/device';
import type { FileContent } from '@chit/mobile/src/device/download-file';

const ACCEPTED_EXTENSIONS: Record<PickedFileKind, string> = {
  pdf: '.pdf',
  pdfOrImage: '.pdf,.jpg,.jpeg,.png',
  spreadsheet: '.csv,.txt,.xls,.xlsx',
};

const objectUrls = new Set<string>();

function storeFile(file: File): LocalFile {
  const uri = URL.createObjectURL(file);
  objectUrls.add(uri);
  return { uri, name: file.name, mimeType: file.type, sizeBytes: file.size };
}

export function writeFile({ name, mimeType, content }: FileContent): LocalFile {
  return storeFile(new File([content], name, { type: mimeType }));
}

function revokeUrls(urls: string[]): Promise<void> {
  for (const url of urls) {
    URL.revokeObjectURL(url);
    objectUrls.delete(url);
  }
  return Promise.resolve();
}

function pickFile(kind: PickedFileKind): Promise<LocalFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = ACCEPTED_EXTENSIONS[kind];
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? storeFile(file) : null);
    });
    input.click();
  });
}

function saveToDownloads(file: LocalFile): Promise<void> {
  const link = document.createElement('a');
  link.href = file.uri;
  link.download = file.name;
  link.click();
  return Promise.resolve();
}

export const files: Files = {
  pickFile,
  hasFile: ({ uri }) => Promise.resolve(uri.startsWith('data:') || objectUrls.has(uri)),
  shareFile: saveToDownloads,
  exportFile: (file) => saveToDownloads(file).then(() => 'saved'),
  deleteFile: ({ uri }) => revokeUrls([uri]),
  deleteAllFiles: () => revokeUrls([...objectUrls]),
};
