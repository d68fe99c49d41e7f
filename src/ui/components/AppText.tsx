import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { typography, type ColorName, type TextVariant } from '../tokens';
import { useTheme } from '../useTheme';

const MAX_FONT_SCALE = 2;
const DISPLAY_FONT_SIZE = 24;
const MAX_DISPLAY_FONT_SCALE = 1.3;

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
  const isDisplaySize = typography[variant].fontSize >= DISPLAY_FONT_SIZE;

  return (
    <Text
      maxFontSizeMultiplier={isDisplaySize ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE}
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
