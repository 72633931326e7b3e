import { calculateGrossInstalment, formatRupees } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { Card, DetailRow, Section } from '../../../ui';
import { PlanDocuments } from '../../explore/PlanDocuments';
import { GroupTerms } from '../../groups/GroupTerms';
import type { Chit } from '../queries';
import { ResultChart } from './ResultChart';

export function PlanTab({ chit }: { chit: Chit }) {
  const { t } = useTranslation();

  return (
    <>
      <ResultChart chit={chit} />
      <Section title={t('groups.terms.title')}>
        <Card gap="sm">
          <DetailRow label={t('plans.terms.chitValue')} value={formatRupees(chit.chitValuePaise)} />
          <DetailRow
            label={t('plans.terms.monthlyUpTo')}
            value={formatRupees(calculateGrossInstalment(chit))}
          />
          <DetailRow label={t('plans.terms.members')} value={chit.memberCount} />
          <DetailRow label={t('plans.terms.months')} value={chit.memberCount} />
        </Card>
        <GroupTerms group={chit} />
      </Section>
      <PlanDocuments title={t('chits.planDocuments')} plan={chit} />
    </>
  );
}
