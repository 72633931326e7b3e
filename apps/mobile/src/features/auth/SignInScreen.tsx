import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, PHONE_RULE, PhoneField, Screen, useValidatedForm } from '../../ui';
import { LanguageButton } from './LanguageButton';
import { LanguageShortcuts } from './LanguageShortcuts';
import { useSendSignInCode } from './queries';
import { WelcomeCard } from './WelcomeCard';

export function SignInScreen() {
  const { t } = useTranslation();
  const sendCode = useSendSignInCode();
  const form = useValidatedForm({ phone: PHONE_RULE }, { phone: '' });

  const submitPhone = form.handleSubmit(({ phone }) =>
    sendCode.mutate(
      { body: { phone } },
      {
        onSuccess: ({ resendAfterSeconds }) =>
          router.navigate({ pathname: '/sign-in-code', params: { phone, resendAfterSeconds } }),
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
        <>
          <ErrorNotice title={t('auth.signIn.notSent')} error={sendCode.error} />
          <Button
            label={t('auth.signIn.sendCode')}
            requiresConnection
            busy={sendCode.isPending}
            onPress={submitPhone}
          />
        </>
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
