import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../ui/components/AppText';
import { Card } from '../../../ui/components/Card';
import { spacing } from '../../../ui/tokens';
import { useIsCompactLayout } from '../../../ui/useIsCompactLayout';

interface DetailCardProps {
  title: string;
  lines: readonly string[];
  /** Icon buttons, beside the text or below it when the text is enlarged. */
  children: ReactNode;
}

export function DetailCard({ title, lines, children }: DetailCardProps): ReactElement {
  const isCompactLayout = useIsCompactLayout();

  return (
    <Card style={isCompactLayout ? styles.column : styles.row}>
      <View style={styles.text}>
        <AppText variant="rowTitle" numberOfLines={4} selectable>
          {title}
        </AppText>
        {lines.map(line => (
          <AppText key={line} variant="secondary" color="textSecondary" selectable>
            {line}
          </AppText>
        ))}
      </View>
      <View style={styles.actions}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  column: { gap: spacing.sm },
  text: { flexGrow: 1, flexShrink: 1, gap: spacing.xxs },
  actions: { flexDirection: 'row', gap: spacing.sm },
});
