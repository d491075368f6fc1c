import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';

/** Returns true while the keyboard is open. */
export function useKeyboardSubscription(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    // The same events as KeyboardAvoidingView, so both change in one layout.
    const phase = Platform.OS === 'ios' ? 'Will' : 'Did';
    const subscriptions = [
      Keyboard.addListener(`keyboard${phase}Show`, () => setIsVisible(true)),
      Keyboard.addListener(`keyboard${phase}Hide`, () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);
  return isVisible;
}
