import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { type ColorName, colors } from '../constants/theme';

/** Symbols that Ionicons lacks. */
const MATERIAL_ICON_NAMES = [
  'check-decagram',
  'guitar-acoustic',
  'metronome',
  'music-clef-bass',
  'piano',
  'violin',
] as const;

type MaterialIconName = (typeof MATERIAL_ICON_NAMES)[number];
export type IconName = keyof typeof Ionicons.glyphMap | MaterialIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export default function Icon({ name, size = 15, color = 'contentPrimary' }: IconProps) {
  const glyphProps = { size, color: colors[color], 'aria-hidden': true };

  return isMaterialIconName(name) ? (
    <MaterialCommunityIcons name={name} {...glyphProps} />
  ) : (
    <Ionicons name={name} {...glyphProps} />
  );
}

function isMaterialIconName(name: IconName): name is MaterialIconName {
  return MATERIAL_ICON_NAMES.some((materialName) => materialName === name);
}
