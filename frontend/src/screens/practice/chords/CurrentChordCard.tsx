import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import { colors, LARGE_FONT_SCALE, spacing } from '../../../constants/theme';
import { useFontScale } from '../../../hooks/useFontScale';
import { findUpcomingChords } from '../../../practice/chords/chart';
import { formatChord, listChordNotes, parseChord } from '../../../practice/chords/chordNames';
import { usePlayer, usePlayerSetting } from '../../../store/playerStore';
import { joinDetails } from '../../../utils/text';
import ChordDiagram from './ChordDiagram';
import InstrumentPicker from './InstrumentPicker';

/** Fixed, so that the diagram does not move when the chord changes. */
const HEADING_HEIGHT = 48;
const ONE_LINE = {
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: LARGE_FONT_SCALE,
};
/** A longer name has a smaller font, with its notes below it. */
const MAX_DISPLAY_NAME_LENGTH = 4;

export default function CurrentChordCard() {
  const { t } = useTranslation();
  const [instrument] = usePlayerSetting('instrument');
  const { currentName, nextName, beatCount } = usePlayer(({ chart, loop, positionSec }) =>
    findUpcomingChords(chart, loop, positionSec),
  );
  const chord = parseChord(currentName);
  const isLongName = currentName.length > MAX_DISPLAY_NAME_LENGTH;
  const headingHeight = HEADING_HEIGHT * Math.min(useFontScale(), LARGE_FONT_SCALE);
  const nextCaption = beatCount
    ? t('player.chords.nextInBeats', { count: beatCount })
    : t('player.chords.next');

  return (
    <Card padding={spacing.compact} gap={spacing.small}>
      <InstrumentPicker />
      <Row align="stretch" gap={spacing.tiny}>
        <Column style={styles.current}>
          <View
            style={[styles.heading, !isLongName && styles.inlineHeading, { height: headingHeight }]}
          >
            <AppText variant={isLongName ? 'title' : 'display'} color="accent" {...ONE_LINE}>
              {formatChord(currentName)}
            </AppText>
            <AppText
              variant="label"
              color="contentSecondary"
              {...ONE_LINE}
              numberOfLines={2}
              style={styles.notes}
            >
              {chord ? joinDetails(...listChordNotes(chord)) : t('player.chords.none')}
            </AppText>
          </View>
          <ChordDiagram name={currentName} instrument={instrument} variant="current" />
        </Column>
        <Column align="center" style={styles.next}>
          <AppText variant="label" color="contentSecondary" isTabular {...ONE_LINE}>
            {nextName ? nextCaption : chord && t('player.chords.last')}
          </AppText>
          {nextName && (
            <>
              <AppText variant="title" {...ONE_LINE}>
                {formatChord(nextName)}
              </AppText>
              <ChordDiagram name={nextName} instrument={instrument} variant="next" />
            </>
          )}
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  current: { width: '59%' },
  heading: { alignItems: 'center', justifyContent: 'center' },
  inlineHeading: { flexDirection: 'row', gap: spacing.small },
  notes: { flexShrink: 100 },
  next: {
    flex: 1,
    justifyContent: 'center',
    gap: 2,
    paddingLeft: spacing.small,
    borderLeftWidth: 1,
    borderLeftColor: colors.outlineSubtle,
  },
});
