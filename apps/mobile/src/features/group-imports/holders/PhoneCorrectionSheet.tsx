import { useTranslation } from 'react-i18next';

import { ConfirmSheet, PHONE_RULE, PhoneField, useToast, useValidatedForm } from '../../../ui';
import { useCorrectHolderPhone } from '../queries';

interface PhoneCorrectionSheetProps {
  holderId: string;
  onClose: () => void;
}

export function PhoneCorrectionSheet({ holderId, onClose }: PhoneCorrectionSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const correction = useCorrectHolderPhone();
  const { control, handleSubmit } = useValidatedForm({ phone: PHONE_RULE }, { phone: '' });

  function finishCorrection() {
    onClose();
    toast.showSuccess(t('groupImports.phone.done'));
  }

  return (
    <ConfirmSheet
      visible
      title={t('groupImports.phone.action')}
      message={t('groupImports.phone.effect')}
      confirmLabel={t('ui.actions.save')}
      busy={correction.isPending}
      error={correction.error}
      onConfirm={handleSubmit((body) =>
        correction.mutate({ path: { userId: holderId }, body }, { onSuccess: finishCorrection }),
      )}
      onClose={onClose}
    >
      <PhoneField control={control} name="phone" label={t('auth.signIn.phone')} />
    </ConfirmSheet>
  );
}
