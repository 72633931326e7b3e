import { useTranslation } from 'react-i18next';

import { Amount, Row, SPACING, Stack, Text, TicketBadge } from '../../ui';

interface TicketAmountHeadingProps {
  ticket: { ticketNumber: number; userName: string | null };
  amountPaise: number;
  caption: string;
}

/** The first lines of a card in one of the operator's money queues. */
export function TicketAmountHeading({ ticket, amountPaise, caption }: TicketAmountHeadingProps) {
  const { t } = useTranslation();

  return (
    <Row gap="md">
      <TicketBadge ticketNumber={ticket.ticketNumber} />
      <Stack flex>
        <Row justify="between" gap="none" wrap style={{ columnGap: SPACING.md }}>
          <Text weight="semibold">{ticket.userName ?? t('payments.foreman')}</Text>
          <Amount amountPaise={amountPaise} />
        </Row>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </Stack>
    </Row>
  );
}
