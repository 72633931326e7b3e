import { calculateMinimumBid, formatRupees, parseRupees } from '@chit/domain';
import Gavel from 'lucide-react-native/icons/gavel';
import { useEffect } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  buildAmountRule,
  buildOptionalRule,
  Button,
  Input,
  Row,
  Stack,
  Text,
  useIsRowWidthLimited,
  useValidatedForm,
} from '../../../ui';
import type { Auction } from '../queries';
import { useIsCompact } from '../room/use-is-compact';
import { previewWin } from './preview-win';
import type { Bidding } from './use-bidding';

const RULES = { discountPaise: buildOptionalRule(buildAmountRule()) };
const MAXIMUM_AMOUNT_LENGTH = 20;

interface BidFormProps {
  auction: Auction;
  bidding: Bidding;
  disabled: boolean;
}

/** A typed bid. Other bids never change the text; a blank field proposes the lowest valid bid. */
export function BidForm({ auction, bidding, disabled }: BidFormProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isWidthLimited = useIsRowWidthLimited();
  const { control, getValues, handleSubmit, reset } = useValidatedForm(RULES, {
    discountPaise: '',
  });
  const {
    field: { value: text, onChange },
    fieldState: { error },
  } = useController({ control, name: 'discountPaise' });
  const { delivery } = bidding;
  const acceptedPaise = delivery.status === 'accepted' ? delivery.bid.discountPaise : null;
  const minimumBidPaise = calculateMinimumBid(auction.limits, auction.topDiscountPaise);

  useEffect(() => {
    const typedPaise = parseRupees(getValues('discountPaise')) ?? 0;
    // A higher amount is the next bid, typed while this one was unconfirmed.
    if (acceptedPaise !== null && typedPaise <= acceptedPaise) reset();
  }, [acceptedPaise, getValues, reset]);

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
    if (discountPaise === null || discountPaise < minimumBidPaise || discountPaise > capPaise) {
      return t('auctionRoom.bid.range', { minimumBidPaise, capPaise });
    }
    const { payoutPaise } = previewWin(auction, discountPaise);
    return t('auctionRoom.bid.preview', { discountPaise, payoutPaise });
  }

  return (
    <>
      <Row>
        <Stack flex>
          <Input
            aria-label={t('auctionRoom.bid.label')}
            innerLabel={isWidthLimited ? undefined : t('auctionRoom.bid.label')}
            placeholder={formatRupees(minimumBidPaise)}
            inputMode="numeric"
            autoComplete="off"
            maxLength={MAXIMUM_AMOUNT_LENGTH}
            readOnly={disabled}
            invalid={error !== undefined}
            value={text}
            onChangeText={changeText}
          />
        </Stack>
        <Stack flex={!isCompact}>
          <Button
            variant="accent"
            icon={isCompact ? undefined : Gavel}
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
