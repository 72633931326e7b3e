import { calculateMinimumBid, parseRupees, validateAdvanceBid } from '@chit/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AmountField,
  ChoiceField,
  ConfirmSheet,
  formatAmountInput,
  useToast,
  useValidatedForm,
} from '../../../ui';
import { buildAdvanceBidRules } from '../advance-bid-rules';
import { WinBreakdown } from '../bidding/WinBreakdown';
import { useSetAdvanceBid, type Auction } from '../queries';
import { canBidInAdvance } from '../tickets';

export function AdvanceBidSheet({ auction, onClose }: { auction: Auction; onClose: () => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const command = useSetAdvanceBid();
  const { advanceBid, limits } = auction;
  const { capPaise } = limits;
  const tickets = auction.tickets.filter(canBidInAdvance);
  const minimumBidPaise = calculateMinimumBid(limits, auction.topDiscountPaise);
  const { control, handleSubmit, setValue } = useValidatedForm(buildAdvanceBidRules(auction), {
    membershipId: (advanceBid ?? tickets[0])?.membershipId ?? '',
    maximumDiscountPaise: advanceBid ? formatAmountInput(advanceBid.maximumDiscountPaise) : '',
  });
  const typedPaise = parseRupees(useWatch({ control, name: 'maximumDiscountPaise' }));

  function handleSuccess() {
    onClose();
    toast.showSuccess(t('auctionRoom.advance.saved'));
  }

  const submitForm = handleSubmit((body) =>
    command.mutate({ path: { auctionId: auction.id }, body }, { onSuccess: handleSuccess }),
  );

  function fillCap() {
    setValue('maximumDiscountPaise', formatAmountInput(capPaise), { shouldValidate: true });
  }

  return (
    <ConfirmSheet
      visible
      title={t('auctionRoom.advance.title')}
      message={t('auctionRoom.advance.explanation')}
      confirmLabel={t('auctionRoom.advance.save')}
      confirmVariant="accent"
      busy={command.isPending}
      error={command.error}
      onConfirm={submitForm}
      onClose={onClose}
    >
      {tickets.length > 1 && (
        <ChoiceField
          control={control}
          name="membershipId"
          label={t('auctionRoom.bid.chooseTicket')}
          layout="chips"
          options={tickets.map(({ membershipId, ticketNumber }) => ({
            value: membershipId,
            label: t('ui.ticket', { ticketNumber }),
          }))}
        />
      )}
      <AmountField
        control={control}
        name="maximumDiscountPaise"
        label={t('auctionRoom.advance.maximum')}
        hint={t('auctionRoom.bid.range', { minimumBidPaise, capPaise })}
        action={{ label: t('auctionRoom.bid.cap'), onPress: fillCap }}
      />
      {typedPaise !== null && validateAdvanceBid(limits, typedPaise) === null && (
        <WinBreakdown
          auction={auction}
          discountPaise={typedPaise}
          payoutLabel={t('auctionRoom.advance.payout')}
        />
      )}
    </ConfirmSheet>
  );
}
