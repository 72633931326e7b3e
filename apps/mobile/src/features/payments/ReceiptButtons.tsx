import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../device';
import { Button, ButtonRow, Stack, Text } from '../../ui';
import { openDocument, useShareDocument } from '../documents';
import type { Payment } from './queries';

export function ReceiptButtons({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const share = useShareDocument();
  const source = {
    path: `/payments/${payment.id}/receipt`,
    title: t('payments.receipt.title'),
    fileName: `receipt-${payment.reference}`,
  };

  return (
    <Stack gap="xs">
      <ButtonRow>
        <Button
          variant="secondary"
          compact
          icon={FileText}
          label={t('payments.receipt.view')}
          disabled={!isOnline}
          onPress={() => openDocument(source)}
        />
        <Button
          variant="secondary"
          compact
          icon={Share2}
          label={t('payments.receipt.share')}
          busy={share.isPending}
          disabled={!isOnline}
          onPress={() => share.mutate(source)}
        />
      </ButtonRow>
      {!isOnline && (
        <Text variant="caption" color="textMuted" align="center">
          {t('ui.offline.actionDisabled')}
        </Text>
      )}
    </Stack>
  );
}
