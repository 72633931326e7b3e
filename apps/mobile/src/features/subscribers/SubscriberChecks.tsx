import { formatMaskedAccount } from '@chit/domain';
import { router } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section } from '../../ui';
import { BankAccountStateChip } from '../bank-accounts/BankAccountStateChip';
import type { Subscriber } from './queries';

export function SubscriberChecks({ subscriber }: { subscriber: Subscriber }) {
  const { t } = useTranslation();
  const { id, kycState, kycSubmission, bankAccount } = subscriber;

  return (
    <Section title={t('subscribers.checks')}>
      <RowGroup>
        {kycSubmission === null ? (
          <ListRow icon={ScanFace} title={t('kyc.title')} subtitle={t(`ui.kycState.${kycState}`)} />
        ) : (
          <ListRow
            icon={ScanFace}
            title={t(`ui.idType.${kycSubmission.idType}`)}
            subtitle={`•••• ${kycSubmission.idNumberLastFour}`}
            onPress={() => router.push(`/operator/kyc/${id}`)}
          />
        )}
        <ListRow
          icon={Landmark}
          tone="info"
          title={t('bankAccounts.title')}
          subtitle={
            bankAccount === null ? t('settings.notAdded') : formatMaskedAccount(bankAccount)
          }
          trailing={bankAccount && <BankAccountStateChip bankAccount={bankAccount} />}
          chevron
          onPress={() => router.push(`/operator/bank-accounts/${id}`)}
        />
      </RowGroup>
    </Section>
  );
}
