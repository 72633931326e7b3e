import { formatRupees } from '@chit/domain';
import type { Translator } from '@chit/locales';
import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ChoiceChip, Row } from '../../../ui';
import type { Auction } from '../queries';
import { listQuickSteps, type QuickStep } from './quick-steps';
import type { BidRequest } from './use-bidding';

/** An amount that was on screen for less than this before the touch may not have been read. */
const READING_TIME_MS = 700;
/** At the default font size. A narrower window has room for three steps on a line. */
const MINIMUM_FOUR_STEP_WIDTH_DP = 340;

interface QuickStepsProps {
  auction: Auction;
  disabled: boolean;
  onBid: (request: BidRequest) => void;
}

function describeStep(t: Translator, { size, stepPaise }: QuickStep): string {
  if (size === 'cap') return t('auctionRoom.bid.cap');
  return stepPaise === 0 ? t('auctionRoom.bid.lowest') : `+${formatRupees(stepPaise)}`;
}

function StepButton({
  step,
  disabled,
  onBid,
}: Omit<QuickStepsProps, 'auction'> & { step: QuickStep }) {
  const { t } = useTranslation();
  const { discountPaise } = step;
  const shownAtMs = useRef(0);
  const touchedRequest = useRef<BidRequest | null>(null);

  useLayoutEffect(() => {
    shownAtMs.current = performance.now();
  }, [discountPaise]);

  // The top bid can change between touch and release, so the amount is fixed at the touch.
  function captureRequest() {
    const isAmountRead = performance.now() - shownAtMs.current >= READING_TIME_MS;
    touchedRequest.current = { discountPaise, isAmountRead };
  }

  function sendRequest() {
    // A screen reader presses without a touch.
    onBid(touchedRequest.current ?? { discountPaise, isAmountRead: false });
    touchedRequest.current = null;
  }

  return (
    <ChoiceChip
      variant="accent"
      selected={step.size === 'small'}
      caption={describeStep(t, step)}
      label={formatRupees(discountPaise)}
      disabled={disabled}
      onPressIn={captureRequest}
      onPress={sendRequest}
    />
  );
}

/** Buttons that each bid the amount that they show. */
export function QuickSteps({ auction, ...buttonProps }: QuickStepsProps) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width / fontScale < MINIMUM_FOUR_STEP_WIDTH_DP;
  const steps = listQuickSteps(auction).filter(({ size }) => !isNarrow || size !== 'middle');

  return (
    <Row wrap gap={isNarrow ? 'xs' : 'sm'}>
      {steps.map((step) => (
        <StepButton key={step.size} step={step} {...buttonProps} />
      ))}
    </Row>
  );
}
