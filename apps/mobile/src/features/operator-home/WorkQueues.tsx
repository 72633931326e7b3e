import { SERVICE_REQUEST_TYPES, type ServiceRequestType, type WorkQueueType } from '@chit/domain';
import { describeQueueAge, describeQueueUrgency, type Translator } from '@chit/locales';
import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Inbox from 'lucide-react-native/icons/inbox';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Landmark from 'lucide-react-native/icons/landmark';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import ScanFace from 'lucide-react-native/icons/scan-face';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Trophy from 'lucide-react-native/icons/trophy';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { useServerClock } from '../../api';
import { CountBadge, ListRow, Notice, RowGroup, Section, Text, type Tone } from '../../ui';
import { openFilteredList } from '../branches/use-branch-filter';
import type { OperatorHome } from './queries';

const QUEUE_LINKS: Record<WorkQueueType, { icon: LucideIcon; tone: Tone; path: string }> = {
  Payments: { icon: IndianRupee, tone: 'danger', path: '/operator/payments' },
  BankCredits: { icon: Banknote, tone: 'warning', path: '/operator/bank-credits' },
  Prizes: { icon: Trophy, tone: 'warning', path: '/operator/prizes' },
  Refunds: { icon: RotateCcw, tone: 'warning', path: '/operator/refunds' },
  SuspendedAuctions: { icon: CalendarX, tone: 'danger', path: '/operator/auctions' },
  UnscheduledGroups: {
    icon: CalendarClock,
    tone: 'warning',
    path: '/operator/auctions?tab=unscheduled',
  },
  FullGroups: { icon: Users, tone: 'primary', path: '/operator/groups?status=Full' },
  Kyc: { icon: ScanFace, tone: 'info', path: '/operator/kyc' },
  ImportedHolders: { icon: UserCheck, tone: 'info', path: '/operator/imported-holders' },
  BankAccounts: { icon: Landmark, tone: 'info', path: '/operator/bank-accounts' },
  ServiceRequests: { icon: Inbox, tone: 'primary', path: '/operator/service-requests' },
  Defaulters: { icon: TriangleAlert, tone: 'danger', path: '/operator/defaulters' },
};

interface QueueRowProps {
  queue: OperatorHome['queues'][number];
  branchId: string | null;
}

function describeRequests(t: Translator, counts: Record<ServiceRequestType, number>): string {
  return SERVICE_REQUEST_TYPES.filter((type) => counts[type] > 0)
    .map((type) => t(`operatorHome.requests.${type}`, { count: counts[type] }))
    .join(', ');
}

function QueueRow({ queue, branchId }: QueueRowProps) {
  const { t } = useTranslation();
  const age = describeQueueAge(t, queue.oldestAt, useServerClock().getTimeMs());
  const urgency = describeQueueUrgency(t, queue);
  const requests = queue.countsByRequestType && describeRequests(t, queue.countsByRequestType);
  const details = [requests, age].filter(Boolean).join('\n');
  const { icon, tone, path } = QUEUE_LINKS[queue.type];

  return (
    <ListRow
      icon={icon}
      tone={queue.count > 0 ? tone : 'neutral'}
      title={t(`operatorHome.queues.${queue.type}`)}
      subtitle={
        <>
          {urgency !== undefined && (
            <Text variant="caption" color="danger">
              {urgency}
            </Text>
          )}
          {details !== '' && (
            <Text variant="caption" color="textMuted">
              {details}
            </Text>
          )}
        </>
      }
      trailing={<CountBadge count={queue.count} tone={tone} />}
      onPress={() => openFilteredList(path, branchId)}
    />
  );
}

function QueueRows({ queues, branchId }: Pick<OperatorHome, 'queues' | 'branchId'>) {
  return (
    <RowGroup>
      {queues.map((queue) => (
        <QueueRow key={queue.type} queue={queue} branchId={branchId} />
      ))}
    </RowGroup>
  );
}

export function WaitingQueues({ home }: { home: OperatorHome }) {
  const { t } = useTranslation();
  const queues = home.queues.filter(({ count }) => count > 0);
  if (queues.length === 0 && !home.setup.hasGroup) return null;

  return (
    <Section title={t('operatorHome.waiting')}>
      <QueueRows queues={queues} branchId={home.branchId} />
      {queues.length === 0 && (
        <Notice
          tone="success"
          title={t('operatorHome.nothingWaiting')}
          message={t('operatorHome.nothingWaitingHint')}
        />
      )}
    </Section>
  );
}

/** Keeps each empty queue reachable, for its history and its search. */
export function EmptyQueues({ home }: { home: OperatorHome }) {
  const { t } = useTranslation();
  const queues = home.queues.filter(({ count }) => count === 0);
  if (queues.length === 0) return null;

  return (
    <Section title={t('operatorHome.emptyQueues')}>
      <QueueRows queues={queues} branchId={home.branchId} />
    </Section>
  );
}
