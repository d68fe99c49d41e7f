import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../tokens';
import { AppText } from './AppText';

interface PageTitleProps {
  title: string;
  action?: ReactNode;
}

export function PageTitle({ title, action }: PageTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <AppText variant="pageTitle" role="heading">
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
