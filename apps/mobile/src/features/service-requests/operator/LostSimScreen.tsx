import { MAXIMUM_REQUEST_DETAILS_LENGTH } from '@chit/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  buildTextRule,
  CheckboxField,
  CONSENT_RULE,
  FieldCard,
  KycBadge,
  Notice,
  PhoneField,
  QueryBoundary,
  Screen,
  TextField,
  useValidatedForm,
} from '../../../ui';
import { ProfileCard } from '../../subscribers/ProfileCard';
import { useSubscriber, type Subscriber } from '../../subscribers/queries';
import { NewNumberCodeSheet } from '../NewNumberCodeSheet';
import { buildOtherPhoneRule } from '../phone-rule';
import { SendCodeButton } from '../SendCodeButton';
import { useRequestFormExit } from '../use-request-form-exit';
import { useStartLostSimRequest } from './queries';

const QUEUE_PATH = '/operator/service-requests';

export function LostSimScreen() {
  const { t } = useTranslation();
  const { userId } = useLocalSearchParams<{ userId: string }>();
  const query = useSubscriber(userId);

  return (
    <QueryBoundary
      title={t('serviceRequests.lostSim.title')}
      query={query}
      skeleton={['summary', 'notice', 'fieldCard']}
    >
      {(subscriber) => <LostSimForm subscriber={subscriber} />}
    </QueryBoundary>
  );
}

function LostSimForm({ subscriber }: { subscriber: Subscriber }) {
  const { t } = useTranslation();
  const startRequest = useStartLostSimRequest();
  const [change, setChange] = useState<{ phone: string; details: string } | null>(null);
  const { control, handleSubmit, formState } = useValidatedForm(
    {
      details: buildTextRule({ maxLength: MAXIMUM_REQUEST_DETAILS_LENGTH }),
      phone: buildOtherPhoneRule(subscriber.phone),
      isIdentityChecked: CONSENT_RULE,
    },
    { details: '', phone: '', isIdentityChecked: false },
  );
  const { discardSheet, openRequest } = useRequestFormExit(formState.isDirty, QUEUE_PATH);
  const path = { userId: subscriber.id };
  const kycAction = {
    label: t('serviceRequests.lostSim.compareKyc'),
    onPress: () => router.push(`/operator/kyc/${subscriber.id}`),
  };

  return (
    <Screen
      title={t('serviceRequests.lostSim.title')}
      gap="lg"
      footer={
        <SendCodeButton
          requests={subscriber.serviceRequests}
          basePath={QUEUE_PATH}
          onPress={handleSubmit(({ phone, details }) => setChange({ phone, details }))}
        />
      }
    >
      <ProfileCard user={subscriber}>
        <KycBadge state={subscriber.kycState} />
      </ProfileCard>
      <Notice
        tone="warning"
        message={t('serviceRequests.lostSim.instructions')}
        action={subscriber.kycSubmission === null ? undefined : kycAction}
      />
      <FieldCard>
        <TextField
          control={control}
          name="details"
          label={t('serviceRequests.lostSim.check')}
          hint={t('serviceRequests.lostSim.checkHint')}
        />
        <PhoneField
          control={control}
          name="phone"
          label={t('serviceRequests.fields.newPhone')}
          hint={t('serviceRequests.fields.newPhoneHint')}
        />
        <CheckboxField
          control={control}
          name="isIdentityChecked"
          label={t('serviceRequests.lostSim.declaration')}
        />
      </FieldCard>
      {change && (
        <NewNumberCodeSheet
          phone={change.phone}
          createRequest={(code) => startRequest.mutateAsync({ path, body: { ...change, code } })}
          onCreated={openRequest}
          onClose={() => setChange(null)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
