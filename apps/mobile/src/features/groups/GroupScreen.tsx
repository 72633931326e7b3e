import {
  canCancelGroup,
  GROUP_CERTIFICATE_TYPES,
  type GroupCertificateType,
  type GroupStatus,
} from '@chit/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, GroupStatusChip, ListRow, QueryScreen, RowGroup, Section } from '../../ui';
import { CancelGroupSheet } from './CancelGroupSheet';
import { CertificateList } from './CertificateList';
import { CertificateSheet } from './CertificateSheet';
import { GroupLinks } from './GroupLinks';
import { GroupOverview } from './GroupOverview';
import { GroupTerms } from './GroupTerms';
import { useGroup, useIssueGroupCertificate, type Group, type GroupTransition } from './queries';
import { RequirementList } from './RequirementList';
import { TransitionSheet } from './TransitionSheet';

const NEXT_TRANSITIONS: Partial<Record<GroupStatus, GroupTransition>> = {
  Draft: 'open',
  Open: 'start',
  Full: 'start',
  Running: 'close',
};

/** A running group has no transition to prepare until its last month is settled. */
function findNextTransition({ status, settledMonthCount, memberCount }: Group) {
  const isMidTerm = status === 'Running' && settledMonthCount < memberCount;
  return isMidTerm ? undefined : NEXT_TRANSITIONS[status];
}

export function GroupScreen() {
  const { t } = useTranslation();
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const query = useGroup(groupId);
  // Stored, not derived: a live update must not change which transition an open sheet confirms.
  const [requestedTransition, setRequestedTransition] = useState<GroupTransition | null>(null);

  function renderFooter(group: Group) {
    const transition = findNextTransition(group);
    if (transition === undefined) return null;

    const unmetCount = group.requirements.filter(({ isMet }) => !isMet).length;
    return (
      <Button
        label={t(`groups.transitions.${transition}.action`)}
        requiresConnection
        disabledReason={
          unmetCount > 0 ? t('groups.checklist.stepsLeft', { count: unmetCount }) : null
        }
        onPress={() => setRequestedTransition(transition)}
      />
    );
  }

  return (
    <QueryScreen
      query={query}
      title={query.data?.code ?? t('groups.group')}
      subtitle={query.data?.planName}
      headerRight={query.data && <GroupStatusChip status={query.data.status} />}
      skeleton={['summary', 'card', 'rows']}
      footer={renderFooter}
    >
      {(group) => (
        <>
          <GroupSections group={group} />
          {requestedTransition && (
            <TransitionSheet
              group={group}
              transition={requestedTransition}
              onClose={() => setRequestedTransition(null)}
            />
          )}
        </>
      )}
    </QueryScreen>
  );
}

function GroupSections({ group }: { group: Group }) {
  const { t } = useTranslation();
  const issueCertificate = useIssueGroupCertificate();
  const [uploadType, setUploadType] = useState<GroupCertificateType | null>(null);
  const [isCancelling, setIsCancelling] = useState(false);
  const transition = findNextTransition(group);

  return (
    <>
      <GroupOverview group={group} />
      {group.roster.length > 0 && <GroupLinks group={group} />}
      {transition && (
        <Section title={t(`groups.transitions.${transition}.checklist`)}>
          <RequirementList group={group} onUpload={setUploadType} />
        </Section>
      )}
      <Section title={t('groups.certificates.title')}>
        <CertificateList
          types={GROUP_CERTIFICATE_TYPES}
          certificates={group.certificates}
          onUpload={setUploadType}
        />
      </Section>
      <Section
        title={t('groups.terms.title')}
        trailing={
          group.endedAt === null && (
            <Button
              variant="text"
              compact
              label={t('ui.actions.edit')}
              onPress={() => router.push(`/operator/groups/${group.id}/edit`)}
            />
          )
        }
      >
        <GroupTerms group={group} />
      </Section>
      {canCancelGroup(group.status) && (
        <RowGroup>
          <ListRow
            icon={Ban}
            tone="danger"
            title={t('groups.cancellation.action')}
            onPress={() => setIsCancelling(true)}
          />
        </RowGroup>
      )}
      {isCancelling && <CancelGroupSheet group={group} onClose={() => setIsCancelling(false)} />}
      {uploadType && (
        <CertificateSheet
          type={uploadType}
          message={t('groups.certificates.groupAudience')}
          issueCertificate={(fileId) =>
            issueCertificate.mutateAsync({
              path: { groupId: group.id },
              body: { type: uploadType, fileId },
            })
          }
          onClose={() => setUploadType(null)}
        />
      )}
    </>
  );
}
