import { Fragment } from 'react';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors } from '../../../constants/theme';

// x = 0 is the centre of the neck.
const WIDTH = 180;
const HEIGHT = 272;
const NUT_Y = 226;
const STRING_SPREAD = 56;
const MIDDLE_PEG_Y = 110;
const PEG_SPACING = 58;

const WOOD = { edge: '#43200F', centre: '#7C3E1D', binding: '#E6C9A0', fingerboard: '#2A150B' };

const SHAPES = {
  flat: {
    outline:
      'M0 3C-14 3 -16 15 -61 19C-56 80 -55 140 -60 184C-42 196 -35 208 -34 226H34C35 208 42 196 60 184C55 140 56 80 61 19C16 15 14 3 0 3Z',
    ornament: 'M-10 28v3M-5 24v11M0 20v19M5 24v11M10 28v3',
    postX: 35,
  },
  scroll: {
    outline:
      'M0 3Q17 3 19 11Q32 8 33 21Q45 18 45 28T33 35Q33 49 24 47L36 190L34 226H-34L-36 190L-24 47Q-33 49 -33 35Q-45 38 -45 28T-33 21Q-32 8 -19 11Q-17 3 0 3Z',
    ornament: 'M-19 11Q-29 60 0 60T19 11M0 4v56M-33 21v14M33 21v14',
    postX: 14,
  },
};

/** Pegs run up the left side from the nut, and then down the right side. */
export function getPeg(stringIndex: number, stringCount: number): { side: number; y: number } {
  const offset = stringIndex - (stringCount - 1) / 2;
  const y = MIDDLE_PEG_Y + (Math.abs(offset) - stringCount / 4) * PEG_SPACING;
  return { side: Math.sign(offset), y };
}

interface HeadstockProps {
  shape: keyof typeof SHAPES;
  stringCount: number;
  /** -1 highlights no string. */
  activeIndex: number;
  activeColor: string;
}

export default function Headstock({
  shape,
  stringCount,
  activeIndex,
  activeColor,
}: HeadstockProps) {
  const { outline, ornament, postX } = SHAPES[shape];
  const strings = Array.from({ length: stringCount }, (_, index) => ({
    ...getPeg(index, stringCount),
    nutX: STRING_SPREAD * (index / (stringCount - 1) - 0.5),
    thickness: index === activeIndex ? 3 : 2 - index / stringCount,
    highlight: index === activeIndex ? activeColor : null,
  }));

  return (
    <Svg aria-hidden width={WIDTH} height={HEIGHT} viewBox={`${-WIDTH / 2} 0 ${WIDTH} ${HEIGHT}`}>
      <Defs>
        <LinearGradient id="wood" x1="0" y1="0" x2="1" y2="0">
          <Stop offset="0" stopColor={WOOD.edge} />
          <Stop offset="0.5" stopColor={WOOD.centre} />
          <Stop offset="1" stopColor={WOOD.edge} />
        </LinearGradient>
        <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.backgroundBase} stopOpacity={0} />
          <Stop offset="1" stopColor={colors.backgroundBase} />
        </LinearGradient>
      </Defs>
      {strings.map(({ side, y, highlight }, index) => (
        <Fragment key={index}>
          <Path d={`M0 ${y}H${side * 72}`} stroke={colors.outlineControl} strokeWidth={8} />
          <Rect
            x={side * 78 - 9}
            y={y - 14}
            width={18}
            height={28}
            rx={7}
            fill={highlight ?? colors.contentSecondary}
          />
        </Fragment>
      ))}
      <Rect x={-34} y={NUT_Y} width={68} height={HEIGHT - NUT_Y} fill={WOOD.fingerboard} />
      <Path
        d={outline}
        fill="url(#wood)"
        stroke={WOOD.binding}
        strokeWidth={1.5}
        strokeLinejoin="round"
      />
      <Path d={ornament} stroke={WOOD.binding} strokeWidth={2.5} strokeLinecap="round" />
      <Rect x={-36} y={NUT_Y - 3} width={72} height={7} rx={2} fill={colors.contentPrimary} />
      {strings.map(({ side, y, nutX, thickness, highlight }, index) => (
        <Fragment key={index}>
          <Circle cx={side * postX} cy={y} r={9} fill={colors.contentTertiary} />
          <Path
            d={`M${side * postX} ${y}L${nutX} ${NUT_Y}V${HEIGHT}`}
            fill="none"
            stroke={highlight ?? colors.contentSecondary}
            strokeWidth={thickness}
          />
          <Circle cx={side * postX} cy={y} r={4.5} fill={highlight ?? colors.contentPrimary} />
        </Fragment>
      ))}
      <Rect x={-36} y={NUT_Y + 6} width={72} height={HEIGHT - NUT_Y - 6} fill="url(#fade)" />
    </Svg>
  );
}
