import type {ReactElement} from 'react';
import {View} from 'react-native';
import {createStylesHook, usePalette} from '../styles/theme';
import {SPACING} from '../styles/tokens';
import {AppButton, type AppButtonProps} from './AppButton';
import {AppIcon, type IconName} from './AppIcon';
import {AppText} from './AppText';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  button?: AppButtonProps;
}

export function EmptyState({
  icon,
  title,
  message,
  button,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <AppIcon name={icon} size={30} color={palette.primary} />
      </View>
      <AppText role="heading" variant="barTitle" style={styles.text}>
        {title}
      </AppText>
      <AppText isMuted style={styles.text}>
        {message}
      </AppText>
      {button && <AppButton style={styles.button} {...button} />}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  iconCircle: {
    width: 64,
    height: 64,
    borderRadius: 32,
    marginBottom: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: palette.primaryContainer,
  },
  text: {textAlign: 'center'},
  button: {marginTop: SPACING.md, minWidth: 180},
}));
