import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { Amount, Icon, Row, Stack, Text, TicketBadge } from '../../ui';
import type { ChitSummary, HeldTicket } from './queries';

const BADGE_AND_CHEVRON_WIDTH_DP = 92;

export function TicketHeading({ ticket }: { ticket: ChitSummary | HeldTicket }) {
  return (
    <Row gap="md">
      <TicketBadge ticketNumber={ticket.ticketNumber} />
      <Stack flex>
        <Text variant="caption" color="textMuted">
          {`${ticket.planName} · ${ticket.groupCode}`}
        </Text>
        <Amount
          variant="title"
          amountPaise={ticket.chitValuePaise}
          reservedWidthDp={BADGE_AND_CHEVRON_WIDTH_DP}
        />
      </Stack>
      <Icon icon={ChevronRight} color="textMuted" />
    </Row>
  );
}
