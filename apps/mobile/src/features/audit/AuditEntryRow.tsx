import { formatPhoneNumber } from '@chit/domain';
import { describeAuditEntry } from '@chit/locales';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Chip, ListRow, Row } from '../../ui';
import type { AuditEntry } from './queries';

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

  return (
    <ListRow
      title={describeAuditEntry(t, entry)}
      subtitle={t('records.audit.byline', { operatorName, createdAt })}
      onPress={path === null ? undefined : () => router.push(path)}
    >
      {(person !== null || groupCode !== null) && (
        <Row wrap>
          {person !== null && <Chip tone="info" label={person} />}
          {groupCode !== null && <Chip tone="primary" label={groupCode} />}
        </Row>
      )}
    </ListRow>
  );
}
