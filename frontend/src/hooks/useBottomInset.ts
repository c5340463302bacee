import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// The events that KeyboardAvoidingView follows, so that both change in one layout.
const EVENT_PREFIX = Platform.OS === 'ios' ? 'keyboardWill' : 'keyboardDid';

/** Returns the height of the home indicator, or 0 while the keyboard covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  const [isKeyboardVisible, setIsKeyboardVisible] = useState(false);

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`${EVENT_PREFIX}Show`, () => setIsKeyboardVisible(true)),
      Keyboard.addListener(`${EVENT_PREFIX}Hide`, () => setIsKeyboardVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isKeyboardVisible ? 0 : bottom;
}
