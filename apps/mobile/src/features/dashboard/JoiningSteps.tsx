import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';

import { useCurrentUser } from '../../session';
import { ListRow, RowGroup, Section } from '../../ui';

const KYC_TONES = { None: 'warning', Submitted: 'info', Rejected: 'danger' } as const;

/** What she must still do before she can join a chit. */
export function JoiningSteps() {
  const { t } = useTranslation();
  const { kycState, hasBankAccount } = useCurrentUser();
  if (kycState === 'Verified' && hasBankAccount) return null;

  return (
    <Section title={t('dashboard.getReady')}>
      <RowGroup>
        {kycState !== 'Verified' && (
          <ListRow
            icon={ScanFace}
            tone={KYC_TONES[kycState]}
            title={t('explore.blockers.kyc')}
            subtitle={t(`explore.blockers.kycStates.${kycState}`)}
            onPress={() => router.push('/kyc')}
          />
        )}
        {!hasBankAccount && (
          <ListRow
            icon={Landmark}
            tone="info"
            title={t('explore.blockers.bankAccount')}
            subtitle={t('explore.blockers.bankAccountReason')}
            onPress={() => router.push('/bank-account')}
          />
        )}
      </RowGroup>
    </Section>
  );
}
