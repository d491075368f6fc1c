import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type {ReactElement} from 'react';
import {usePalette} from '../styles/theme';
import {SIZES} from '../styles/tokens';

export type IconName = MaterialDesignIconsIconName;

interface AppIconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** A decorative icon. The control around it carries the label. */
export function AppIcon({
  name,
  size = SIZES.icon,
  color,
}: AppIconProps): ReactElement {
  const palette = usePalette();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? palette.mutedText}
    />
  );
}
