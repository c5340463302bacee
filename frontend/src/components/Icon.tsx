import createIconSet from '@expo/vector-icons/createIconSet';
import Ionicons from '@expo/vector-icons/Ionicons';

import { type ColorName, colors } from '../constants/theme';

/** Symbols that Ionicons lacks. LOOK.md has the command that writes their font. */
const MATERIAL_CODE_POINTS = {
  'check-decagram': 0xf0791,
  'guitar-acoustic': 0xf0771,
  metronome: 0xf07da,
  'music-clef-bass': 0xf0f6f,
  piano: 0xf067d,
  violin: 0xf060f,
};

const MaterialIcons = createIconSet(
  MATERIAL_CODE_POINTS,
  'material-subset',
  require('../../assets/fonts/material-subset.ttf'),
);

type MaterialIconName = keyof typeof MATERIAL_CODE_POINTS;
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
    <MaterialIcons name={name} {...glyphProps} />
  ) : (
    <Ionicons name={name} {...glyphProps} />
  );
}

/** An Icon has no size until its font is loaded, so loading it later would shift the layout. */
export async function loadIconFonts(): Promise<void> {
  await Promise.all([Ionicons.loadFont(), MaterialIcons.loadFont()]);
}

function isMaterialIconName(name: IconName): name is MaterialIconName {
  return name in MATERIAL_CODE_POINTS;
}
