import { useTranslation } from 'react-i18next';

import { Button, Card, ErrorNotice, Notice, TextField } from '../../../ui';
import type { ReferenceForm } from './use-reference-form';

/** The 22 characters of an RTGS reference, with room for spaces. */
const MAXIMUM_INPUT_LENGTH = 30;

export function ReferenceCard({ form, label }: { form: ReferenceForm; label: string }) {
  const { t } = useTranslation();

  return (
    <Card>
      <TextField
        control={form.control}
        name="bankReference"
        label={label}
        hint={form.hint}
        inputMode={form.inputMode}
        autoCapitalize="characters"
        maxLength={MAXIMUM_INPUT_LENGTH}
        action={{ label: t('payments.reference.paste'), onPress: form.pasteReference }}
      />
      {form.isSent && <Notice tone="success" message={t('payments.reference.sent')} />}
    </Card>
  );
}

export function SendReferenceButton({ form }: { form: ReferenceForm }) {
  const { t } = useTranslation();

  return (
    <>
      <ErrorNotice error={form.claim.error} />
      <Button
        label={t('payments.reference.send')}
        busy={form.claim.isPending}
        requiresConnection
        onPress={form.sendReference}
      />
    </>
  );
}
