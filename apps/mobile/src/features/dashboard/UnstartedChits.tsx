import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section, TicketBadge } from '../../ui';
import { useChits } from '../chits';

/** A group that has not started has no next payment, so the payment list omits its chits. */
export function UnstartedChits() {
  const { t } = useTranslation();
  const chits = useChits().data?.chits.filter(({ phase }) => phase === 'NotStarted') ?? [];
  if (chits.length === 0) return null;

  return (
    <Section title={t('chits.phase.NotStarted')}>
      <RowGroup>
        {chits.map((chit) => (
          <ListRow
            key={chit.membershipId}
            leading={<TicketBadge ticketNumber={chit.ticketNumber} />}
            title={t('chits.name', chit)}
            subtitle={t('chits.starts', chit)}
            onPress={() => router.push(`/chits/${chit.membershipId}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
