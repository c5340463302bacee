import { useWindowDimensions } from 'react-native';

/** The least height at which the vertical faders, or the diagrams and a chart, fit unscrolled. */
const MIN_FULL_LAYOUT_HEIGHT = 740;

export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
}
