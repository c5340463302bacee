import { StyleSheet, View } from 'react-native';
import { Note, Range } from 'tonal';

import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import { colors, radii, tones } from '../../../constants/theme';
import type { TunerReading } from '../../../practice/tuner/tunerState';
import { getReadingTone } from './readingTone';

const NOTE_NAMES = Range.chromatic(['C4', 'B4'], { sharps: true, pitchClass: true });

/** Repeats the gauge's note, so it is hidden from screen readers. */
export default function NoteGrid({ reading }: { reading: TunerReading | null }) {
  const backgroundColor = colors[tones[getReadingTone(reading)].foreground];

  return (
    <Row aria-hidden wraps style={styles.grid}>
      {NOTE_NAMES.map((name) => {
        const isCurrent = reading !== null && Note.pitchClass(reading.note) === name;
        return (
          <View key={name} style={[styles.note, isCurrent && { backgroundColor }]}>
            <AppText variant="title" color={isCurrent ? 'onAccent' : 'contentSecondary'}>
              {name}
            </AppText>
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 1, alignContent: 'flex-start' },
  note: {
    flexBasis: '22%',
    flexGrow: 1,
    minHeight: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.backgroundCard,
  },
});
