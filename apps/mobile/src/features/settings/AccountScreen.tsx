import { formatPhoneNumber, isIdentityLocked } from '@chit/domain';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../session';
import { ListRow, Notice, RowGroup } from '../../ui';
import { ProfileFields, useProfileForm, useUpdateProfile } from '../auth';
import { SettingsFormScreen } from './SettingsFormScreen';
import { useFormExit } from './use-form-exit';

export function AccountScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const form = useProfileForm(user);
  const updateProfile = useUpdateProfile();
  const { discardSheet, closeForm } = useFormExit(form.formState.isDirty);
  const isLocked = isIdentityLocked(user.kycState);

  const saveProfile = form.handleSubmit((body) =>
    updateProfile.mutate(
      { body },
      { onSuccess: (savedUser) => closeForm(savedUser, t('settings.account.saved')) },
    ),
  );

  return (
    <SettingsFormScreen
      title={t('settings.account.title')}
      command={updateProfile}
      onSave={saveProfile}
    >
      <RowGroup>
        <ListRow
          icon={Smartphone}
          title={formatPhoneNumber(user.phone)}
          subtitle={t('settings.account.phoneHint')}
          onPress={() => router.push('/service-requests')}
        />
      </RowGroup>
      {isLocked && <Notice icon={Lock} message={t('errors.IDENTITY_LOCKED')} />}
      <ProfileFields form={form} isIdentityLocked={isLocked} />
      {discardSheet}
    </SettingsFormScreen>
  );
}
