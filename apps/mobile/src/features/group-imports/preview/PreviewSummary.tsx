import { isOverdue } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../../api';
import { AmountHeading, Notice, SummaryCard, Text } from '../../../ui';
import { GroupProgress } from '../../groups/GroupProgress';
import type { ImportTerms, PreviewGroup } from '../queries';

export function PreviewSummary({ terms, group }: { terms: ImportTerms; group: PreviewGroup }) {
  const { t } = useTranslation();
  const today = useToday();
  const { code: groupCode, months, nextInstalment } = group;

  return (
    <>
      <SummaryCard>
        <Text variant="heading">
          {t('subscribers.tickets.summary', { groupCode, chitValuePaise: terms.chitValuePaise })}
        </Text>
        {nextInstalment !== null && (
          <AmountHeading
            label={t('groupImports.preview.nextInstalment', nextInstalment)}
            amountPaise={nextInstalment.netPaise}
          />
        )}
        <GroupProgress group={{ ...terms, settledMonthCount: months.length }} />
      </SummaryCard>
      {nextInstalment !== null && isOverdue(nextInstalment.dueDate, today) ? (
        <Notice tone="warning" message={t('groupImports.preview.overdue', nextInstalment)} />
      ) : (
        <Notice tone="success" message={t('groupImports.preview.ready')} />
      )}
    </>
  );
}
