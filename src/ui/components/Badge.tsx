import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, type Tone } from '../tokens';
import { useTheme } from '../useTheme';
import { AppText } from './AppText';

export interface BadgeProps {
  label: string;
  tone: Tone;
}

export function Badge({ label, tone }: BadgeProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Surface`] }]}>
      <AppText variant="badge" color={tone} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
});
