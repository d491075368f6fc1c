import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {SPACING} from '../../styles/tokens';

/** Returns the width between the screen margins. */
export function useContentWidth(): number {
  return useSafeAreaFrame().width - 2 * SPACING.screen;
}
