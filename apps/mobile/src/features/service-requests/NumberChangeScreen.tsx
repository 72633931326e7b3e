import { formatPhoneNumber } from '@chit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../session';
import { Card, DetailRow, PhoneField, Screen, useValidatedForm } from '../../ui';
import { NewNumberCodeSheet } from './NewNumberCodeSheet';
import { buildOtherPhoneRule } from './phone-rule';
import { useRequestNumberChange, useRequests } from './queries';
import { RequestIntroduction } from './RequestIntroduction';
import { SendCodeButton } from './SendCodeButton';
import { useRequestFormExit } from './use-request-form-exit';

export function NumberChangeScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { data: requests = [] } = useRequests();
  const requestChange = useRequestNumberChange();
  const [newPhone, setNewPhone] = useState<string | null>(null);
  const { control, handleSubmit, formState } = useValidatedForm(
    { phone: buildOtherPhoneRule(user.phone) },
    { phone: '' },
  );
  const { discardSheet, openRequest } = useRequestFormExit(formState.isDirty);

  return (
    <Screen
      title={t('ui.serviceRequestType.NumberChange')}
      gap="lg"
      footer={
        <SendCodeButton
          requests={requests}
          basePath="/service-requests"
          onPress={handleSubmit(({ phone }) => setNewPhone(phone))}
        />
      }
    >
      <RequestIntroduction type="NumberChange" />
      <Card>
        <DetailRow
          label={t('serviceRequests.fields.currentPhone')}
          value={formatPhoneNumber(user.phone)}
        />
      </Card>
      <PhoneField
        control={control}
        name="phone"
        isOwnNumber
        label={t('serviceRequests.fields.newPhone')}
        hint={t('serviceRequests.fields.newPhoneHint')}
      />
      {newPhone !== null && (
        <NewNumberCodeSheet
          phone={newPhone}
          createRequest={(code) => requestChange.mutateAsync({ body: { phone: newPhone, code } })}
          onCreated={openRequest}
          onClose={() => setNewPhone(null)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
