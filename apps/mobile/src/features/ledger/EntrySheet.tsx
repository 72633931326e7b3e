import { describeLedgerEntry, formatDate } from '@chit/locales';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useAppLanguage } from '../../session';
import { Amount, Button, DetailRow, Divider, Notice, Sheet, Stack, Text } from '../../ui';
import type { LedgerEntry } from './queries';

export function EntrySheet({ entry, onClose }: { entry: LedgerEntry; onClose: () => void }) {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  const { paymentId, ticketNumber } = entry;
  const hasValidReceipt = !entry.isCorrection && !entry.isReversed;

  function openPayment() {
    onClose();
    router.push(`/payments/${paymentId}`);
  }

  return (
    <Sheet
      visible
      title={t(`ui.ledgerEntryType.${entry.type}`)}
      onClose={onClose}
      footer={
        paymentId !== null && (
          <Button
            label={t(hasValidReceipt ? 'payments.receipt.view' : 'ledger.viewPayment')}
            onPress={openPayment}
          />
        )
      }
    >
      <Stack>
        <Text variant="caption" color="textMuted">
          {describeLedgerEntry(t, entry)}
        </Text>
        <Amount signed variant="display" amountPaise={entry.amountPaise} />
      </Stack>
      <Explanation entry={entry} />
      <Stack gap="sm">
        <DetailRow
          label={t('ledger.date')}
          value={formatDate(entry.postedAt, language, 'dateTime')}
        />
        <DetailRow
          label={t('payments.fields.chit')}
          value={`${entry.planName} · ${entry.groupCode}`}
        />
        {ticketNumber !== null && (
          <DetailRow label={t('payments.fields.ticket')} value={ticketNumber} />
        )}
        <Divider dashed />
        <DetailRow
          total
          label={t('ledger.balanceAfter')}
          value={<Amount amountPaise={entry.balancePaise} />}
        />
        <Text variant="caption" color="textMuted">
          {t(ticketNumber === null ? 'payments.document.refundable' : 'ledger.balanceExplanation')}
        </Text>
      </Stack>
    </Sheet>
  );
}

function Explanation({ entry }: { entry: LedgerEntry }) {
  const { t } = useTranslation();
  if (entry.isCorrection) {
    return <Notice tone="warning" message={t('ledger.correctionExplanation')} />;
  }
  if (entry.isReversed) return <Notice tone="warning" message={t('ledger.reversedExplanation')} />;
  return <Notice message={t(`ledger.explanations.${entry.type}`)} />;
}
