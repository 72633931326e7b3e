import { formatPhoneNumber, formatRupees, type TicketRequestType } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ChoiceField,
  ConfirmSheet,
  DetailRow,
  PhoneField,
  SaveErrorNotice,
  Screen,
  TextField,
} from '../../ui';
import { BlockedTickets } from './BlockedTickets';
import { describeTicket } from './describe-request';
import type { TicketOption } from './queries';
import { RequestIntroduction } from './RequestIntroduction';
import { useTicketRequestForm } from './use-ticket-request-form';

interface TicketRequestFormProps {
  type: TicketRequestType;
  tickets: TicketOption[];
}

export function TicketRequestForm({ type, tickets }: TicketRequestFormProps) {
  const { t } = useTranslation();
  const eligibleIds = tickets
    .filter(({ refusal }) => refusal === null)
    .map(({ membershipId }) => membershipId);
  const { control, offer, ...form } = useTicketRequestForm(type, eligibleIds);
  const offeredTicket = tickets.find(({ membershipId }) => membershipId === offer?.membershipId);
  const title = t(`ui.serviceRequestType.${type}`);

  if (eligibleIds.length === 0) {
    return (
      <Screen title={title}>
        <BlockedTickets type={type} tickets={tickets} />
        {form.discardSheet}
      </Screen>
    );
  }

  const options = tickets.map((ticket) => ({
    value: ticket.membershipId,
    label: describeTicket(t, ticket),
    description:
      ticket.refusal === null ? formatRupees(ticket.chitValuePaise) : t(`errors.${ticket.refusal}`),
    disabled: ticket.refusal !== null,
  }));
  const footer = (
    <>
      <SaveErrorNotice error={form.pledgeRelease.error} />
      <Button
        label={t('serviceRequests.send')}
        requiresConnection
        busy={form.pledgeRelease.isPending}
        onPress={form.submitForm}
      />
    </>
  );

  return (
    <Screen title={title} gap="lg" footer={footer}>
      <RequestIntroduction type={type} />
      <ChoiceField
        control={control}
        name="membershipId"
        label={t('serviceRequests.fields.ticket')}
        layout="rows"
        options={options}
      />
      {type === 'Transfer' && (
        <PhoneField
          control={control}
          name="phone"
          label={t('serviceRequests.fields.recipientPhone')}
          hint={t('serviceRequests.fields.recipientHint')}
        />
      )}
      <TextField
        control={control}
        name="details"
        label={t('serviceRequests.fields.optionalNote')}
        multiline
      />
      {offer && offeredTicket && (
        <ConfirmSheet
          visible
          title={t('serviceRequests.transfer.confirmTitle', offeredTicket)}
          amount={{ label: t('serviceRequests.ticket.paid'), amountPaise: offeredTicket.paidPaise }}
          message={t('serviceRequests.effects.Transfer')}
          confirmLabel={t('serviceRequests.send')}
          busy={form.transfer.isPending}
          error={form.transfer.error}
          onConfirm={() => form.sendOffer(offer)}
          onClose={form.cancelOffer}
        >
          <DetailRow
            label={t('serviceRequests.fields.recipient')}
            value={formatPhoneNumber(offer.phone)}
          />
        </ConfirmSheet>
      )}
      {form.discardSheet}
    </Screen>
  );
}
