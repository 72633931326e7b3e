import { parseUpiAddress } from '@chit/domain';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import { useCurrentUser, useSessionStore, type User } from '../../session';
import {
  buildOptionalRule,
  buildParserRule,
  EditorScreen,
  IntroductionCard,
  TextField,
  useFormExit,
  useValidatedForm,
} from '../../ui';
import { useSaveUpiAddress } from './queries';

const RULES = {
  upiAddress: buildOptionalRule(buildParserRule(parseUpiAddress, 'errors.WALLET_ADDRESS_INVALID')),
};

export function UpiAddressScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { saveUser } = useSessionStore();
  const saveAddress = useSaveUpiAddress();
  const { control, handleSubmit, formState } = useValidatedForm(RULES, {
    upiAddress: user.upiAddress ?? '',
  });
  const { discardSheet, closeForm } = useFormExit(formState.isDirty);

  function handleSuccess(savedUser: User) {
    void saveUser(savedUser);
    closeForm(t(savedUser.upiAddress === null ? 'settings.upi.removed' : 'settings.upi.saved'));
  }

  const submitForm = handleSubmit((body) =>
    saveAddress.mutate({ body }, { onSuccess: handleSuccess }),
  );

  return (
    <EditorScreen title={t('settings.upi.title')} command={saveAddress} onSave={submitForm}>
      <IntroductionCard
        icon={Wallet}
        title={t('settings.upi.benefit')}
        message={t('settings.upi.purpose')}
      />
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
    </EditorScreen>
  );
}
