import { parseUpiAddress } from '@chit/domain';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../session';
import { buildOptionalRule, buildParserRule, Notice, TextField, useValidatedForm } from '../../ui';
import { useSaveUpiAddress } from './queries';
import { SettingsFormScreen } from './SettingsFormScreen';
import { useFormExit } from './use-form-exit';

const RULES = {
  upiAddress: buildOptionalRule(buildParserRule(parseUpiAddress, 'errors.WALLET_ADDRESS_INVALID')),
};

export function UpiAddressScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const saveAddress = useSaveUpiAddress();
  const { control, handleSubmit, formState } = useValidatedForm(RULES, {
    upiAddress: user.upiAddress ?? '',
  });
  const { discardSheet, closeForm } = useFormExit(formState.isDirty);

  const submitForm = handleSubmit((body) => {
    const successMessage = t(
      body.upiAddress === null ? 'settings.upi.removed' : 'settings.upi.saved',
    );
    saveAddress.mutate(
      { body },
      { onSuccess: (savedUser) => closeForm(savedUser, successMessage) },
    );
  });

  return (
    <SettingsFormScreen title={t('settings.upi.title')} command={saveAddress} onSave={submitForm}>
      <Notice icon={Wallet} message={t('settings.upi.purpose')} />
      <TextField
        control={control}
        name="upiAddress"
        label={t('settings.upi.label')}
        hint={t('settings.upi.hint')}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
      />
      {discardSheet}
    </SettingsFormScreen>
  );
}
