import { calculateMinimumBid, parseRupees } from '@chit/domain';
import Gavel from 'lucide-react-native/icons/gavel';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  formatAmountInput,
  Input,
  Row,
  Stack,
  Text,
  useIsRowWidthLimited,
} from '../../../ui';
import type { Auction } from '../queries';
import { useIsCompact } from '../room/use-is-compact';
import { previewWin } from './preview-win';
import type { BidFormState } from './use-bid-form';
import type { Bidding } from './use-bidding';

const MAXIMUM_AMOUNT_LENGTH = 20;

interface BidFormProps {
  auction: Auction;
  bidding: Bidding;
  form: BidFormState;
  disabled: boolean;
}

/** A typed bid. Other bids never change the text; a blank field proposes the lowest valid bid. */
export function BidForm({ auction, bidding, form, disabled }: BidFormProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isWidthLimited = useIsRowWidthLimited();
  const { control, handleSubmit } = form;
  const {
    field: { value: text, onChange },
    fieldState: { error },
  } = useController({ control, name: 'discountPaise' });
  const minimumBidPaise = calculateMinimumBid(auction.limits, auction.topDiscountPaise);

  const submitForm = handleSubmit(({ discountPaise }) =>
    bidding.requestBid({
      discountPaise: discountPaise ?? minimumBidPaise,
      isAmountRead: discountPaise !== null,
    }),
  );

  function changeText(newText: string) {
    bidding.clearRefusal();
    onChange(newText);
  }

  function describeAmount(): string {
    const { capPaise } = auction.limits;
    const discountPaise = text === '' ? minimumBidPaise : parseRupees(text);
    if (discountPaise === null || bidding.validateAmount(discountPaise) !== null) {
      return t('auctionRoom.bid.range', { minimumBidPaise, capPaise });
    }
    const { payoutPaise } = previewWin(auction, discountPaise);
    return t('auctionRoom.bid.preview', { discountPaise, payoutPaise });
  }

  return (
    <>
      <Row align="stretch" gap={isCompact ? 'xs' : 'sm'}>
        <Stack flex>
          <Input
            aria-label={t('auctionRoom.bid.label')}
            innerLabel={isWidthLimited ? undefined : t('auctionRoom.bid.label')}
            leading={
              <Text variant="heading" weight="medium" color="textMuted">
                ₹
              </Text>
            }
            placeholder={formatAmountInput(minimumBidPaise)}
            inputMode="numeric"
            autoComplete="off"
            maxLength={MAXIMUM_AMOUNT_LENGTH}
            readOnly={disabled}
            invalid={error !== undefined || (text !== '' && bidding.localRefusal !== null)}
            value={text}
            onChangeText={changeText}
          />
        </Stack>
        <Stack flex={!isCompact}>
          <Button
            fillsHeight
            variant="accent"
            compact={isCompact}
            icon={Gavel}
            label={t('auctionRoom.bid.submit')}
            busy={bidding.isBusy}
            disabled={disabled}
            onPress={submitForm}
          />
        </Stack>
      </Row>
      <Text
        variant={isWidthLimited ? 'label' : 'caption'}
        weight="regular"
        color={error ? 'danger' : 'textMuted'}
        align="center"
      >
        {error?.message ?? describeAmount()}
      </Text>
    </>
  );
}
