import { formatRupees, isPayable, type NextInstalment } from '@chit/domain';
import { describePaymentMonths, formatDate, type Translator } from '@chit/locales';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { useAppLanguage } from '../../session';
import {
  Card,
  Chip,
  InstalmentStateChip,
  Notice,
  Row,
  Stack,
  Stat,
  StatRow,
  Touchable,
} from '../../ui';
import { APPEARANCE_BY_STATE } from '../payments';
import { ChitProgress } from './ChitProgress';
import { ChitStatusChip } from './ChitStatusChip';
import { ChitTotals } from './ChitTotals';
import { describeUnconfirmedPayment } from './describe-chit';
import { PayButton } from './PayButton';
import type { ChitSummary } from './queries';
import { RemovalNotice } from './RemovalNotice';
import { TicketHeading } from './TicketHeading';

export function ChitCard({ chit }: { chit: ChitSummary }) {
  const { t } = useTranslation();
  const { membershipId, nextInstalment, removalNoticeAt } = chit;

  return (
    <Card>
      <Touchable onPress={() => router.push(`/chits/${membershipId}`)}>
        <Stack gap="md">
          <TicketHeading ticket={chit} />
          <Row wrap>
            <ChitStatusChip chit={chit} />
            {nextInstalment?.state === 'Overdue' && <InstalmentStateChip state="Overdue" />}
            {chit.isPledged && <Chip icon={Lock} label={t('chits.pledged')} />}
          </Row>
          <ChitProgress chit={chit} />
          {nextInstalment ? (
            <NextInstalmentStats instalment={nextInstalment} memberCount={chit.memberCount} />
          ) : (
            <ChitTotals chit={chit} />
          )}
        </Stack>
      </Touchable>
      {removalNoticeAt !== null && (
        <RemovalNotice sentAt={removalNoticeAt} isPaymentPending={chit.isNoticePaymentPending} />
      )}
      {chit.unconfirmedPayments.map((payment) => (
        <Notice
          key={payment.id}
          {...APPEARANCE_BY_STATE[payment.state]}
          message={`${describeUnconfirmedPayment(t, payment)} · ${t(`ui.paymentState.${payment.state}`)}`}
          onPress={() => router.push(`/payments/${payment.id}`)}
        />
      ))}
      {nextInstalment && isPayable(nextInstalment) && (
        <PayButton membershipId={membershipId} label={t('ui.actions.pay')} />
      )}
    </Card>
  );
}

interface NextInstalmentStatsProps {
  instalment: NextInstalment;
  memberCount: number;
}

function describeMonths(
  t: Translator,
  { instalment, memberCount }: NextInstalmentStatsProps,
): string {
  if (instalment.state === 'Upcoming') return t('chits.nextUpTo');
  return instalment.firstMonthNumber === instalment.lastMonthNumber
    ? t('chits.instalmentOf', { monthNumber: instalment.firstMonthNumber, memberCount })
    : describePaymentMonths(t, instalment);
}

function NextInstalmentStats(props: NextInstalmentStatsProps) {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  const { state, amountPaise, dueDate } = props.instalment;

  return (
    <StatRow>
      <Stat label={describeMonths(t, props)} value={formatRupees(amountPaise)} />
      <Stat
        label={t('chits.dueDate')}
        value={formatDate(dueDate, language, 'shortDate')}
        color={state === 'Overdue' ? 'danger' : 'text'}
      />
    </StatRow>
  );
}
