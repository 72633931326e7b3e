import { formatRupees } from '@chit/domain';
import { useWindowDimensions } from 'react-native';

import { Text } from '../primitives/Text';
import type { ColorName } from '../theme/colors';
import { fitFontSize, TEXT_VARIANTS, type TextVariant } from '../theme/typography';

const RUPEE_SYMBOL = '₹';
const SYMBOL_SIZE_RATIO = 0.68;
/** The horizontal padding of a screen and a card together. */
const SURROUNDING_PADDING_DP = 72;

interface AmountProps {
  amountPaise: number;
  variant?: TextVariant;
  color?: ColorName;
  /** Shows a plus sign on a positive amount. A negative amount always has a minus sign. */
  signed?: boolean;
  /** The width of what shares the line with a large amount, such as a countdown ring. */
  reservedWidthDp?: number;
}

function getSignPrefix(amountPaise: number, isSigned: boolean): string {
  if (amountPaise < 0) return '−\u00A0';
  return isSigned && amountPaise > 0 ? '+\u00A0' : '';
}

export function Amount({
  amountPaise,
  variant = 'body',
  color = 'text',
  signed = false,
  reservedWidthDp = 0,
}: AmountProps) {
  const { width, fontScale } = useWindowDimensions();
  const sign = getSignPrefix(amountPaise, signed);
  const rupees = formatRupees(Math.abs(amountPaise));

  if (TEXT_VARIANTS[variant].fontSize < TEXT_VARIANTS.title.fontSize) {
    return (
      <Text variant={variant} weight="semibold" color={color} tabular>
        {sign + rupees}
      </Text>
    );
  }

  // A line break inside a number would misstate it, so a large amount shrinks to fit.
  // `adjustsFontSizeToFit` is unsuitable: with a fixed line height, iOS can shrink the text to 4 pt.
  const availableWidthDp = width - SURROUNDING_PADDING_DP - reservedWidthDp;
  const fontSize = fitFontSize(sign + rupees, variant, availableWidthDp / fontScale);
  return (
    <Text variant={variant} language="en" color={color} numberOfLines={1} style={{ fontSize }}>
      {sign}
      <Text
        variant={variant}
        language="en"
        weight="regular"
        color={color === 'text' ? 'textMuted' : color}
        style={{ fontSize: fontSize * SYMBOL_SIZE_RATIO }}
      >
        {RUPEE_SYMBOL}
      </Text>
      {rupees.replace(RUPEE_SYMBOL, '')}
    </Text>
  );
}
