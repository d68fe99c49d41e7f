import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../tokens';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  variant?: 'section' | 'overline';
  action?: ReactNode;
  children: ReactNode;
}

export function Section({
  title,
  variant = 'section',
  action,
  children,
}: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant={variant}
          color={variant === 'overline' ? 'textSecondary' : 'text'}
        >
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
