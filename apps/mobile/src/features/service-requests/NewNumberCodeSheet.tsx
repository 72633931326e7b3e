import { useTranslation } from 'react-i18next';

import { FreshCodeSheet } from '../auth';
import { useSendSignInCode } from '../auth/queries';

interface NewNumberCodeSheetProps {
  phone: string;
  createRequest: (code: string) => Promise<{ id: string }>;
  onCreated: (request: { id: string }) => void;
  onClose: () => void;
}

/** Sends a code to `phone` on mounting, and creates the request once that code is entered. */
export function NewNumberCodeSheet(props: NewNumberCodeSheetProps) {
  const { phone, createRequest, onCreated, onClose } = props;
  const { t } = useTranslation();
  const sendCode = useSendSignInCode();

  async function redeemCode(code: string) {
    const request = await createRequest(code);
    onClose();
    onCreated(request);
  }

  return (
    <FreshCodeSheet
      title={t('serviceRequests.fields.newPhone')}
      confirmLabel={t('serviceRequests.send')}
      recipient={{ phone, sendCode: () => sendCode.mutateAsync({ body: { phone } }) }}
      redeemCode={redeemCode}
      onClose={onClose}
    />
  );
}
