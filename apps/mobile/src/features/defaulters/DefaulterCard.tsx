import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Card, CardFooter, Chip, PaymentStateChip, Row, Stack, Touchable } from '../../ui';
import { TicketAmountHeading } from '../payouts/TicketAmountHeading';
import type { ListedDefaulter } from './queries';
import { ReminderButtons } from './ReminderButtons';

export function DefaulterCard({ defaulter }: { defaulter: ListedDefaulter }) {
  const { t } = useTranslation();
  const { membershipId, groupCode, status, ageDays } = defaulter;

  return (
    <Card>
      <Touchable onPress={() => router.push(`/operator/defaulters/${membershipId}`)}>
        <Stack gap="sm">
          <TicketAmountHeading
            ticket={defaulter}
            amountPaise={defaulter.overduePaise}
            caption={`${groupCode} · ${t(`ui.membershipStatus.${status}`)}`}
          />
          <Row wrap gap="xs">
            <Chip tone="danger" label={t('defaulters.age', { ageDays })} />
            {defaulter.pendingPaymentId !== null && <PaymentStateChip state="Pending" />}
          </Row>
          <CardFooter text={t(`defaulters.stage.${defaulter.stage}`)} />
        </Stack>
      </Touchable>
      <ReminderButtons defaulter={defaulter} />
    </Card>
  );
}
