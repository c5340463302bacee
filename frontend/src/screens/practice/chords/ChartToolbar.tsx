import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import Chip from '../../../components/Chip';
import HorizontalList from '../../../components/HorizontalList';
import Row from '../../../components/Row';
import { usePlayer, usePlayerSetting } from '../../../store/playerStore';
import { formatSigned } from '../player/labels';
import TransposeSheet from './TransposeSheet';

interface ChartToolbarProps {
  isEditing: boolean;
  onEditingChange: (isEditing: boolean) => void;
}

export default function ChartToolbar({ isEditing, onEditingChange }: ChartToolbarProps) {
  const { t } = useTranslation();
  const [instrument] = usePlayerSetting('instrument');
  const [semitones] = usePlayerSetting('transposeSemitones');
  const [corrections, setCorrections] = usePlayerSetting('corrections');
  const capoFret = usePlayer(({ chart }) => chart.capoFret);
  const [isTransposing, setIsTransposing] = useState(false);
  const transposeLabel = t('player.chords.transpose');

  if (isEditing) {
    const { chordEdits } = corrections;
    return (
      <Row stacksOnLargeText>
        <AppText variant="caption" color="contentSecondary" grows>
          {t('player.edit.hint')}
        </AppText>
        {chordEdits.length > 0 && (
          <Chip
            icon="arrow-undo-outline"
            label={t('player.edit.undo')}
            onPress={() => setCorrections({ ...corrections, chordEdits: chordEdits.slice(0, -1) })}
          />
        )}
        <Chip
          variant="filled"
          isSelected
          label={t('common.done')}
          onPress={() => onEditingChange(false)}
        />
      </Row>
    );
  }
  return (
    <>
      <HorizontalList>
        <Chip
          icon="swap-vertical"
          label={semitones ? `${transposeLabel} ${formatSigned(semitones)}` : transposeLabel}
          isSelected={semitones !== 0}
          onPress={() => setIsTransposing(true)}
        />
        {instrument === 'guitar' && (
          <Chip
            label={
              capoFret ? t('player.chords.capoFret', { fret: capoFret }) : t('player.chords.capo')
            }
            isSelected={capoFret > 0}
            onPress={() => setIsTransposing(true)}
          />
        )}
        <Chip
          icon="create-outline"
          label={t('player.edit.start')}
          onPress={() => onEditingChange(true)}
        />
      </HorizontalList>
      {isTransposing && <TransposeSheet onClose={() => setIsTransposing(false)} />}
    </>
  );
}
