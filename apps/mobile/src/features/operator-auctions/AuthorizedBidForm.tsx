import { calculateMinimumBid, formatRupees, formatTicketNumber } from '@chit/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AmountField,
  Button,
  ConfirmSheet,
  DetailRow,
  FieldCard,
  Notice,
  Screen,
  SelectField,
  Stack,
  useConfirmedSubmission,
  useValidatedForm,
} from '../../ui';
import { buildAdvanceBidRules } from '../auctions/advance-bid-rules';
import type { Auction } from '../auctions/queries';
import { FILE_RULE, FileUploadField } from '../documents';
import { AuctionTermsCard } from './AuctionTermsCard';
import { useEnterAdvanceBid, type AuctionTicket } from './queries';

const EMPTY_INPUT = { membershipId: '', maximumDiscountPaise: '', authorityFileId: '' };

function formatTicket({ ticketNumber, name }: AuctionTicket): string {
  return [formatTicketNumber(ticketNumber), name].filter(Boolean).join(' · ');
}

export function AuthorizedBidForm({
  auction,
  tickets,
}: {
  auction: Auction;
  tickets: AuctionTicket[];
}) {
  const { t } = useTranslation();
  const { limits } = auction;
  const minimumBidPaise = calculateMinimumBid(limits, auction.topDiscountPaise);
  const { control, formState, handleSubmit } = useValidatedForm(
    { ...buildAdvanceBidRules(auction), authorityFileId: FILE_RULE },
    EMPTY_INPUT,
  );
  const [advanceBid, setAdvanceBid] = useState({ ...EMPTY_INPUT, maximumDiscountPaise: 0 });
  const command = useEnterAdvanceBid();
  const submission = useConfirmedSubmission(command, formState.isDirty);
  const selectedTicket = tickets.find(
    ({ membershipId }) => membershipId === advanceBid.membershipId,
  );

  const ticketOptions = tickets.flatMap((ticket) => {
    const { membershipId, ineligibility } = ticket;
    if (ineligibility === 'TICKET_PRIZED') return [];
    return {
      value: membershipId,
      label: formatTicket(ticket),
      description: ineligibility
        ? t(`operatorAuctions.advanceBid.ticketNotes.${ineligibility}`)
        : undefined,
      disabled: ineligibility === 'TICKET_PLEDGED',
    };
  });

  function reviewAdvanceBid(values: typeof advanceBid) {
    setAdvanceBid(values);
    submission.openSheet();
  }

  function submitAdvanceBid() {
    command.mutate(
      { path: { auctionId: auction.id }, body: advanceBid },
      { onSuccess: () => submission.leaveForm(t('operatorAuctions.advanceBid.done')) },
    );
  }

  return (
    <Screen
      title={t('operatorAuctions.advanceBid.title')}
      subtitle={t('operatorAuctions.advanceBid.subtitle')}
      gap="lg"
      footer={
        <Button
          requiresConnection
          label={t('ui.actions.continue')}
          disabledReason={auction.state === 'Scheduled' ? null : t('errors.ADVANCE_BIDS_CLOSED')}
          onPress={handleSubmit(reviewAdvanceBid)}
        />
      }
    >
      <AuctionTermsCard auction={auction} />
      <FieldCard>
        <SelectField
          control={control}
          name="membershipId"
          label={t('operatorAuctions.advanceBid.ticket')}
          options={ticketOptions}
        />
        <AmountField
          control={control}
          name="maximumDiscountPaise"
          label={t('operatorAuctions.advanceBid.maximum')}
          hint={t('operatorAuctions.advanceBid.maximumHint', {
            minimumBidPaise,
            capPaise: limits.capPaise,
          })}
        />
      </FieldCard>
      <FileUploadField
        control={control}
        name="authorityFileId"
        purpose="BidAuthority"
        label={t('operatorAuctions.advanceBid.authority')}
        hint={t('operatorAuctions.advanceBid.authorityHint')}
      />
      <ConfirmSheet
        {...submission.sheetProps}
        title={t('operatorAuctions.advanceBid.confirmTitle')}
        amount={{
          label: t('operatorAuctions.advanceBid.maximum'),
          amountPaise: advanceBid.maximumDiscountPaise,
        }}
        confirmLabel={t('ui.actions.confirm')}
        onConfirm={submitAdvanceBid}
      >
        <Stack gap="sm">
          <DetailRow
            label={t('auctions.groupMonth', auction)}
            value={t('operatorAuctions.startTime', { startsAt: auction.startsAt })}
          />
          {selectedTicket && (
            <DetailRow
              label={t('operatorAuctions.advanceBid.ticket')}
              value={formatTicket(selectedTicket)}
            />
          )}
          <DetailRow
            label={t('operatorAuctions.advanceBid.lowestPrize')}
            value={formatRupees(auction.chitValuePaise - advanceBid.maximumDiscountPaise)}
          />
        </Stack>
        <Notice message={t('operatorAuctions.advanceBid.effect')} />
      </ConfirmSheet>
      {submission.discardSheet}
    </Screen>
  );
}
