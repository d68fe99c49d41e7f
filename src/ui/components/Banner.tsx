import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone } from '../tokens';
import { useIsCompactLayout } from '../useIsCompactLayout';
import { useTheme } from '../useTheme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextButton } from './TextButton';

export interface Action {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  action?: Action;
}

export function Banner({ tone, icon, title, detail, action }: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isCompactLayout = useIsCompactLayout();

  return (
    <View
      style={[
        styles.banner,
        !isCompactLayout && styles.row,
        { backgroundColor: colors[`${tone}Surface`] },
      ]}
    >
      <View accessible role="alert" aria-live="polite" style={styles.message}>
        <Icon name={icon} color={tone} />
        <View style={styles.text}>
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
          {detail !== undefined && (
            <AppText variant="secondary" color={tone}>
              {detail}
            </AppText>
          )}
        </View>
      </View>
      {action && <TextButton {...action} color={tone} isLink />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: 10,
  },
  text: { flexShrink: 1, justifyContent: 'center', gap: spacing.xxs },
});
