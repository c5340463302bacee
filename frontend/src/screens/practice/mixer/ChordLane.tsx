import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { colors, LARGE_FONT_SCALE, radii } from '../../../constants/theme';
import { findRange } from '../../../practice/chords/bars';
import { formatChord } from '../../../practice/chords/chordNames';
import { NO_CHORD } from '../../../practice/chords/corrections';
import { usePlayer } from '../../../store/playerStore';
import type { TimeScale } from './timeScale';

const EDGE_INSET = 6;
const HALF_GAP = 1.5;
const MIN_WIDTH = 12;
/** A chord with less than this per character uses the small font. */
const CHARACTER_WIDTH = 11;

export default function ChordLane({ scale }: { scale: TimeScale }) {
  const chords = usePlayer(({ chart }) => chart.chords);
  const currentChord = usePlayer(({ chart, positionSec }) => findRange(chart.chords, positionSec));
  const seekTo = usePlayer((player) => player.seekTo);

  if (chords.length === 0) return null;
  return (
    <View style={styles.lane}>
      {chords.filter(scale.isVisible).map((chord) => {
        const left = Math.max(EDGE_INSET, scale.getX(chord.startSec) + HALF_GAP);
        const width =
          Math.min(scale.width - EDGE_INSET, scale.getX(chord.endSec) - HALF_GAP) - left;
        if (chord.name === NO_CHORD || width < MIN_WIDTH) return null;

        const isCurrent = chord === currentChord;
        return (
          <Touchable
            key={chord.startSec}
            hitSlop={{ top: 6, bottom: 6 }}
            onPress={() => seekTo(chord.startSec)}
            style={[styles.chord, { left, width }, isCurrent && styles.currentChord]}
          >
            <AppText
              variant={width > CHARACTER_WIDTH * chord.name.length ? 'bodyStrong' : 'micro'}
              color={isCurrent ? 'onAccent' : 'contentPrimary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={LARGE_FONT_SCALE}
            >
              {formatChord(chord.name)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  lane: { height: 32 },
  chord: {
    position: 'absolute',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tag,
    backgroundColor: colors.backgroundRaised,
  },
  currentChord: { backgroundColor: colors.accent },
});
