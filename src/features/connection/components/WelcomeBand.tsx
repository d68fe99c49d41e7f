import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { HeaderBand } from '../../../ui/components/HeaderBand';
import { IconTile } from '../../../ui/components/IconTile';
import { spacing } from '../../../ui/tokens';

export function WelcomeBand(): ReactElement {
  return (
    <HeaderBand>
      <View style={styles.brand}>
        <IconTile icon="storefront" color="onAccent" background="accent" />
        <AppText variant="brand" color="onHeader">
          Tillside
        </AppText>
      </View>
      <AppText variant="hero" color="onHeader" role="heading">
        {'Your shop,\nin your pocket.'}
      </AppText>
      <AppText color="onHeaderSecondary" style={styles.tagline}>
        No account. Your data stays on your server.
      </AppText>
    </HeaderBand>
  );
}

const styles = StyleSheet.create({
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl,
  },
  tagline: { paddingVertical: spacing.sm },
});
