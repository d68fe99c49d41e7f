import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sizes } from '../tokens';
import { useTheme } from '../useTheme';

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: sizes.border, backgroundColor: colors.divider }} />;
}
