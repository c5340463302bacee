import type { ViewProps } from 'react-native';

/** Returns the props that let a screen reader operate a custom control as a slider. */
export function getAdjustableProps(
  label: string,
  valueText: string,
  onAdjust: (direction: 1 | -1) => void,
): ViewProps {
  return {
    accessible: true,
    role: 'slider',
    'aria-label': label,
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
