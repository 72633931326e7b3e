import { useCallback, useEffect } from 'react';

import { useCacheItem } from '../../../api';
import { INCOMPLETE_UPLOAD } from '../../documents';
import type { Prize } from '../queries';
import type { SuretyFormInput } from './use-surety-form';

interface StoredDraft {
  /** The prize's latest surety when the draft was started. A newer one makes the draft obsolete. */
  previousSuretyId: string | null;
  input: SuretyFormInput;
}

export type SuretyDraft = ReturnType<typeof useSuretyDraft>;

/** The surety form's input, kept in the encrypted cache until it is submitted. */
export function useSuretyDraft({ membershipId, surety }: Prize) {
  const { item, isRestoring, setItem } = useCacheItem(`suretyDraft.${membershipId}`);
  const previousSuretyId = surety?.id ?? null;
  const draft = item === null ? null : (JSON.parse(item) as StoredDraft);
  const isObsolete = draft !== null && draft.previousSuretyId !== previousSuretyId;

  useEffect(() => {
    if (isObsolete) void setItem(null);
  }, [isObsolete, setItem]);

  const saveInput = useCallback(
    (input: SuretyFormInput) => {
      // An upload does not outlive its form.
      const documents = input.documents.map(({ fileId }) => ({
        fileId: fileId === INCOMPLETE_UPLOAD ? '' : fileId,
      }));
      const newDraft: StoredDraft = { previousSuretyId, input: { ...input, documents } };
      void setItem(JSON.stringify(newDraft));
    },
    [previousSuretyId, setItem],
  );

  return {
    input: isObsolete ? undefined : draft?.input,
    isRestoring,
    saveInput,
    deleteInput: () => setItem(null),
  };
}
