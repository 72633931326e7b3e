import { listTransferFields, type Transfer } from '@chit/locales';
import { useTranslation } from 'react-i18next';

import { DetailRow, Stack } from '../../ui';

export function TransferFields({ transfer }: { transfer: Transfer }) {
  const { t } = useTranslation();

  return (
    <Stack gap="sm">
      {listTransferFields(t, transfer).map((field) => (
        <DetailRow key={field.label} {...field} />
      ))}
    </Stack>
  );
}
