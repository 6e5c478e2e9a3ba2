import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribeToKeyboard(listener: () => void) {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', listener),
    Keyboard.addListener('keyboardDidHide', listener),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

const getKeyboardHeight = () => (Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0);

/** Unlike `KeyboardAvoidingView`, this accounts for a keyboard that opened before the mount. */
export const useKeyboardHeight = () => useSyncExternalStore(subscribeToKeyboard, getKeyboardHeight);
