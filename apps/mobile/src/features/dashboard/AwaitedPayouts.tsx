import { router } from 'expo-router';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, Section } from '../../ui';
import { hasEndedEarly, useCachedChits, type ChitSummary } from '../chits';
import { canHaveRefund } from '../refunds/can-have-refund';

const ICONS_BY_TYPE = { prize: Trophy, refund: HandCoins };

function getRefundableAmount(chit: ChitSummary): number {
  if (!canHaveRefund(chit)) return 0;
  return hasEndedEarly(chit) ? chit.balancePaise : chit.excessPaise;
}

/** An SB ticket's prize still needs her surety, so it is among the reminders instead. */
function listPayouts(chit: ChitSummary) {
  const payouts = [
    { chit, type: 'prize', amountPaise: chit.status === 'PS' ? chit.unpaidPrizePaise : 0 },
    { chit, type: 'refund', amountPaise: getRefundableAmount(chit) },
  ] as const;
  return payouts.filter(({ amountPaise }) => amountPaise > 0);
}

/** The prizes and refunds that the company owes her, none of which the totals include. */
export function AwaitedPayouts() {
  const { t } = useTranslation();
  const payouts = useCachedChits().data?.chits.flatMap(listPayouts) ?? [];
  if (payouts.length === 0) return null;

  return (
    <Section title={t('dashboard.payouts.title')}>
      <RowGroup>
        {payouts.map(({ chit, type, amountPaise }) => (
          <ListRow
            key={`${type}.${chit.membershipId}`}
            icon={ICONS_BY_TYPE[type]}
            tone="warning"
            title={t(`dashboard.payouts.${type}`, { amountPaise })}
            subtitle={`${chit.planName} · ${t('chits.groupTicket', chit)}`}
            onPress={() => router.push(`/chits/${chit.membershipId}`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
