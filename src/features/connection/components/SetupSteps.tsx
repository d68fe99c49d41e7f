import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { InfoRow } from '../../../ui/components/InfoRow';
import { radius, spacing } from '../../../ui/tokens';
import { createThemedStyles } from '../../../ui/useTheme';

const steps = [
  { title: 'Install the plugin', subtitle: 'Add Tillside Connect to your WordPress site.' },
  { title: 'Copy your address and key', subtitle: 'Find them under WooCommerce → Tillside.' },
  { title: 'Enter them here' },
];

export function SetupSteps(): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.steps}>
      {steps.map((step, index) => (
        <InfoRow
          key={step.title}
          {...step}
          leading={
            <View style={styles.number}>
              <AppText variant="label">{index + 1}</AppText>
            </View>
          }
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  steps: { gap: spacing.sm, marginTop: spacing.lg },
  number: {
    minWidth: spacing.xxl,
    minHeight: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
}));
