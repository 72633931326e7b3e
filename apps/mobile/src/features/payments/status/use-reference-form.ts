import { parseBankReference } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../../device';
import { useValidatedForm } from '../../../ui';
import { BANK_REFERENCE_RULE } from '../bank-reference-rule';
import { useClaimBankReference, type Payment } from '../queries';

const RULES = { bankReference: BANK_REFERENCE_RULE };

export type ReferenceForm = ReturnType<typeof useReferenceForm>;

/** People often copy the bank's whole message, so this also looks at each word that has a digit. */
function findBankReference(text: string): string | undefined {
  const words = text.split(/\W+/).filter((word) => /\d/.test(word));
  return [text, ...words].map(parseBankReference).find((reference) => reference !== null);
}

/** Groups a 12-digit reference in fours, so that she can compare it with her UPI app. */
function formatBankReference(bankReference: string): string {
  return bankReference.replace(/^(\d{4})(\d{4})(\d{4})$/, '$1 $2 $3');
}

/** The form in which the payer gives, or corrects, the UTR of `payment`. */
export function useReferenceForm(payment: Payment) {
  const { t } = useTranslation();
  const { clipboard, haptics } = useDevice();
  const claim = useClaimBankReference();
  const { control, formState, handleSubmit, reset, setError, setValue } = useValidatedForm(RULES, {
    bankReference: formatBankReference(payment.claimedBankReference ?? ''),
  });

  async function pasteReference() {
    const bankReference = findBankReference(await clipboard.readText());
    if (bankReference === undefined) {
      setError('bankReference', { message: t('payments.reference.nothingToPaste') });
    } else {
      setValue('bankReference', formatBankReference(bankReference), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
  }

  const sendReference = handleSubmit((body) =>
    claim.mutate(
      { path: { paymentId: payment.id }, body },
      {
        onSuccess() {
          haptics.playFeedback('success');
          reset({ bankReference: formatBankReference(body.bankReference) });
        },
      },
    ),
  );

  // An operator who rejected the payment has already looked for the reference that it had then.
  const isAwaitingMatch =
    payment.claimedBankReference !== null && payment.failureCause !== 'Rejected';

  return {
    control,
    claim,
    hint: t(
      payment.method === 'Upi' ? 'payments.reference.upiHint' : 'payments.reference.transferHint',
    ),
    inputMode: payment.method === 'Upi' ? 'numeric' : 'text',
    isEdited: formState.isDirty,
    isSent: !formState.isDirty && (claim.isSuccess || isAwaitingMatch),
    pasteReference,
    sendReference,
  } as const;
}
