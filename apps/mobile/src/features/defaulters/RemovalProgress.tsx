import { calculateNoticeDeadline } from '@chit/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Notice,
  RowGroup,
  Section,
  StatusTimeline,
  type TimelineStep,
} from '../../ui';
import { GuarantorRow } from '../prizes/operator/GuarantorRow';
import type { Defaulter } from './queries';

/** The steps of a removal or, for a ticket that cannot be removed, who else can pay. */
export function RemovalProgress({ defaulter }: { defaulter: Defaulter }) {
  const { t } = useTranslation();
  const { stage, membershipId, removalNoticeAt } = defaulter;

  if (stage === 'Pledged') {
    return (
      <Notice
        message={t('errors.REMOVAL_OF_PLEDGED_TICKET')}
        onPress={() => router.push(`/operator/memberships/${membershipId}`)}
      />
    );
  }
  if (stage === 'Prized') {
    return (
      <>
        <Notice message={t('errors.REMOVAL_OF_PRIZED_TICKET')} />
        {defaulter.guarantors.length > 0 && <Guarantors defaulter={defaulter} />}
      </>
    );
  }

  const noticeStep: TimelineStep =
    removalNoticeAt === null
      ? {
          state: 'current',
          title: t('chits.notices.removalTitle'),
          subtitle: t('defaulters.notice.effect'),
        }
      : {
          state: 'done',
          title: t('defaulters.notice.sentOn', { removalNoticeAt }),
          subtitle: t('defaulters.notice.deadline', {
            deadlineDate: calculateNoticeDeadline(new Date(removalNoticeAt)),
          }),
        };
  const removalStep: TimelineStep = {
    state: stage === 'Removable' ? 'current' : 'upcoming',
    title: t('defaulters.removal.title'),
    subtitle: t(
      stage === 'Removable' ? 'defaulters.stage.Removable' : 'errors.REMOVAL_BEFORE_NOTICE_END',
    ),
  };
  return (
    <Card>
      <StatusTimeline steps={[noticeStep, removalStep]} />
    </Card>
  );
}

function Guarantors({ defaulter: { guarantors, membershipId } }: { defaulter: Defaulter }) {
  const { t } = useTranslation();

  function openCounter(guarantorName: string) {
    router.push({ pathname: '/operator/record-payment', params: { membershipId, guarantorName } });
  }

  return (
    <Section title={t('ui.suretyType.Guarantors')}>
      <RowGroup>
        {guarantors.map((guarantor) => (
          <GuarantorRow key={guarantor.phone} {...guarantor}>
            <Button
              variant="text"
              compact
              label={t('defaulters.guarantorPayment')}
              onPress={() => openCounter(guarantor.name)}
            />
          </GuarantorRow>
        ))}
      </RowGroup>
    </Section>
  );
}
