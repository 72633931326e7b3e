import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { Card, Chip, Divider, Icon, Row, Stack, Text, Touchable } from '../../ui';
import { TicketAmountHeading } from '../payouts/TicketAmountHeading';
import type { ListedDefaulter } from './queries';
import { ReminderButtons } from './ReminderButtons';

export function DefaulterCard({ defaulter }: { defaulter: ListedDefaulter }) {
  const { t } = useTranslation();
  const { membershipId, groupCode, status, ageDays } = defaulter;

  return (
    <Card gap="sm">
      <Touchable onPress={() => router.push(`/operator/defaulters/${membershipId}`)}>
        <Stack gap="sm">
          <TicketAmountHeading
            ticket={defaulter}
            amountPaise={defaulter.overduePaise}
            caption={`${groupCode} · ${t(`ui.membershipStatus.${status}`)}`}
          />
          <Row>
            <Row flex wrap gap="xs">
              <Chip tone="danger" label={t('defaulters.age', { ageDays })} />
              {defaulter.pendingPaymentId !== null && (
                <Chip tone="info" label={t('defaulters.paymentToConfirm')} />
              )}
            </Row>
            <Icon icon={ChevronRight} color="textMuted" />
          </Row>
        </Stack>
      </Touchable>
      <Divider dashed />
      <Row>
        <Stack flex>
          <Text variant="caption" color={defaulter.stage === 'Removable' ? 'danger' : 'textMuted'}>
            {t(`defaulters.stage.${defaulter.stage}`)}
          </Text>
        </Stack>
        <ReminderButtons defaulter={defaulter} iconsOnly />
      </Row>
    </Card>
  );
}
