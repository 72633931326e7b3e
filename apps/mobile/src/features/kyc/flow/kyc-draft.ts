import type { IdType } from '@chit/domain';

import type { Device, LocalFile } from '../../../device';

const DRAFT_KEY = 'kycDraft';

export const KYC_STEPS = ['details', 'document', 'selfie', 'consent'] as const;
export type KycStep = (typeof KYC_STEPS)[number];

/** The fields as she typed them. */
export interface KycDetails {
  idType: IdType;
  idNumber: string;
  pan: string;
}

export interface KycDraft {
  /** Her latest submission when she started the draft. A newer one makes the draft obsolete. */
  previousSubmissionId: string | null;
  step: KycStep;
  details: KycDetails;
  document: LocalFile | null;
  selfie: LocalFile | null;
}

export function createDraft(previousSubmission: { id: string; idType: IdType } | null): KycDraft {
  return {
    previousSubmissionId: previousSubmission?.id ?? null,
    step: 'details',
    details: { idType: previousSubmission?.idType ?? 'Aadhaar', idNumber: '', pan: '' },
    document: null,
    selfie: null,
  };
}

export function saveDraft({ cache }: Device, draft: KycDraft): Promise<void> {
  return cache.setItem(DRAFT_KEY, JSON.stringify(draft));
}

async function deleteDraft({ cache, files }: Device, draft: KycDraft): Promise<void> {
  for (const photo of [draft.document, draft.selfie]) {
    if (photo !== null) await files.deleteFile(photo);
  }
  await cache.removeItem(DRAFT_KEY);
}

/** The system may have reclaimed the file since the draft was saved. */
async function findPhoto({ files }: Device, photo: LocalFile | null): Promise<LocalFile | null> {
  return photo !== null && (await files.hasFile(photo)) ? photo : null;
}

/** Adds the photo that she took if Android killed the app while the camera was open. */
async function addPendingPhoto({ camera }: Device, draft: KycDraft): Promise<KycDraft> {
  if (draft.step !== 'document' && draft.step !== 'selfie') return draft;
  const pendingPhoto = await camera.recoverPendingPhoto();
  return pendingPhoto === null ? draft : { ...draft, [draft.step]: pendingPhoto };
}

/** Returns the stored draft, or null. Deletes a draft that has been submitted, with its photos. */
export async function restoreDraft(
  device: Device,
  latestSubmissionId: string | null,
): Promise<KycDraft | null> {
  const json = await device.cache.getItem(DRAFT_KEY);
  if (json === null) return null;
  const draft = JSON.parse(json) as KycDraft;
  if (draft.previousSubmissionId !== latestSubmissionId) {
    await deleteDraft(device, draft);
    return null;
  }
  return addPendingPhoto(device, {
    ...draft,
    document: await findPhoto(device, draft.document),
    selfie: await findPhoto(device, draft.selfie),
  });
}
