import { formatPhoneNumber, parsePhoneNumber } from '@chit/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { useAppLanguage, useSessionStore } from '../../session';
import { Button, ListRow, navigateBack, Notice, RowGroup, Screen } from '../../ui';
import { CodeEntry } from './CodeEntry';
import { useCreateSession, useSendSignInCode } from './queries';
import { useCodeEntry } from './use-code-entry';

export function SignInCodeScreen() {
  const params = useLocalSearchParams();
  const phone = parsePhoneNumber(String(params.phone));

  if (phone === null) return <Redirect href="/sign-in" />;
  return <SignInCodeForm phone={phone} resendSeconds={Number(params.resendAfterSeconds ?? 0)} />;
}

function SignInCodeForm({ phone, resendSeconds }: { phone: string; resendSeconds: number }) {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  const { startSession } = useSessionStore();
  const sendCode = useSendSignInCode();
  const createSession = useCreateSession();
  const entry = useCodeEntry({
    sendCode: () => sendCode.mutateAsync({ body: { phone } }),
    redeemCode: (code) =>
      createSession.mutateAsync({ body: { phone, code, language } }).then(startSession),
  });

  return (
    <Screen
      title={t('auth.code.title')}
      gap="xl"
      footer={
        <Button
          label={t('auth.code.signIn')}
          requiresConnection
          busy={entry.redemption.isPending}
          onPress={entry.submitCode}
        />
      }
    >
      <RowGroup>
        <ListRow
          icon={MessageSquareText}
          title={formatPhoneNumber(phone)}
          subtitle={t('auth.code.sentBySms')}
          trailing={
            <Button variant="text" compact label={t('ui.actions.change')} onPress={navigateBack} />
          }
        />
      </RowGroup>
      <CodeEntry entry={entry} initialResendSeconds={resendSeconds} onComplete={entry.submitCode} />
      <Notice tone="primary" icon={ShieldCheck} message={t('auth.code.keepSecret')} />
    </Screen>
  );
}
