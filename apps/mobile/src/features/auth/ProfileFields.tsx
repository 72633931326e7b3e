import { useTranslation } from 'react-i18next';

import { DateField, Stack, TextField } from '../../ui';
import type { ProfileForm } from './use-profile-form';

interface ProfileFieldsProps {
  form: ProfileForm;
  /** The server refuses a new name or date of birth once KYC is submitted. */
  isIdentityLocked?: boolean;
}

export function ProfileFields({ form, isIdentityLocked = false }: ProfileFieldsProps) {
  const { t } = useTranslation();

  return (
    <Stack gap="lg">
      <TextField
        control={form.control}
        name="name"
        label={t('auth.profile.name')}
        hint={t('auth.profile.nameHint')}
        readOnly={isIdentityLocked}
        autoCapitalize="words"
        autoComplete="name"
        onNext={() => form.setFocus('dateOfBirth')}
      />
      <DateField
        control={form.control}
        name="dateOfBirth"
        label={t('auth.profile.dateOfBirth')}
        readOnly={isIdentityLocked}
      />
      <TextField
        control={form.control}
        name="email"
        label={t('auth.profile.email')}
        hint={t('auth.profile.emailHint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
      />
    </Stack>
  );
}
