import { isPayable } from '@chit/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterTabs, QueryScreen, RowGroup } from '../../../ui';
import { PrizeCard } from '../../prizes/PrizeCard';
import { canHaveRefund } from '../../refunds/can-have-refund';
import { RefundCard } from '../../refunds/RefundCard';
import { AgreementReminder } from '../AgreementReminder';
import { ChitStatusChip } from '../ChitStatusChip';
import { NextAuction } from '../NextAuction';
import { PayButton } from '../PayButton';
import { useChit, type Chit } from '../queries';
import { CertificatesTab } from './CertificatesTab';
import { ChitNotices } from './ChitNotices';
import { PaymentsTab } from './PaymentsTab';
import { PlanTab } from './PlanTab';
import { ProgressCard } from './ProgressCard';

const TAB_NAMES = ['payments', 'certificates', 'plan'] as const;

export function ChitDetailScreen() {
  const { t } = useTranslation();
  const { membershipId } = useLocalSearchParams<{ membershipId: string }>();
  const query = useChit(membershipId);
  const { data } = query;

  function renderFooter({ nextInstalment }: Chit) {
    if (nextInstalment === null || !isPayable(nextInstalment)) return null;
    return <PayButton membershipId={membershipId} label={t('chits.payAmount', nextInstalment)} />;
  }

  return (
    <QueryScreen
      title={data ? t('chits.name', data) : t('payments.fields.chit')}
      subtitle={data && t('chits.groupTicket', data)}
      headerRight={data && <ChitStatusChip chit={data} />}
      query={query}
      skeleton={['card', 'tabs', 'rows']}
      footer={renderFooter}
    >
      {(chit) => <ChitDetail chit={chit} />}
    </QueryScreen>
  );
}

function ChitDetail({ chit }: { chit: Chit }) {
  const { t } = useTranslation();
  const [tabName, setTabName] = useState<(typeof TAB_NAMES)[number]>('payments');

  return (
    <>
      <ChitNotices chit={chit} />
      {canHaveRefund(chit) && <RefundCard sourceId={chit.membershipId} />}
      {chit.status !== 'NPS' && <PrizeCard membershipId={chit.membershipId} />}
      <ProgressCard chit={chit} />
      {chit.nextAuction && <NextAuction auction={chit.nextAuction} />}
      {chit.isAgreementDue && (
        <RowGroup>
          <AgreementReminder
            membershipId={chit.membershipId}
            subtitle={t('payments.receipt.agreementHint')}
          />
        </RowGroup>
      )}
      <FilterTabs
        options={TAB_NAMES.map((value) => ({ value, label: t(`chits.tabs.${value}`) }))}
        value={tabName}
        onChange={setTabName}
      />
      {tabName === 'payments' && <PaymentsTab chit={chit} />}
      {tabName === 'certificates' && <CertificatesTab chit={chit} />}
      {tabName === 'plan' && <PlanTab chit={chit} />}
    </>
  );
}
