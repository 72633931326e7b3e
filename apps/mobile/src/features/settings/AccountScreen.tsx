import { formatPhoneNumber, isIdentityLocked } from '@chit/domain';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';

import { useCurrentUser, useSessionStore, type User } from '../../session';
import { EditorScreen, ListRow, Notice, RowGroup, useFormExit } from '../../ui';
import { ProfileFields, useProfileForm, useUpdateProfile } from '../auth';

export function AccountScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { saveUser } = useSessionStore();
  const form = useProfileForm(user);
  const updateProfile = useUpdateProfile();
  const { discardSheet, closeForm } = useFormExit(form.formState.isDirty);
  const isLocked = isIdentityLocked(user.kycState);

  function handleSuccess(savedUser: User) {
    void saveUser(savedUser);
    closeForm(t('settings.account.saved'));
  }

  const saveProfile = form.handleSubmit((body) =>
    updateProfile.mutate({ body }, { onSuccess: handleSuccess }),
  );

  return (
    <EditorScreen title={t('settings.account.title')} command={updateProfile} onSave={saveProfile}>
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
    </EditorScreen>
  );
}
