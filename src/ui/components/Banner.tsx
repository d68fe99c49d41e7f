import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone } from '../tokens';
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

  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Surface`] }]}>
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
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    borderRadius: radius.input,
  },
  message: { flex: 1, flexDirection: 'row', gap: spacing.sm, paddingVertical: 10 },
  text: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
});
