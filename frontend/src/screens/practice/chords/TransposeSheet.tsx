import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import BottomSheet from '../../../components/BottomSheet';
import ListRow from '../../../components/ListRow';
import Stepper from '../../../components/Stepper';
import { DEFAULT_KEY } from '../../../practice/chords/chart';
import { MAX_CAPO_FRET, MAX_TRANSPOSE_SEMITONES } from '../../../practice/playback/playerSettings';
import { usePlayer, usePlayerSetting } from '../../../store/playerStore';
import { formatKey, formatSigned } from '../player/labels';

export default function TransposeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const key = usePlayer(({ chart }) => chart.key ?? DEFAULT_KEY);
  const [instrument] = usePlayerSetting('instrument');
  const [semitones, setSemitones] = usePlayerSetting('transposeSemitones');
  const [capoFret, setCapoFret] = usePlayerSetting('capoFret');

  return (
    <BottomSheet title={t('player.chords.transposeTitle')} onClose={onClose}>
      <ListRow
        title={t('player.chords.transpose')}
        trailing={
          <Stepper
            value={semitones}
            valueLabel={formatSigned(semitones)}
            min={-MAX_TRANSPOSE_SEMITONES}
            max={MAX_TRANSPOSE_SEMITONES}
            onChange={setSemitones}
          />
        }
      />
      {instrument === 'guitar' && (
        <ListRow
          title={t('player.chords.capo')}
          trailing={
            <Stepper
              value={capoFret}
              valueLabel={capoFret ? String(capoFret) : t('player.chords.noCapo')}
              min={0}
              max={MAX_CAPO_FRET}
              onChange={setCapoFret}
            />
          }
        />
      )}
      <AppText variant="caption" color="contentSecondary">
        {t('player.chords.transposeNote', { key: formatKey(t, key) })}
      </AppText>
    </BottomSheet>
  );
}
