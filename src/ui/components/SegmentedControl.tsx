import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { SelectionProps } from '../selection';
import { radius, sizes, spacing } from '../tokens';
import { useIsCompactLayout } from '../useIsCompactLayout';
import { createThemedStyles } from '../useTheme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SelectionProps<Value>): ReactElement {
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();

  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.touchTarget, isCompactLayout && styles.contentWidth]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <AppText
                variant="label"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                isCentered
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  touchTarget: {
    flexGrow: 1,
    flexBasis: 0,
    minHeight: sizes.touchTarget + spacing.xxs,
    paddingVertical: spacing.xs,
  },
  contentWidth: { flexBasis: 'auto', minWidth: '50%' },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.button,
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
