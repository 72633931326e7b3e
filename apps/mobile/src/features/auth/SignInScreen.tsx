import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../../api';
import { Button, PHONE_RULE, PhoneField, Screen, useValidatedForm } from '../../ui';
import { LanguageButton } from './LanguageButton';
import { LanguageShortcuts } from './LanguageShortcuts';
import { useSendSignInCode } from './queries';
import { WelcomeCard } from './WelcomeCard';

export function SignInScreen() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const sendCode = useSendSignInCode();
  const form = useValidatedForm({ phone: PHONE_RULE }, { phone: '' });

  const submitPhone = form.handleSubmit(({ phone }) =>
    sendCode.mutate(
      { body: { phone } },
      {
        onSuccess: ({ resendAfterSeconds }) =>
          router.navigate({ pathname: '/sign-in-code', params: { phone, resendAfterSeconds } }),
        // Shown under the field, where the keyboard cannot cover it.
        onError: (error) => form.setError('phone', { message: getErrorMessage(error) }),
      },
    ),
  );

  return (
    <Screen
      large
      title={t('auth.appName')}
      headerRight={<LanguageButton />}
      gap="xl"
      footer={
        <Button
          label={t('auth.signIn.sendCode')}
          requiresConnection
          busy={sendCode.isPending}
          onPress={submitPhone}
        />
      }
    >
      <WelcomeCard />
      <PhoneField
        control={form.control}
        name="phone"
        isOwnNumber
        label={t('auth.signIn.phone')}
        hint={t('auth.signIn.phoneHint')}
        onSubmitEditing={() => void submitPhone()}
      />
      <LanguageShortcuts />
    </Screen>
  );
}
