import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { Icon } from '../../../ui/components/Icon';
import { radius, spacing } from '../../../ui/tokens';
import { createThemedStyles } from '../../../ui/useTheme';

export function PhotoPlaceholder({
  label,
  height,
}: {
  label: string;
  height: number;
}): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.placeholder, { height }]}>
      <Icon name="image-outline" size="xl" color="inputBorder" />
      <AppText variant="secondary" color="textSecondary" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.image,
    backgroundColor: colors.surface,
  },
}));
