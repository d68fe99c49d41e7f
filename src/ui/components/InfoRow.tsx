import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing } from '../tokens';
import { useIsCompactLayout } from '../useIsCompactLayout';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface InfoRowProps {
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  /** Text-sized content at the end of the row. With large text it moves below the subtitle. */
  value?: ReactNode;
  /** An icon-sized control at the end of the row. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A title and subtitle between an optional tile and an optional value or control. */
export function InfoRow({
  title,
  subtitle,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  style,
}: InfoRowProps): ReactElement {
  const isCompactLayout = useIsCompactLayout();
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={[styles.row, style]}>
      {leading}
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={isCompactLayout ? 4 : 2}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        ) : null}
        {isCompactLayout && <View style={styles.stackedValue}>{value}</View>}
      </View>
      {!isCompactLayout && value}
      {trailing}
      {hasChevron && <Icon name="chevron-forward" color="textSecondary" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  stackedValue: { alignItems: 'flex-start' },
  text: { flex: 1, gap: spacing.xxs },
});
