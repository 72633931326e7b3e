import { formatRupees } from '@chit/domain';
import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section } from '../../ui';
import { hasEndedEarly, useCachedChits } from '../chits';

/** The totals omit a chit that has ended early, although the company still holds her money. */
export function AwaitedRefunds() {
  const { t } = useTranslation();
  const chits =
    useCachedChits().data?.chits.filter((chit) => hasEndedEarly(chit) && chit.balancePaise > 0) ??
    [];
  if (chits.length === 0) return null;

  return (
    <Section title={t('chits.refundToCome')}>
      <RowGroup>
        {chits.map((chit) => (
          <ListRow
            key={chit.membershipId}
            icon={HandCoins}
            tone="warning"
            title={formatRupees(chit.balancePaise)}
            subtitle={`${chit.planName} · ${t('chits.groupTicket', chit)}`}
            onPress={() => router.push(`/chits/${chit.membershipId}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
