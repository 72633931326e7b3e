import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Button, Chip, ListRow, Row, SPACING, TicketBadge } from '../../../ui';
import type { LikelyPayer } from '../queries';

interface LikelyPayerRowProps {
  payer: LikelyPayer;
  onAssign: () => void;
}

export function LikelyPayerRow({ payer, onAssign }: LikelyPayerRowProps) {
  const { t } = useTranslation();
  const name = payer.userName ?? t('payments.foreman');
  const label = t('bankCredits.assign.action');
  const expectation = t(
    payer.paymentId === null ? 'bankCredits.assign.due' : 'bankCredits.assign.started',
    { amountPaise: payer.expectedPaise },
  );

  return (
    <>
      <ListRow
        leading={<TicketBadge ticketNumber={payer.ticketNumber} />}
        title={name}
        subtitle={`${payer.groupCode} · ${expectation}`}
        trailing={
          <Button
            compact
            label={label}
            accessibilityLabel={`${label}: ${name}`}
            requiresConnection
            hidesReason
            onPress={onAssign}
          />
        }
      />
      <Row gap="xs" paddingX="lg" wrap style={{ marginBottom: SPACING.md }}>
        {payer.signals.map((signal) => (
          <Chip
            key={signal}
            tone="success"
            icon={Check}
            label={t(`bankCredits.signal.${signal}`)}
          />
        ))}
      </Row>
    </>
  );
}
