import { formatPhoneNumber } from '@chit/domain';
import { describeAuditEntry, findAuditTopic, type AuditTopic } from '@chit/locales';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import Building2 from 'lucide-react-native/icons/building-2';
import Gavel from 'lucide-react-native/icons/gavel';
import IndianRupee from 'lucide-react-native/icons/indian-rupee';
import Ticket from 'lucide-react-native/icons/ticket';
import Trophy from 'lucide-react-native/icons/trophy';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Chip, ListRow, Row, type Tone } from '../../ui';
import type { AuditEntry } from './queries';

const APPEARANCE_BY_TOPIC: Record<AuditTopic, { icon: LucideIcon; tone: Tone }> = {
  Payments: { icon: IndianRupee, tone: 'success' },
  Payouts: { icon: Trophy, tone: 'warning' },
  Subscribers: { icon: Users, tone: 'info' },
  Groups: { icon: Ticket, tone: 'primary' },
  Auctions: { icon: Gavel, tone: 'primary' },
  Company: { icon: Building2, tone: 'neutral' },
};

/** The page of the person whom the entry concerns, or else of its group. */
function findSubjectPath({ userId, userName, groupId }: AuditEntry): string | null {
  if (userId !== null && userName !== null) return `/operator/subscribers/${userId}`;
  return groupId === null ? null : `/operator/groups/${groupId}`;
}

export function AuditEntryRow({ entry }: { entry: AuditEntry }) {
  const { t } = useTranslation();
  const { userName, userPhone, groupCode, createdAt } = entry;
  const operatorName = entry.operatorName ?? t('records.audit.serverCommand');
  const person = userName ?? (userPhone ? formatPhoneNumber(userPhone) : null);
  const path = findSubjectPath(entry);
  const topic = findAuditTopic(entry.action);

  return (
    <ListRow
      {...(topic && APPEARANCE_BY_TOPIC[topic])}
      title={describeAuditEntry(t, entry)}
      subtitle={t('records.audit.byline', { operatorName, createdAt })}
      onPress={path === null ? undefined : () => router.push(path)}
    >
      {(person !== null || groupCode !== null) && (
        <Row wrap gap="xs">
          {person !== null && <Chip label={person} />}
          {groupCode !== null && <Chip label={groupCode} />}
        </Row>
      )}
    </ListRow>
  );
}
