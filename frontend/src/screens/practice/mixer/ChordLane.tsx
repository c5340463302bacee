import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { colors, LARGE_FONT_SCALE, radii, type TextVariant } from '../../../constants/theme';
import { useFontScale } from '../../../hooks/useFontScale';
import { findRange } from '../../../practice/chords/bars';
import { parseChord } from '../../../practice/chords/chordNames';
import { NO_CHORD } from '../../../practice/chords/corrections';
import { usePlayer } from '../../../store/playerStore';
import type { TimeScale } from './timeScale';

const HEIGHT = 32;
const EDGE_INSET = 6;
const HALF_GAP = 1.5;
const MIN_WIDTH = 4;
const MIN_LABELLED_WIDTH = 16;
// Estimates for the two fonts.
const LARGE_CHARACTER_WIDTH = 11;
const SMALL_CHARACTER_WIDTH = 6.5;

export default function ChordLane({ scale }: { scale: TimeScale }) {
  const chords = usePlayer(({ chart }) => chart.chords);
  const currentChord = usePlayer(({ chart, positionSec }) => findRange(chart.chords, positionSec));
  const seekTo = usePlayer((player) => player.seekTo);
  const fontScale = Math.min(useFontScale(), LARGE_FONT_SCALE);

  if (chords.length === 0) return null;
  return (
    <View style={{ height: HEIGHT * Math.max(1, fontScale) }}>
      {chords.filter(scale.isVisible).map((chord) => {
        const left = Math.max(EDGE_INSET, scale.getX(chord.startSec) + HALF_GAP);
        const width =
          Math.min(scale.width - EDGE_INSET, scale.getX(chord.endSec) - HALF_GAP) - left;
        if (chord.name === NO_CHORD || width < MIN_WIDTH) return null;

        const isCurrent = chord === currentChord;
        const { variant, lines } = fitChordName(chord.name, width / fontScale);
        return (
          <Touchable
            key={chord.startSec}
            aria-label={chord.name}
            hitSlop={{ top: 6, bottom: 6 }}
            onPress={() => seekTo(chord.startSec)}
            style={[styles.chord, { left, width }, isCurrent && styles.currentChord]}
          >
            {lines.map((line) => (
              <AppText
                key={line}
                variant={variant}
                color={isCurrent ? 'onAccent' : 'contentPrimary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={LARGE_FONT_SCALE}
                style={lines.length > 1 && styles.stackedLine}
              >
                {line}
              </AppText>
            ))}
          </Touchable>
        );
      })}
    </View>
  );
}

/** A name that is too wide breaks after its root, because a truncated Cmaj7 would read as Cm. */
function fitChordName(name: string, width: number): { variant: TextVariant; lines: string[] } {
  if (width > LARGE_CHARACTER_WIDTH * name.length) return { variant: 'bodyStrong', lines: [name] };
  if (width < MIN_LABELLED_WIDTH && name.length > 1) return { variant: 'micro', lines: [] };
  const { root } = parseChord(name)!;
  const isOneLine = name === root || width > SMALL_CHARACTER_WIDTH * (name.length + 1);
  return { variant: 'micro', lines: isOneLine ? [name] : [root, name.slice(root.length)] };
}

const styles = StyleSheet.create({
  chord: {
    position: 'absolute',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tag,
    backgroundColor: colors.backgroundRaised,
  },
  currentChord: { backgroundColor: colors.accent },
  stackedLine: { fontSize: 10, lineHeight: 13 },
});
