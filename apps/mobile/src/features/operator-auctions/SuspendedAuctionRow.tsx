import CalendarX from 'lucide-react-native/icons/calendar-x';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../ui';

type Props = Pick<ComponentProps<typeof ListRow>, 'title' | 'trailing' | 'onPress'>;

export function SuspendedAuctionRow(props: Props) {
  const { t } = useTranslation();
  return (
    <ListRow
      icon={CalendarX}
      tone="danger"
      subtitle={t('operatorAuctions.card.suspended')}
      subtitleColor="danger"
      {...props}
    />
  );
}
