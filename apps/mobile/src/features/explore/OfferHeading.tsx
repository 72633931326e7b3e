import { useTranslation } from 'react-i18next';

import { Amount, Chip, Row, Stack, Text } from '../../ui';

/** At or below this count, the chip warns that the group is nearly full. */
const LOW_TICKET_COUNT = 10;

interface OfferHeadingProps {
  caption: string;
  offer: { chitValuePaise: number; availableTicketCount: number };
  amountVariant?: 'headline' | 'display';
}

/** The chit value, under a caption and the count of available tickets. */
export function OfferHeading({ caption, offer, amountVariant = 'headline' }: OfferHeadingProps) {
  const { t } = useTranslation();
  const count = offer.availableTicketCount;

  return (
    <Stack>
      <Row justify="between" wrap>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        <Chip
          tone={count <= LOW_TICKET_COUNT ? 'warning' : 'primary'}
          label={count === 0 ? t('explore.noTicketsLeft') : t('explore.ticketsLeft', { count })}
        />
      </Row>
      <Amount variant={amountVariant} amountPaise={offer.chitValuePaise} />
    </Stack>
  );
}
