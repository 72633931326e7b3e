import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Notice } from '../../ui';
import type { RequestSummary } from './queries';

interface SendCodeButtonProps {
  /** The requests of the user whose number changes. */
  requests: Pick<RequestSummary, 'id' | 'type' | 'state'>[];
  /** The route under which those requests open. */
  basePath: string;
  onPress: () => unknown;
}

/** Leads to a waiting number change, if there is one, before an SMS is spent on a second. */
export function SendCodeButton({ requests, basePath, onPress }: SendCodeButtonProps) {
  const { t } = useTranslation();
  const waitingRequest = requests.find(
    ({ type, state }) => type === 'NumberChange' && (state === 'Open' || state === 'InReview'),
  );

  if (waitingRequest === undefined) {
    return <Button label={t('auth.signIn.sendCode')} requiresConnection onPress={onPress} />;
  }
  return (
    <Notice
      tone="warning"
      message={t('errors.REQUEST_ALREADY_OPEN')}
      onPress={() => router.push(`${basePath}/${waitingRequest.id}`)}
    />
  );
}
