import { formatTicketNumber } from '@chit/domain';
import Ticket from 'lucide-react-native/icons/ticket';
import { useTranslation } from 'react-i18next';

import { Chip, ListScreen, Row, SearchField, Stack, Text, useSearch } from '../../ui';
import { AccountStateChip } from './AccountStateChip';
import { useSubscribers, type SubscriberSummary } from './queries';
import { SubscriberLinkRow } from './SubscriberLinkRow';

export function SubscriberSearchScreen() {
  const { t } = useTranslation();
  const { search, fieldProps, empty } = useSearch({
    illustration: 'coinCircle',
    title: t('subscribers.emptyTitle'),
    message: t('subscribers.emptyMessage'),
  });
  const query = useSubscribers(search);

  return (
    <ListScreen
      title={t('subscribers.title')}
      query={query}
      layout="joined"
      header={
        <Stack gap="xs">
          <SearchField label={t('subscribers.search')} {...fieldProps} />
          <Text variant="caption" color="textMuted">
            {t('subscribers.searchHint')}
          </Text>
        </Stack>
      }
      empty={empty}
      getItemKey={({ id }) => id}
      renderItem={(subscriber) => <SearchResultRow subscriber={subscriber} />}
    />
  );
}

function SearchResultRow({ subscriber }: { subscriber: SubscriberSummary }) {
  const ticketLabels = subscriber.tickets.map(
    ({ groupCode, ticketNumber }) => `${groupCode} · ${formatTicketNumber(ticketNumber)}`,
  );

  return (
    <SubscriberLinkRow user={subscriber}>
      <Row wrap gap="xs">
        <AccountStateChip subscriber={subscriber} />
        {ticketLabels.map((label) => (
          <Chip key={label} icon={Ticket} label={label} />
        ))}
      </Row>
    </SubscriberLinkRow>
  );
}
