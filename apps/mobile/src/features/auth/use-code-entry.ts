import { useMutation } from '@tanstack/react-query';

import { hasErrorCode, useErrorMessage } from '../../api';
import { useDevice } from '../../device';
import { CODE_RULE, useValidatedForm } from '../../ui';

export interface CodeEntryOptions {
  sendCode: () => Promise<{ resendAfterSeconds: number }>;
  /** Runs the command that the code authorizes, and rejects with that command's error. */
  redeemCode: (code: string) => Promise<unknown>;
}

export type CodeEntryState = ReturnType<typeof useCodeEntry>;

/** The state of a one-time code form, which `CodeEntry` renders. */
export function useCodeEntry({ sendCode, redeemCode }: CodeEntryOptions) {
  const { haptics } = useDevice();
  const getErrorMessage = useErrorMessage();
  const form = useValidatedForm({ code: CODE_RULE }, { code: '' });

  const redemption = useMutation({
    mutationFn: (code: string) => redeemCode(code),
    onError(error) {
      haptics.playFeedback('error');
      if (!hasErrorCode(error, 'CODE_INCORRECT', 'CODE_LOCKED')) return;
      form.reset();
      if (error.code === 'CODE_INCORRECT') {
        form.setError('code', { message: getErrorMessage(error) });
      }
    },
  });

  const delivery = useMutation({
    mutationFn: () => sendCode(),
    onMutate() {
      form.reset();
      redemption.reset();
    },
  });

  const submitCode = form.handleSubmit(({ code }) => {
    if (!redemption.isPending) redemption.mutate(code);
  });

  return { control: form.control, delivery, redemption, submitCode };
}
