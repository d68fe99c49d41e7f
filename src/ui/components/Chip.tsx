import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, type ColorName } from '../tokens';
import { useTheme } from '../useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const variants = {
  default: { background: 'surface', foreground: 'text' },
  selected: { background: 'primary', foreground: 'onPrimary' },
  onHeader: { background: 'headerControl', foreground: 'onHeader' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ChipProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  variant?: keyof typeof variants;
  icon?: IconName;
  /** Adds a down arrow, for a chip that opens a sheet of options. */
  hasMenu?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'default',
  icon,
  hasMenu = false,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = variants[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-selected={variant === 'selected'}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size="sm" color={foreground} />}
        <AppText variant="label" color={foreground} numberOfLines={1}>
          {label}
        </AppText>
        {hasMenu && <Icon name="chevron-down" size="sm" color={foreground} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
});
