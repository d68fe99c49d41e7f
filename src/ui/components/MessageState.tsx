import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { radius, sizes, spacing } from '../tokens';
import { createThemedStyles } from '../useTheme';
import { AppText } from './AppText';
import type { Action } from './Banner';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';

const SHORT_SCREEN_HEIGHT = 700;

export interface MessageStateProps {
  icon: IconName;
  title: string;
  detail: string;
  action?: Action & { icon?: IconName };
}

/** Fills the place of missing content: empty, no matches, offline or failed. */
export function MessageState({ icon, title, detail, action }: MessageStateProps): ReactElement {
  const styles = useStyles();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;

  return (
    <View style={[styles.container, isShortScreen && styles.shortContainer]}>
      <View style={styles.iconTile}>
        <Icon name={icon} size="xl" />
      </View>
      <AppText variant="heading" role="heading" isCentered>
        {title}
      </AppText>
      <AppText color="textSecondary" isCentered>
        {detail}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  container: {
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.xl,
    paddingTop: sizes.stateIcon,
    paddingBottom: spacing.xxl,
  },
  shortContainer: { paddingTop: spacing.xl },
  iconTile: {
    width: sizes.stateIcon,
    height: sizes.stateIcon,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  action: { minWidth: '60%', marginTop: spacing.lg, paddingHorizontal: spacing.xl },
}));
