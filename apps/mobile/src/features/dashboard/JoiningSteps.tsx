import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section } from '../../ui';
import { useJoinBlockers } from '../explore/use-join-blockers';

export function JoiningSteps() {
  const { t } = useTranslation();
  const blockers = useJoinBlockers();
  if (blockers.length === 0) return null;

  return (
    <Section title={t('dashboard.getReady')}>
      <RowGroup>
        {blockers.map(({ message, ...rowProps }) => (
          <ListRow key={rowProps.title} {...rowProps} subtitle={message} />
        ))}
      </RowGroup>
    </Section>
  );
}
