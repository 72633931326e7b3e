import { calculateBidLimits, formatRupees } from '@chit/domain';
import { formatDate } from '@chit/locales';
import { useTranslation } from 'react-i18next';

import { useAppLanguage } from '../../session';
import { Card, DetailRow, Divider } from '../../ui';
import type { Group } from './queries';

type Terms = Pick<
  Group,
  | 'chitValuePaise'
  | 'commissionBasisPoints'
  | 'capBasisPoints'
  | 'foremanMonthNumber'
  | 'startDate'
  | 'registrationNumber'
  | 'branchName'
>;

export function GroupTerms({ group }: { group: Terms }) {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  const { commissionPaise, capPaise } = calculateBidLimits(group);

  return (
    <Card gap="sm">
      <DetailRow
        label={t('groups.terms.startDate')}
        value={formatDate(group.startDate, language, 'date')}
      />
      <DetailRow
        label={t('plans.terms.commission')}
        hint={t('groups.terms.commissionHint', { basisPoints: group.commissionBasisPoints })}
        value={formatRupees(commissionPaise)}
      />
      <DetailRow
        label={t('groups.terms.cap')}
        hint={t('groups.terms.capHint', { basisPoints: group.capBasisPoints })}
        value={formatRupees(capPaise)}
      />
      {group.foremanMonthNumber !== null && (
        <DetailRow
          label={t('groups.terms.foremanMonth')}
          hint={t('groups.terms.foremanMonthHint')}
          value={t('payments.months.single', { monthNumber: group.foremanMonthNumber })}
        />
      )}
      <Divider dashed />
      <DetailRow label={t('groups.branch')} value={group.branchName} />
      {group.registrationNumber !== null && (
        <DetailRow label={t('groups.terms.registrationNumber')} value={group.registrationNumber} />
      )}
    </Card>
  );
}
