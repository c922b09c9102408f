import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { colors, type ColorName } from '../constants/theme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 24, color = 'text' }: IconProps): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
