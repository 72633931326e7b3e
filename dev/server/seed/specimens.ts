import { readFile } from 'node:fs/promises';

import { getTranslator } from '@chit/locales';
import type { Context } from '@chit/server/context.ts';
import type { FilePurpose } from '@chit/server/database/schema.generated.ts';
import { renderPdf } from '@chit/server/documents/render-pdf.ts';
import { getDocumentIssuer } from '@chit/server/modules/company/get-document-issuer.ts';
import { storeFile } from '@chit/server/modules/files/file-storage.ts';
import type { Caller } from '@chit/server/security/caller.ts';

export async function uploadKycImage(context: Context, user: Caller, name: 'document' | 'selfie') {
  const bytes = await readFile(new URL(`../../../test/fixtures/kyc/${name}.jpg`, import.meta.url));
  const { id } = await storeFile(context, user, {
    purpose: 'KycImage',
    contentType: 'image/jpeg',
    bytes,
  });
  return id;
}

export async function uploadSpecimenPdf(
  context: Context,
  user: Caller,
  purpose: FilePurpose,
  title: string,
) {
  const bytes = await renderPdf({
    language: 'en',
    issuer: await getDocumentIssuer(context, getTranslator('en')),
    title,
    subtitle: 'Specimen',
    blocks: [
      {
        type: 'paragraph',
        text: 'This specimen belongs to the demo data and has no legal effect. A firm uploads its own registered document here.',
      },
    ],
  });
  const { id } = await storeFile(context, user, { purpose, contentType: 'application/pdf', bytes });
  return id;
}
