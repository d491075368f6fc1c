import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {TouchableRipple} from 'react-native-paper';
import {SIZES} from '../styles/tokens';
import {AppIcon, type IconName} from './AppIcon';

interface AppIconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: string;
  size?: number;
}

export function AppIconButton({
  icon,
  label,
  onPress,
  color,
  size,
}: AppIconButtonProps): ReactElement {
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={styles.button}>
      <AppIcon name={icon} color={color} size={size} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    borderRadius: SIZES.touchTarget / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
