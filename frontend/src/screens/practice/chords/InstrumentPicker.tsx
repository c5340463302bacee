import { useTranslation } from 'react-i18next';

import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { INSTRUMENTS } from '../../../practice/chords/diagrams';
import { usePlayerSetting } from '../../../store/playerStore';
import ChipRow from '../player/ChipRow';

const INSTRUMENT_ICONS = {
  guitar: 'guitar-acoustic',
  piano: 'piano',
  bass: 'music-clef-bass',
} as const;

export default function InstrumentPicker() {
  const { t } = useTranslation();
  const hasIcons = !useIsLargeText();
  const [instrument, setInstrument] = usePlayerSetting('instrument');
  const options = INSTRUMENTS.map((value) => ({
    value,
    label: t(`player.instruments.${value}`),
    icon: hasIcons ? INSTRUMENT_ICONS[value] : undefined,
  }));

  return <ChipRow options={options} value={instrument} onChange={setInstrument} />;
}
