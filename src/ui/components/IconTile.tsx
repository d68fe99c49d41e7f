import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, sizes, type ColorName } from '../tokens';
import { useTheme } from '../useTheme';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
  /** The default suits a tile on a Card; use `surface` on the page. */
  background?: ColorName;
}

export function IconTile({ icon, color, background = 'background' }: IconTileProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.input,
  },
});
