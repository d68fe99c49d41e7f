import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { spacing, typography, type ColorName } from '../tokens';
import { AppText } from './AppText';

/** The width of a tabular figure as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;

interface MainAmountProps {
  amount: string;
  color?: ColorName;
}

/** A page's dominant amount, in a font size that keeps it on one line. */
export function MainAmount({ amount, color }: MainAmountProps): ReactElement {
  const availableWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const fittingFontSize = availableWidth / (amount.length * CHARACTER_WIDTH_RATIO);

  return (
    <AppText
      variant="mainAmount"
      color={color}
      isAmount
      allowFontScaling={false}
      style={{ fontSize: Math.min(typography.mainAmount.fontSize, fittingFontSize) }}
    >
      {amount}
    </AppText>
  );
}
