import { CERTIFICATE_TYPES, formatRupees, type CertificateType } from '@chit/domain';
import { formatDate } from '@chit/locales';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppLanguage } from '../../session';
import {
  EmptyState,
  InstalmentStateChip,
  ListRow,
  PaymentStateChip,
  RowGroup,
  Text,
} from '../../ui';
import { APPEARANCE_BY_STATE } from '../payments/payment-appearance';
import { CertificateList } from './CertificateList';
import { CertificateSheet } from './CertificateSheet';
import { useIssueMembershipCertificate, type Ticket } from './queries';

export function TicketInstalments({ ticket }: { ticket: Ticket }) {
  return (
    <RowGroup>
      {ticket.instalments.map((instalment) => (
        <InstalmentRow
          key={instalment.monthNumber}
          instalment={instalment}
          isVacant={ticket.isVacant}
        />
      ))}
    </RowGroup>
  );
}

interface InstalmentRowProps {
  instalment: Ticket['instalments'][number];
  /** Nobody owes a vacant ticket's instalment, so it shows no state. */
  isVacant: boolean;
}

function InstalmentRow({ instalment, isVacant }: InstalmentRowProps) {
  const { t } = useTranslation();
  const { monthNumber, dueDate, netPaise, paidPaise, state, isCancelled } = instalment;
  const unpaidTone = state === 'Overdue' && !isVacant && !isCancelled ? 'danger' : 'neutral';
  const isPaid = state === 'Paid' && !isCancelled;

  return (
    <ListRow
      icon={isPaid ? Check : CalendarClock}
      tone={isPaid ? 'success' : unpaidTone}
      title={formatRupees(netPaise)}
      subtitle={t('groups.ticket.instalment', { monthNumber, dueDate })}
      trailing={!isVacant && <InstalmentStateChip state={state} isCancelled={isCancelled} />}
    >
      {paidPaise > 0 && state !== 'Paid' && (
        <Text variant="caption" color="success">
          {t('groups.ticket.partPaid', { paidPaise })}
        </Text>
      )}
    </ListRow>
  );
}

export function TicketPayments({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const { language } = useAppLanguage();

  if (ticket.payments.length === 0) {
    return <EmptyState illustration="ledger" title={t('groups.ticket.noPayments')} />;
  }
  return (
    <RowGroup>
      {ticket.payments.map(({ id, amountPaise, method, state, createdAt }) => (
        <ListRow
          key={id}
          {...APPEARANCE_BY_STATE[state]}
          title={formatRupees(amountPaise)}
          subtitle={`${t(`ui.paymentMethod.${method}`)} · ${formatDate(createdAt, language, 'date')}`}
          trailing={<PaymentStateChip state={state} />}
          onPress={() => router.push(`/operator/payments/${id}`)}
        />
      ))}
    </RowGroup>
  );
}

export function TicketCertificates({ ticket }: { ticket: Ticket }) {
  const { t } = useTranslation();
  const issueCertificate = useIssueMembershipCertificate();
  const [uploadType, setUploadType] = useState<CertificateType | null>(null);

  return (
    <>
      <CertificateList
        types={CERTIFICATE_TYPES}
        certificates={ticket.certificates}
        onUpload={setUploadType}
      />
      {uploadType && (
        <CertificateSheet
          type={uploadType}
          message={t('groups.certificates.ticketAudience')}
          issueCertificate={(fileId) =>
            issueCertificate.mutateAsync({
              path: { membershipId: ticket.id },
              body: { type: uploadType, fileId },
            })
          }
          onClose={() => setUploadType(null)}
        />
      )}
    </>
  );
}
