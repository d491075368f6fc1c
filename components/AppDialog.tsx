import noop from 'lodash/noop';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {createStylesHook} from '../styles/theme';
import {SPACING} from '../styles/tokens';
import {AppText} from './AppText';
import {ButtonRow, type ButtonList} from './ButtonRow';

const MAX_HEIGHT_RATIO = 0.82;

/** Registers an open dialog and returns the function that unregisters it. */
export const DialogRegistrationContext = createContext<() => () => void>(
  () => noop,
);

interface AppDialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  /** A virtualized list, shown in place of children. It scrolls by itself. */
  renderList?: (header: ReactElement) => ReactElement;
  buttons?: ButtonList;
  /** Omit it for a dialog that the user cannot close. */
  onDismiss?: () => void;
}

/** A dialog that is open while it is mounted. */
export function AppDialog(props: AppDialogProps): ReactElement {
  // The input behind the dialog would otherwise keep receiving keystrokes.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <DialogModal {...props} />
    </Portal>
  );
}

/**
 * The dialog without its portal. A portal passes new props a render late, which
 * breaks Hangul composition, so a dialog with an input holds its state in a
 * component between Portal and DialogModal.
 */
export function DialogModal({
  title,
  message,
  children,
  renderList,
  buttons = [],
  onDismiss,
}: AppDialogProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const registerDialog = useContext(DialogRegistrationContext);
  useEffect(registerDialog, [registerDialog]);
  // The portal host shrinks with the keyboard, unlike the window.
  const [hostHeight, setHostHeight] = useState(useSafeAreaFrame().height);

  const header = (
    <View style={styles.header}>
      <AppText role="heading" variant="barTitle">
        {title}
      </AppText>
      {message !== undefined && <AppText isMuted>{message}</AppText>}
    </View>
  );

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={event => setHostHeight(event.nativeEvent.layout.height)}>
      <Modal
        visible
        dismissable={onDismiss !== undefined}
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.closeDialog')}
        contentContainerStyle={styles.surface}>
        <View
          role="dialog"
          aria-label={title}
          style={[styles.dialog, {maxHeight: hostHeight * MAX_HEIGHT_RATIO}]}>
          {renderList ? (
            renderList(header)
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled">
              {header}
              {children}
            </ScrollView>
          )}
          {buttons.length > 0 && (
            <View style={styles.buttons}>
              <ButtonRow buttons={buttons} />
            </View>
          )}
        </View>
      </Modal>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  surface: {
    marginHorizontal: SPACING.screen,
    borderRadius: 20,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  dialog: {paddingVertical: SPACING.screen, paddingHorizontal: SPACING.xs},
  header: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  buttons: {paddingHorizontal: SPACING.lg, paddingTop: SPACING.md},
}));
