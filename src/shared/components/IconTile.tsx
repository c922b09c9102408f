import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, type ColorName } from '../constants/theme';
import { Icon, type IconName } from './Icon';

const TILE_SIZE = 44;

interface IconTileProps {
  icon: IconName;
  color?: ColorName;
}

export function IconTile({ icon, color }: IconTileProps): ReactElement {
  return (
    <View style={styles.tile}>
      <Icon name={icon} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.raised,
  },
});
