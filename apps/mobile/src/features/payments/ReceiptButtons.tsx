import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '../../ui';
import { openDocument, useShareDocument } from '../documents';
import type { Payment } from './queries';

export function ReceiptButtons({ payment }: { payment: Payment }) {
  const { t } = useTranslation();
  const share = useShareDocument();
  const source = {
    path: `/payments/${payment.id}/receipt`,
    title: t('payments.receipt.title'),
    fileName: `receipt-${payment.reference}`,
  };

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        compact
        icon={FileText}
        label={t('payments.receipt.view')}
        requiresConnection
        onPress={() => openDocument(source)}
      />
      <Button
        variant="secondary"
        compact
        icon={Share2}
        label={t('payments.receipt.share')}
        busy={share.isPending}
        requiresConnection
        onPress={() => share.mutate(source)}
      />
    </ButtonRow>
  );
}
