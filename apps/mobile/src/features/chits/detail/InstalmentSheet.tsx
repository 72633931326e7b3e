import { useTranslation } from 'react-i18next';

import { Amount, Button, Divider, InstalmentStateChip, Row, Sheet, Stack, Text } from '../../../ui';
import type { Chit } from '../queries';

interface InstalmentSheetProps extends Pick<Chit, 'instalments'> {
  visible: boolean;
  onClose: () => void;
}

export function InstalmentSheet({ instalments, ...sheetProps }: InstalmentSheetProps) {
  const { t } = useTranslation();

  return (
    <Sheet
      {...sheetProps}
      title={t('chits.allInstalments')}
      footer={
        <Button variant="secondary" label={t('ui.actions.close')} onPress={sheetProps.onClose} />
      }
    >
      {[...instalments].reverse().map((instalment) => (
        <Stack key={instalment.monthNumber} gap="md">
          <Divider />
          <InstalmentRow instalment={instalment} />
        </Stack>
      ))}
    </Sheet>
  );
}

function InstalmentRow({ instalment }: { instalment: Chit['instalments'][number] }) {
  const { t } = useTranslation();
  const isPaid = instalment.state === 'Paid';

  return (
    <Stack accessible>
      <Row justify="between" wrap>
        <Amount amountPaise={instalment.netPaise} />
        <InstalmentStateChip state={instalment.state} isCancelled={instalment.isCancelled} />
      </Row>
      <Text variant="caption" color="textMuted">
        {t('groups.ticket.instalment', instalment)}
      </Text>
      {instalment.dividendPaise > 0 && (
        <Text variant="caption" color="earnings">
          {t('payments.breakdown.afterDividend', instalment)}
        </Text>
      )}
      {instalment.paidPaise > 0 && !isPaid && (
        <Text variant="caption">{t('groups.ticket.partPaid', instalment)}</Text>
      )}
    </Stack>
  );
}
