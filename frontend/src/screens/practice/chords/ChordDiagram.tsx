import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { colors } from '../../../constants/theme';
import { formatChord, parseChord } from '../../../practice/chords/chordNames';
import { drawDiagram, type Instrument } from '../../../practice/chords/diagrams';
import {
  DIAGRAM_HEIGHT,
  DIAGRAM_WIDTH,
  type DiagramStyle,
} from '../../../practice/chords/diagramStyle';

const CURRENT_STYLE: DiagramStyle = {
  lineColor: colors.outlineControl,
  nutColor: colors.contentPrimary,
  textColor: colors.contentSecondary,
  noteColor: colors.accent,
  secondaryNoteColor: colors.contentSecondary,
  noteLabelColor: colors.onAccent,
  whiteKeyColor: colors.contentPrimary,
  blackKeyColor: colors.backgroundBase,
  hasLabels: true,
};

const VARIANT_STYLES: Record<'current' | 'next', DiagramStyle> = {
  current: CURRENT_STYLE,
  next: {
    ...CURRENT_STYLE,
    noteColor: colors.contentPrimary,
    secondaryNoteColor: colors.outlineControl,
    whiteKeyColor: colors.outlineControl,
    hasLabels: false,
  },
};

interface ChordDiagramProps {
  name: string;
  instrument: Instrument;
  variant: keyof typeof VARIANT_STYLES;
}

/** Keeps its size while there is no chord, so that the layout does not jump. */
export default function ChordDiagram({ name, instrument, variant }: ChordDiagramProps) {
  const { t } = useTranslation();
  const xml = useMemo(() => {
    const chord = parseChord(name);
    return chord && drawDiagram(chord, instrument, VARIANT_STYLES[variant]);
  }, [name, instrument, variant]);
  const label = t('player.chords.diagram', {
    instrument: t(`player.instruments.${instrument}`),
    chord: formatChord(name),
  });

  return (
    <View accessible role="img" aria-label={label} style={styles.diagram}>
      {xml && <SvgXml xml={xml} width="100%" height="100%" />}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: {
    width: '100%',
    maxWidth: DIAGRAM_WIDTH,
    aspectRatio: DIAGRAM_WIDTH / DIAGRAM_HEIGHT,
    alignSelf: 'center',
  },
});
