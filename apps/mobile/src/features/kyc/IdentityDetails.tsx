import type { IdType } from '@chit/domain';
import { formatDate } from '@chit/locales';
import { useTranslation } from 'react-i18next';

import { useAppLanguage, type User } from '../../session';
import { DetailRow } from '../../ui';

interface IdentityDetailsProps {
  user: Pick<User, 'name' | 'dateOfBirth'>;
  idType: IdType;
  idNumber: string;
  pan: string;
}

/** The rows that must agree with the ID document. */
export function IdentityDetails({ user, idType, idNumber, pan }: IdentityDetailsProps) {
  const { t } = useTranslation();
  const { language } = useAppLanguage();

  return (
    <>
      {user.name !== null && <DetailRow label={t('kyc.name')} value={user.name} />}
      {user.dateOfBirth !== null && (
        <DetailRow
          label={t('kyc.dateOfBirth')}
          value={formatDate(user.dateOfBirth, language, 'date')}
        />
      )}
      <DetailRow label={t(`ui.idType.${idType}`)} value={idNumber} />
      <DetailRow label={t('kyc.pan')} value={pan} />
    </>
  );
}
