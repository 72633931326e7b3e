import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Amount, Row, SPACING, Stack, Text, TicketBadge } from '../../ui';

/** With less width than this for the name, the amount gets a line of its own. */
const MINIMUM_NAME_WIDTH_DP = 120;

interface TicketAmountHeadingProps {
  ticket: { ticketNumber: number; userName: string | null };
  amountPaise: number;
  caption: string;
}

/** The first lines of a card in one of the operator's money queues. */
export function TicketAmountHeading({ ticket, amountPaise, caption }: TicketAmountHeadingProps) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const flexBasis = MINIMUM_NAME_WIDTH_DP * fontScale;

  return (
    <Row gap="md">
      <TicketBadge ticketNumber={ticket.ticketNumber} />
      <Stack flex>
        <Row gap="none" wrap style={{ columnGap: SPACING.md }}>
          <View style={{ flexBasis, flexGrow: 1, maxWidth: '100%' }}>
            <Text weight="semibold">{ticket.userName ?? t('payments.foreman')}</Text>
          </View>
          <Amount amountPaise={amountPaise} />
        </Row>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
      </Stack>
    </Row>
  );
}
