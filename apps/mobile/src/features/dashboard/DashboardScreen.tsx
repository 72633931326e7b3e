import { toBusinessTime } from '@chit/domain';
import { formatDate } from '@chit/locales';
import { useTranslation } from 'react-i18next';

import { useCurrentTime } from '../../api';
import { useAppLanguage } from '../../session';
import { EmptyState, QueryScreen } from '../../ui';
import { NotificationPrompt } from '../alerts';
import { NextAuction, useNoChitsState } from '../chits';
import { AwaitedPayouts } from './AwaitedPayouts';
import { HeaderActions } from './HeaderActions';
import { HeldTickets } from './HeldTickets';
import { JoiningSteps } from './JoiningSteps';
import { PaymentList } from './PaymentList';
import { useDashboard, type Dashboard } from './queries';
import { Reminders } from './Reminders';
import { Shortcuts } from './Shortcuts';
import { TotalsCard } from './TotalsCard';
import { UnstartedChits } from './UnstartedChits';
import { useOfflinePrefetch } from './use-offline-prefetch';

function getGreetingName(time: Date) {
  const timeOfDay = toBusinessTime(time);
  if (timeOfDay < '12:00') return 'morning';
  return timeOfDay < '17:00' ? 'afternoon' : 'evening';
}

export function DashboardScreen() {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  const now = useCurrentTime();
  const query = useDashboard();
  const isFirstRun = query.data?.membershipIds.length === 0;
  useOfflinePrefetch(query);

  return (
    <QueryScreen
      large
      title={t(`dashboard.greeting.${isFirstRun ? 'welcome' : getGreetingName(now)}`)}
      subtitle={formatDate(now, language, 'weekdayDate')}
      headerRight={<HeaderActions unreadAlertCount={query.data?.unreadAlertCount ?? 0} />}
      query={query}
      skeleton={['summary', 'tabs', 'heading', 'rows']}
    >
      {(dashboard) =>
        isFirstRun ? <FirstRun dashboard={dashboard} /> : <Overview dashboard={dashboard} />
      }
    </QueryScreen>
  );
}

function FirstRun({ dashboard }: { dashboard: Dashboard }) {
  const noChitsState = useNoChitsState();
  const hasHeldTicket = dashboard.pendingPayments.some(({ isJoining }) => isJoining);

  return (
    <>
      {hasHeldTicket && <HeldTickets />}
      <PaymentList dashboard={dashboard} />
      <Reminders dashboard={dashboard} omitsHolds />
      {!hasHeldTicket && <EmptyState {...noChitsState} />}
      <JoiningSteps />
      <NotificationPrompt />
      <Shortcuts />
    </>
  );
}

function Overview({ dashboard }: { dashboard: Dashboard }) {
  return (
    <>
      <TotalsCard totals={dashboard.totals} />
      {dashboard.nextAuction && <NextAuction auction={dashboard.nextAuction} />}
      <Shortcuts />
      <PaymentList dashboard={dashboard} fallback={<UnstartedChits />} />
      <NotificationPrompt />
      <Reminders dashboard={dashboard} />
      <AwaitedPayouts />
    </>
  );
}
