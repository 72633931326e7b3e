import type { FilePurpose } from '@chit/server/database/schema.generated.ts';
import { renderPdf } from '@chit/server/documents/render-pdf.ts';
import { storeFile } from '@chit/server/modules/files/file-storage.ts';
import type { Caller } from '@chit/server/security/caller.ts';

import type { TestServer } from '../server/test-server.ts';

let samplePdf: Promise<Buffer> | undefined;

export function getSamplePdf() {
  samplePdf ??= renderPdf({
    language: 'en',
    issuer: { name: 'Sample Chits & Co', details: ['12, Usman Road, T. Nagar, Chennai'] },
    title: 'Specimen document',
    blocks: [{ type: 'paragraph', text: 'This specimen has no legal effect.' }],
  });
  return samplePdf;
}

/** Stores a PDF as an upload of `creator`, and returns its file id. */
export async function createPdfFile(server: TestServer, creator: Caller, purpose: FilePurpose) {
  const file = { purpose, contentType: 'application/pdf', bytes: await getSamplePdf() };
  const { id } = await storeFile(server.context, creator, file);
  return id;
}
