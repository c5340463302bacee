import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Note } from 'tonal';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { colors, LARGE_FONT_SCALE, radii, tones } from '../../../constants/theme';
import { type TunerState, type TuningName, TUNINGS } from '../../../practice/tuner/tunerState';
import { joinDetails } from '../../../utils/text';
import Headstock, { getPeg } from './Headstock';
import { getReadingTone } from './readingTone';

const BUTTON_SIZE = 48;

interface StringPickerProps {
  tuning: TuningName;
  state: TunerState;
  selectedString: string | null;
  onSelect: (note: string | null) => void;
}

export default function StringPicker({
  tuning,
  state,
  selectedString,
  onSelect,
}: StringPickerProps) {
  const { t } = useTranslation();
  const strings: string[] = TUNINGS[tuning];
  const activeIndex = strings.indexOf(state.reading?.note ?? selectedString ?? '');
  const activeColor = colors[tones[getReadingTone(state.reading)].foreground];

  return (
    <View style={styles.picker}>
      <Headstock
        shape={tuning === 'violin' ? 'scroll' : 'flat'}
        stringCount={strings.length}
        activeIndex={activeIndex}
        activeColor={activeColor}
      />
      {strings.map((note, index) => {
        const { side, y } = getPeg(index, strings.length);
        const isSelected = note === selectedString;
        const isTuned = state.tunedNotes.includes(note);
        const restingColor = isTuned ? 'statusSuccess' : 'contentPrimary';
        const color = index === activeIndex ? 'onAccent' : restingColor;
        return (
          <Touchable
            key={note}
            role="checkbox"
            aria-label={joinDetails(t('tuner.string', { note }), isTuned && t('tuner.inTune'))}
            aria-checked={isSelected}
            onPress={() => onSelect(isSelected ? null : note)}
            style={[
              styles.button,
              side < 0 ? styles.left : styles.right,
              { top: y - BUTTON_SIZE / 2 },
              isTuned && styles.tuned,
              index === activeIndex && { backgroundColor: activeColor },
              isSelected && styles.selected,
            ]}
          >
            <AppText variant="heading" color={color} maxFontSizeMultiplier={LARGE_FONT_SCALE}>
              {Note.pitchClass(note)}
              <AppText variant="heading" color={color} style={styles.octave}>
                {Note.octave(note)}
              </AppText>
            </AppText>
            {isTuned && (
              <View style={styles.badge}>
                <Icon name="checkmark-circle" size={20} color="statusSuccess" />
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    marginVertical: 'auto',
    width: '100%',
    maxWidth: 314,
    alignSelf: 'center',
    alignItems: 'center',
  },
  button: {
    position: 'absolute',
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.backgroundCard,
  },
  left: { left: 0 },
  right: { right: 0 },
  tuned: { backgroundColor: colors.successContainer },
  selected: { borderWidth: 2, borderColor: colors.contentPrimary },
  octave: { fontSize: 11 },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    borderRadius: radii.full,
    backgroundColor: colors.backgroundBase,
  },
});
