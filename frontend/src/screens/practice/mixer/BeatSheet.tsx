import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/vanilla/shallow';

import ActionButton from '../../../components/ActionButton';
import BottomSheet from '../../../components/BottomSheet';
import ChipField from '../../../components/form/ChipField';
import FieldGroup from '../../../components/form/FieldGroup';
import {
  BEATS_PER_BAR_OPTIONS,
  NO_CORRECTIONS,
  TEMPO_FACTORS,
} from '../../../practice/chords/corrections';
import { useServices } from '../../../services/context';
import { usePlayer, usePlayerSetting, usePlayerStore } from '../../../store/playerStore';
import { joinDetails } from '../../../utils/text';

const TEMPO_NAMES = { 0.5: 'half', 1: 'detected', 2: 'double' } as const;

export default function BeatSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const store = usePlayerStore();
  const detectedBpm = usePlayer(({ track }) => track.bpm!);
  const beatsPerBar = usePlayer(({ chart }) => chart.beatsPerBar);
  const [corrections, setCorrections] = usePlayerSetting('corrections');
  const withDetectedBeat = { ...NO_CORRECTIONS, chordEdits: corrections.chordEdits };

  function setDownbeat() {
    haptics.playSelection();
    setCorrections({ ...corrections, downbeatSec: store.getState().positionSec });
    onClose();
  }

  return (
    <BottomSheet title={t('player.grid.title')} onClose={onClose}>
      <ChipField
        label={t('player.grid.tempo')}
        options={TEMPO_FACTORS}
        formatOption={(factor) =>
          joinDetails(t(`player.grid.${TEMPO_NAMES[factor]}`), (detectedBpm * factor).toFixed())
        }
        value={corrections.tempoFactor}
        onChange={(tempoFactor) => setCorrections({ ...corrections, tempoFactor })}
      />
      <ChipField<number>
        label={t('player.grid.metre')}
        options={BEATS_PER_BAR_OPTIONS}
        formatOption={(count) => `${count}/4`}
        value={beatsPerBar}
        onChange={(count) => setCorrections({ ...corrections, beatsPerBar: count })}
      />
      <FieldGroup label={t('player.grid.downbeat')} hint={t('player.grid.downbeatHint')}>
        <ActionButton
          variant="tonal"
          icon="flag-outline"
          label={t('player.grid.setDownbeat')}
          onPress={setDownbeat}
        />
      </FieldGroup>
      <ActionButton
        variant="text"
        isCompact
        label={t('player.grid.reset')}
        disabled={shallow(corrections, withDetectedBeat)}
        onPress={() => setCorrections(withDetectedBeat)}
      />
    </BottomSheet>
  );
}
