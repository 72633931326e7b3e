import { formatRupees } from '@chit/domain';
import type { Translator } from '@chit/locales';
import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { ChoiceChip, Row, SPACING } from '../../../ui';
import type { Auction } from '../queries';
import { listQuickSteps, type QuickStep } from './quick-steps';
import type { BidRequest } from './use-bidding';

/** An amount that was on screen for less than this before the touch may not have been read. */
const READING_TIME_MS = 700;
/** The average for an amount, at the default font size. */
const CHARACTER_WIDTH_DP = 7.2;
/** A step's padding and border, and the gap after it. */
const STEP_SPACING_DP = 14;

interface QuickStepsProps {
  auction: Auction;
  /** Removes the highlight from the lowest step, which is then not what the bid button sends. */
  hasTypedAmount: boolean;
  disabled: boolean;
  onBid: (request: BidRequest) => void;
}

interface StepButtonProps extends Pick<QuickStepsProps, 'disabled' | 'onBid'> {
  step: QuickStep;
  selected: boolean;
}

function describeStep(t: Translator, { size, stepPaise }: QuickStep): string {
  if (size === 'cap') return t('auctionRoom.bid.cap');
  return stepPaise === 0 ? t('auctionRoom.bid.lowest') : `+${formatRupees(stepPaise)}`;
}

function StepButton({ step, selected, disabled, onBid }: StepButtonProps) {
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
      selected={selected}
      caption={describeStep(t, step)}
      label={formatRupees(discountPaise)}
      disabled={disabled}
      onPressIn={captureRequest}
      onPress={sendRequest}
    />
  );
}

/** Omits the middle step, and then the large one, until the rest fit on one line. */
function useVisibleSteps(auction: Auction): QuickStep[] {
  const { width, fontScale } = useWindowDimensions();
  let steps = listQuickSteps(auction);

  for (const optionalSize of ['middle', 'large']) {
    const labels = steps.map(({ discountPaise }) => formatRupees(discountPaise));
    const textWidthDp = labels.join('').length * CHARACTER_WIDTH_DP * fontScale;
    if (textWidthDp + steps.length * STEP_SPACING_DP <= width - 2 * SPACING.lg) break;
    steps = steps.filter(({ size }) => size !== optionalSize);
  }
  return steps;
}

/** Buttons that each bid the amount that they show. */
export function QuickSteps({ auction, hasTypedAmount, ...buttonProps }: QuickStepsProps) {
  const steps = useVisibleSteps(auction);

  return (
    <Row wrap gap="xs">
      {steps.map((step) => (
        <StepButton
          key={step.size}
          step={step}
          selected={step.size === 'small' && !hasTypedAmount}
          {...buttonProps}
        />
      ))}
    </Row>
  );
}
