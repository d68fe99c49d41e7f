import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, type Tone } from '../tokens';
import { useAnnouncement } from '../useAnnouncement';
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
  /** Has a screen reader speak the banner when it appears. True by default for the danger tone. */
  isAnnounced?: boolean;
}

export function Banner({
  tone,
  icon,
  title,
  detail,
  action,
  isAnnounced = tone === 'danger',
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const isCompactLayout = useIsCompactLayout();
  useAnnouncement(isAnnounced ? [title, detail].filter(Boolean).join('. ') : null);

  return (
    <View
      style={[
        styles.banner,
        !isCompactLayout && styles.row,
        { backgroundColor: colors[`${tone}Surface`] },
      ]}
    >
      <View accessible role="alert" style={styles.message}>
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
