import { LARGE_FONT_SCALE } from '../constants/theme';
import { useFontScale } from './useFontScale';

export function useIsLargeText(): boolean {
  return useFontScale() > LARGE_FONT_SCALE;
}
