import { useTranslation } from 'react-i18next';

import BottomSheet from '../../../components/BottomSheet';
import Column from '../../../components/Column';
import SwitchRow from '../../../components/form/SwitchRow';
import ListRow from '../../../components/ListRow';
import { usePlayerSetting } from '../../../store/playerStore';
import { formatVolume } from '../player/labels';
import ValueSlider from '../player/ValueSlider';

export default function MetronomeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [isOn, setIsOn] = usePlayerSetting('isMetronomeOn');
  const [hasCountIn, setHasCountIn] = usePlayerSetting('hasCountIn');
  const [volume, setVolume] = usePlayerSetting('metronomeVolume');

  return (
    <BottomSheet title={t('player.metronome.options')} onClose={onClose}>
      <Column>
        <SwitchRow title={t('player.metronome.title')} value={isOn} onChange={setIsOn} />
        <SwitchRow
          title={t('player.metronome.countIn')}
          value={hasCountIn}
          onChange={setHasCountIn}
        />
        <ListRow title={t('player.metronome.volume')} value={formatVolume(volume)} />
        <ValueSlider
          label={t('player.metronome.volume')}
          value={volume}
          onValueChange={setVolume}
        />
      </Column>
    </BottomSheet>
  );
}
