import { useMutation } from '@tanstack/react-query';

import { useUpload } from '../../../api';
import { useDevice, type LocalFile, type PhotoSubject } from '../../../device';
import { useSubmitKyc } from '../queries';
import { completeIdNumber } from './id-number';
import type { KycDetails } from './kyc-draft';

/** A retry reuses an upload that has succeeded. */
async function uploadPhotoOnce(
  upload: ReturnType<typeof useUpload>,
  photo: LocalFile,
): Promise<string> {
  const { id } = upload.data ?? (await upload.mutateAsync(photo));
  return id;
}

/** A mutation that uploads both photos and then submits. `progress` runs from 0 to 1. */
export function useKycSubmission(details: KycDetails, photos: Record<PhotoSubject, LocalFile>) {
  const { haptics } = useDevice();
  const documentUpload = useUpload('KycImage');
  const selfieUpload = useUpload('KycImage');
  const submitKyc = useSubmitKyc();

  const submission = useMutation({
    async mutationFn() {
      const documentFileId = await uploadPhotoOnce(documentUpload, photos.document);
      const selfieFileId = await uploadPhotoOnce(selfieUpload, photos.selfie);
      const idNumber = completeIdNumber(details);
      await submitKyc.mutateAsync({
        body: { ...details, idNumber, documentFileId, selfieFileId, hasConsented: true },
      });
    },
    onSuccess: () => haptics.playFeedback('success'),
  });

  return { ...submission, progress: (documentUpload.progress + selfieUpload.progress) / 2 };
}
