import { formatPhoneNumber, parsePhoneNumber } from '@chit/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  ConfirmSheet,
  ListRow,
  Notice,
  PHONE_RULE,
  PhoneField,
  RowGroup,
  useToast,
  useValidatedForm,
} from '../../ui';
import { useAddOperator, useUsersWithPhone } from './queries';

export function AddOperatorSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const addOperator = useAddOperator();
  const { control, handleSubmit } = useValidatedForm({ phone: PHONE_RULE }, { phone: '' });
  const phone = parsePhoneNumber(useWatch({ control, name: 'phone' }));

  function reportSuccess() {
    onClose();
    toast.showSuccess(t('operators.add.done'));
  }

  return (
    <ConfirmSheet
      visible
      title={t('operators.add.title')}
      message={t('operators.add.powers')}
      confirmLabel={t('ui.actions.add')}
      busy={addOperator.isPending}
      error={addOperator.error}
      onConfirm={handleSubmit((body) => addOperator.mutate({ body }, { onSuccess: reportSuccess }))}
      onClose={onClose}
    >
      <PhoneField control={control} name="phone" label={t('operators.add.phone')} />
      {phone !== null && <PhoneOwner phone={phone} />}
    </ConfirmSheet>
  );
}

/** Shows who signs in with `phone`, so that a mistyped digit is noticed before it grants access. */
function PhoneOwner({ phone }: { phone: string }) {
  const { t } = useTranslation();
  const users = useUsersWithPhone(phone).data?.items;
  if (users === undefined) return null;

  const owner = users.find(
    (user) => user.phone === phone && !user.isImported && user.deletedAt === null,
  );
  if (!owner) return <Notice tone="warning" message={t('operators.add.unknownNumber')} />;
  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={owner.name} />}
        title={owner.name}
        subtitle={formatPhoneNumber(phone)}
      />
    </RowGroup>
  );
}
