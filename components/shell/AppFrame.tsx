import {useCallback, useState, type ReactElement, type ReactNode} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {KeyboardAvoidingView, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useAppState, useServices} from '../../lib/store/hooks';
import {createStylesHook} from '../../styles/theme';
import {DialogRegistrationContext} from '../AppDialog';
import {KeyboardVisibilityContext} from '../hooks/useIsKeyboardVisible';
import {StorageNotices} from './StorageNotices';
import {useKeyboardSubscription} from './useKeyboardSubscription';

const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};

interface AppFrameProps {
  children: ReactNode;
  hasAdSlot: boolean;
}

/**
 * Applies the safe area, the keyboard inset and the ad slot once, for every
 * screen and dialog. It starts at the top of the window, so
 * KeyboardAvoidingView needs no offset.
 */
export function AppFrame({children, hasAdSlot}: AppFrameProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useKeyboardSubscription();
  const {AdBanner} = useServices();
  const isTrackingGranted = useAppState(state => state.isTrackingGranted);
  const [openDialogCount, setOpenDialogCount] = useState(0);

  const registerDialog = useCallback(() => {
    setOpenDialogCount(count => count + 1);
    return () => setOpenDialogCount(count => count - 1);
  }, []);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.root}>
      <DialogRegistrationContext value={registerDialog}>
        <View style={styles.root}>
          <Portal.Host>
            <View
              aria-hidden={openDialogCount > 0}
              // aria-hidden would otherwise unflatten this view, which detaches
              // the native screens whenever a dialog opens or closes.
              collapsable={false}
              style={[
                styles.root,
                {
                  paddingTop: insets.top,
                  paddingLeft: insets.left,
                  paddingRight: insets.right,
                },
              ]}>
              <StorageNotices />
              <SafeAreaInsetsContext value={NO_INSETS}>
                <KeyboardVisibilityContext value={isKeyboardVisible}>
                  {children}
                </KeyboardVisibilityContext>
              </SafeAreaInsetsContext>
              <View
                style={[
                  styles.bottomArea,
                  {paddingBottom: insets.bottom},
                  isKeyboardVisible && styles.hidden,
                ]}>
                {hasAdSlot && (
                  <ErrorBoundary fallback={null}>
                    <AdBanner isPersonalized={isTrackingGranted} />
                  </ErrorBoundary>
                )}
              </View>
            </View>
          </Portal.Host>
        </View>
      </DialogRegistrationContext>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(palette => ({
  root: {flex: 1, backgroundColor: palette.background},
  bottomArea: {backgroundColor: palette.surface},
  hidden: {display: 'none'},
}));
