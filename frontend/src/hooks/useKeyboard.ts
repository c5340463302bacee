import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible());

  useEffect(() => {
    // Only iOS emits the "will" events, which keep a layout in step with the keyboard's animation.
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardWillHide', () => setIsVisible(false)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return isVisible;
}

/** Returns the height of the home indicator, or 0 while the keyboard covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();

  return useIsKeyboardVisible() ? 0 : bottom;
}
