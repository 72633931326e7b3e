import type { CertificateType } from '@chit/domain';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet, useToast, useValidatedForm } from '../../ui';
import { FILE_RULE, FileUploadField } from '../documents';

const RULES = { fileId: FILE_RULE };

interface CertificateSheetProps {
  type: CertificateType;
  /** Says who can read the certificate. */
  message: string;
  issueCertificate: (fileId: string) => Promise<unknown>;
  onClose: () => void;
}

export function CertificateSheet({
  type,
  message,
  issueCertificate,
  onClose,
}: CertificateSheetProps) {
  const { t } = useTranslation();
  const toast = useToast();
  const { control, handleSubmit } = useValidatedForm(RULES, { fileId: '' });
  const submission = useMutation({
    mutationFn: issueCertificate,
    onSuccess() {
      onClose();
      toast.showSuccess(t('groups.certificates.saved'));
    },
  });

  return (
    <ConfirmSheet
      visible
      title={t('groups.certificates.upload')}
      message={message}
      confirmLabel={t('ui.actions.save')}
      busy={submission.isPending}
      error={submission.error}
      onConfirm={handleSubmit(({ fileId }) => submission.mutate(fileId))}
      onClose={onClose}
    >
      <FileUploadField
        control={control}
        name="fileId"
        label={t(`ui.certificateType.${type}`)}
        purpose="Certificate"
        kind="pdf"
        canView={false}
      />
    </ConfirmSheet>
  );
}
