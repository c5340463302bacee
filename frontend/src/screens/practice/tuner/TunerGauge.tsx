import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Path, Text } from 'react-native-svg';
import { Note } from 'tonal';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import { type ColorName, colors, radii, spacing } from '../../../constants/theme';
import { SVG_FONT_FAMILY } from '../../../practice/chords/diagramStyle';
import { IN_TUNE_CENTS } from '../../../practice/tuner/tunerState';
import { formatSigned } from '../player/labels';

// The needle's pivot is the bottom centre of the view box.
const WIDTH = 358;
const HEIGHT = 194;
const RADIUS = 152;
const NOTE_FONT_SIZE = 88;
const MAX_CENTS = 50;
const DEGREES_PER_CENT = 1.36;
const LABELLED_CENTS = [-50, -25, 0, 25, 50];
const TICK_CENTS = Array.from({ length: 41 }, (_, index) => 2.5 * index - MAX_CENTS);

interface TunerGaugeProps {
  note: string | null;
  cents: number;
  color: ColorName;
}

export default function TunerGauge({ note, cents, color }: TunerGaugeProps) {
  const scale = (useWindowDimensions().width - 2 * spacing.medium) / WIDTH;
  const fontSize = Math.min(1, scale) * NOTE_FONT_SIZE;
  const degrees = clamp(cents, -MAX_CENTS, MAX_CENTS) * DEGREES_PER_CENT;
  const needleStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: withTiming(`${degrees}deg`, { duration: 140 }) }],
  }));

  function getTickColor(tickCents: number) {
    if (Math.abs(tickCents) <= IN_TUNE_CENTS) return colors.statusSuccess;
    if (tickCents * cents > 0 && Math.abs(tickCents) <= Math.abs(cents)) return colors[color];
    return LABELLED_CENTS.includes(tickCents) ? colors.contentSecondary : colors.outlineControl;
  }

  return (
    <View style={styles.gauge}>
      <Svg aria-hidden width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path
          d={drawArc(IN_TUNE_CENTS + 1.2, RADIUS - 11)}
          fill="none"
          stroke={colors.successContainer}
          strokeWidth={32}
        />
        {TICK_CENTS.map((tickCents) => {
          const isLabelled = LABELLED_CENTS.includes(tickCents);
          return (
            <Path
              key={tickCents}
              d={`M${getPoint(tickCents, RADIUS)}L${getPoint(tickCents, RADIUS - (isLabelled ? 23 : 12))}`}
              stroke={getTickColor(tickCents)}
              strokeWidth={isLabelled ? 3 : 2}
              strokeLinecap="round"
            />
          );
        })}
        {LABELLED_CENTS.map((labelCents) => {
          const [x, y] = getPoint(labelCents, RADIUS + 17);
          return (
            <Text
              key={labelCents}
              x={x}
              y={y + 4}
              fill={colors.contentSecondary}
              fontFamily={SVG_FONT_FAMILY}
              fontSize={11.5}
              fontWeight="600"
              textAnchor="middle"
            >
              {formatSigned(labelCents)}
            </Text>
          );
        })}
      </Svg>
      <Animated.View style={[styles.needleArm, needleStyle]}>
        <View style={[styles.needle, { backgroundColor: colors[color] }]} />
      </Animated.View>
      <View style={styles.note}>
        {note ? (
          <Row gap={2} align="baseline">
            <AppText
              allowFontScaling={false}
              style={[styles.letter, { fontSize, lineHeight: fontSize + 4 }]}
            >
              {Note.pitchClass(note)}
            </AppText>
            <AppText variant="headline" color="contentSecondary" allowFontScaling={false}>
              {Note.octave(note)}
            </AppText>
          </Row>
        ) : (
          <Icon name="pulse" size={72} color="outlineControl" />
        )}
      </View>
    </View>
  );
}

function getPoint(cents: number, radius: number): [x: number, y: number] {
  const radians = (cents * DEGREES_PER_CENT * Math.PI) / 180;
  return [WIDTH / 2 + radius * Math.sin(radians), HEIGHT - radius * Math.cos(radians)];
}

function drawArc(cents: number, radius: number): string {
  return `M${getPoint(-cents, radius)}A${radius} ${radius} 0 0 1 ${getPoint(cents, radius)}`;
}

const styles = StyleSheet.create({
  gauge: { width: '100%', aspectRatio: WIDTH / HEIGHT, alignItems: 'center' },
  needleArm: { position: 'absolute', bottom: 0, height: '83%', transformOrigin: 'bottom' },
  needle: { width: 5, height: '36%', borderRadius: radii.full },
  note: { position: 'absolute', bottom: -6 },
  letter: { fontWeight: '800', paddingLeft: 16 },
});
