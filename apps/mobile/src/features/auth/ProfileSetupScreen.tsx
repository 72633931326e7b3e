import { formatPhoneNumber } from '@chit/domain';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';

import { useOptionalUser, useSessionStore, type User } from '../../session';
import { Button, ListRow, RowGroup, SaveErrorNotice, Screen } from '../../ui';
import { LanguageButton } from './LanguageButton';
import { ProfileFields } from './ProfileFields';
import { useUpdateProfile } from './queries';
import { useProfileForm } from './use-profile-form';

export function ProfileSetupScreen() {
  // The route is still mounted for one render after a sign-out.
  const user = useOptionalUser();
  return user && <ProfileSetupForm user={user} />;
}

function ProfileSetupForm({ user }: { user: User }) {
  const { t } = useTranslation();
  const { saveUser, signOut } = useSessionStore();
  const updateProfile = useUpdateProfile();
  const form = useProfileForm(user);

  const submitProfile = form.handleSubmit((body) =>
    updateProfile.mutate({ body }, { onSuccess: (savedUser) => void saveUser(savedUser) }),
  );

  return (
    <Screen
      large
      title={t('auth.profile.title')}
      subtitle={t('auth.profile.subtitle')}
      headerRight={<LanguageButton />}
      gap="lg"
      footer={
        <>
          <SaveErrorNotice error={updateProfile.error} />
          <Button
            label={t('ui.actions.continue')}
            requiresConnection
            busy={updateProfile.isPending}
            onPress={submitProfile}
          />
        </>
      }
    >
      <RowGroup>
        <ListRow
          icon={BadgeCheck}
          tone="success"
          title={formatPhoneNumber(user.phone)}
          subtitle={t('auth.profile.numberConfirmed')}
          trailing={<Button variant="text" compact label={t('auth.signOut')} onPress={signOut} />}
        />
      </RowGroup>
      <ProfileFields form={form} />
    </Screen>
  );
}
