import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useDevice } from '../../../device';
import { restoreDraft, saveDraft, type KycDraft } from './kyc-draft';

/** The KYC draft, or null if there is none. Every change is saved in the encrypted cache. */
export function useStoredDraft(latestSubmissionId: string | null) {
  const device = useDevice();
  const [editedDraft, setDraft] = useState<KycDraft>();
  const { data: restoredDraft = null, isPending: isRestoring } = useQuery({
    queryKey: ['kycDraft', latestSubmissionId],
    queryFn: () => restoreDraft(device, latestSubmissionId),
    networkMode: 'always',
    staleTime: 'static',
  });
  const draft = editedDraft ?? restoredDraft;

  useEffect(() => {
    if (draft !== null) saveDraft(device, draft).catch(device.crashReporter.reportError);
  }, [device, draft]);

  return { draft, setDraft, isRestoring };
}
