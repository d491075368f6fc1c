import {createContext, useContext} from 'react';

/**
 * AppFrame tracks the keyboard for all screens. A component that subscribed by
 * itself could mount while the iOS keyboard closes: keyboardWillHide has fired
 * by then, but Keyboard.isVisible() is still true.
 */
export const KeyboardVisibilityContext = createContext(false);

export function useIsKeyboardVisible(): boolean {
  return useContext(KeyboardVisibilityContext);
}
