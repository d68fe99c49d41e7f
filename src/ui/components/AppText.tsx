import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { typography, type ColorName, type TextVariant } from '../tokens';
import { useTheme } from '../useTheme';

const MAX_FONT_SCALE = 2;
const TITLE_FONT_SCALE = 1.3;
const MAX_SCALED_FONT_SIZE = 32;

/** Body text doubles. Larger text grows less, because it would leave no room on a line. */
function getMaxFontScale(fontSize: number): number {
  return Math.min(MAX_FONT_SCALE, Math.max(TITLE_FONT_SCALE, MAX_SCALED_FONT_SIZE / fontSize));
}

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Uses tabular figures. */
  isAmount?: boolean;
  isCentered?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isAmount = false,
  isCentered = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={getMaxFontScale(typography[variant].fontSize)}
      style={[
        typography[variant],
        { color: colors[color] },
        isAmount && styles.amount,
        isCentered ? styles.centered : styles.leftAligned,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'] },
  // A name in a right-to-left script would otherwise align to the other side of its row.
  leftAligned: { textAlign: 'left' },
  centered: { textAlign: 'center' },
});
