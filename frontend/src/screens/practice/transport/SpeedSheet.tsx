import { useTranslation } from 'react-i18next';

import AppText from '../../../components/AppText';
import BottomSheet from '../../../components/BottomSheet';
import ListRow from '../../../components/ListRow';
import Stepper from '../../../components/Stepper';
import { MAX_SPEED_PERCENT, MIN_SPEED_PERCENT } from '../../../practice/playback/playerSettings';
import { usePlayer, usePlayerSetting } from '../../../store/playerStore';
import { formatBpm } from '../library/labels';
import ChipRow from '../player/ChipRow';
import { formatSpeed } from '../player/labels';
import ValueSlider from '../player/ValueSlider';

const PRESETS = [50, 75, 100, 125].map((value) => ({ value, label: formatSpeed(value) }));

export default function SpeedSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const bpm = usePlayer(({ chart }) => chart.bpm);
  const [speedPercent, setSpeedPercent] = usePlayerSetting('speedPercent');
  const title = t('player.speed.title');

  return (
    <BottomSheet title={title} onClose={onClose}>
      <ListRow
        icon="speedometer-outline"
        title={bpm ? formatBpm(t, (bpm * speedPercent) / 100) : title}
        trailing={
          <Stepper
            value={speedPercent}
            valueLabel={formatSpeed(speedPercent)}
            min={MIN_SPEED_PERCENT}
            max={MAX_SPEED_PERCENT}
            onChange={setSpeedPercent}
          />
        }
      />
      <ValueSlider
        label={title}
        value={speedPercent}
        minimumValue={MIN_SPEED_PERCENT}
        maximumValue={MAX_SPEED_PERCENT}
        step={5}
        onValueChange={setSpeedPercent}
      />
      <ChipRow options={PRESETS} value={speedPercent} onChange={setSpeedPercent} />
      <AppText variant="caption" color="contentSecondary">
        {t('player.speed.note')}
      </AppText>
    </BottomSheet>
  );
}
