import {useEffect, useState, type ReactElement} from 'react';
import {Animated, Pressable, View} from 'react-native';
import {createStylesHook} from '../styles/theme';
import {SIZES} from '../styles/tokens';

const TRACK_WIDTH = 48;
const TRACK_HEIGHT = 28;
const THUMB_INSET = 3;
const THUMB_SIZE = TRACK_HEIGHT - 2 * THUMB_INSET;
const ANIMATION_DURATION_MS = 150;

interface AppSwitchProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The system switch is smaller than a touch target and differs per platform. */
export function AppSwitch({
  label,
  isOn,
  onChange,
}: AppSwitchProps): ReactElement {
  const styles = useStyles();
  const thumbOffset = isOn ? TRACK_WIDTH - TRACK_HEIGHT : 0;
  const [translateX] = useState(() => new Animated.Value(thumbOffset));

  useEffect(() => {
    Animated.timing(translateX, {
      toValue: thumbOffset,
      duration: ANIMATION_DURATION_MS,
      useNativeDriver: true,
    }).start();
  }, [thumbOffset, translateX]);

  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={({pressed}) => [styles.target, pressed && styles.pressed]}>
      <View style={[styles.track, isOn && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, {transform: [{translateX}]}]} />
      </View>
    </Pressable>
  );
}

const useStyles = createStylesHook(palette => ({
  target: {
    height: SIZES.touchTarget,
    justifyContent: 'center',
    marginVertical: (TRACK_HEIGHT - SIZES.touchTarget) / 2,
  },
  pressed: {opacity: 0.7},
  track: {
    width: TRACK_WIDTH,
    height: TRACK_HEIGHT,
    padding: THUMB_INSET,
    borderRadius: TRACK_HEIGHT / 2,
    backgroundColor: palette.inactiveControl,
  },
  activeTrack: {backgroundColor: palette.primary},
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: palette.onPrimary,
  },
}));
