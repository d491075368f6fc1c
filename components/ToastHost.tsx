import {useIsFocused} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Snackbar} from 'react-native-paper';
import {useActions, useAppState} from '../lib/store/hooks';
import {createStylesHook} from '../styles/theme';
import {RADII, SPACING} from '../styles/tokens';
import {useAnnouncement} from './hooks/useAnnouncement';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 8000;

/** Shows the store's toast while its screen is focused. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const toast = useAppState(state => (isFocused ? state.toast : null));
  const {dismissToast, pressToastAction} = useActions();
  useAnnouncement(toast?.message);
  if (!toast) {
    return null;
  }
  return (
    <Snackbar
      key={toast.id}
      visible
      elevation={0}
      duration={toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS}
      action={
        toast.action && {label: toast.action.label, onPress: pressToastAction}
      }
      onDismiss={() => dismissToast(toast.id)}
      style={styles.snackbar}>
      {toast.message}
    </Snackbar>
  );
}

const useStyles = createStylesHook(palette => ({
  snackbar: {
    marginHorizontal: SPACING.screen,
    borderRadius: RADII.control,
    borderWidth: 1,
    borderColor: palette.inactiveControl,
  },
}));
