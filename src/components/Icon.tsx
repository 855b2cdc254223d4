import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import { memo } from 'react';
import type { ColorName } from '../constants/palettes';
import { useTheme } from '../hooks/useTheme';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decorative: the adjacent text carries the meaning. */
export const Icon = memo(function IconView({ name, size = 32, color = 'text' }: IconProps) {
  const { colors, sizeScale } = useTheme();
  const scaledSize = Math.round(size * sizeScale);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={scaledSize}
      color={colors[color]}
      style={{ lineHeight: scaledSize }}
    />
  );
});
