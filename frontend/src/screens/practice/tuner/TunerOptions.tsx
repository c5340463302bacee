import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../components/ActionButton';
import BottomSheet from '../../../components/BottomSheet';
import type { IconName } from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import MenuButton from '../../../components/MenuButton';
import OptionSheet from '../../../components/OptionSheet';
import Row from '../../../components/Row';
import Stepper from '../../../components/Stepper';
import {
  MAX_A4_HZ,
  MIN_A4_HZ,
  STANDARD_A4_HZ,
  type TuningName,
  TUNINGS,
} from '../../../practice/tuner/tunerState';
import { updateTunerSettings, useTunerSettings } from '../../../store/tunerStore';

const TUNING_NAMES = Object.keys(TUNINGS) as TuningName[];
const TUNING_ICONS: Record<TuningName, IconName> = {
  chromatic: 'musical-notes',
  guitar: 'guitar-acoustic',
  guitarDropD: 'guitar-acoustic',
  bass: 'music-clef-bass',
  ukulele: 'guitar-acoustic',
  violin: 'violin',
};

export default function TunerOptions() {
  const { t } = useTranslation();
  const { tuning, a4Hz } = useTunerSettings();
  const [sheetName, setSheetName] = useState<'tuning' | 'reference' | null>(null);
  const closeSheet = () => setSheetName(null);

  return (
    <Row justify="space-between" wraps>
      <MenuButton
        icon={TUNING_ICONS[tuning]}
        label={t(`tuner.tunings.${tuning}`)}
        onPress={() => setSheetName('tuning')}
      />
      <MenuButton
        label={t('tuner.referenceValue', { frequency: a4Hz })}
        onPress={() => setSheetName('reference')}
      />
      {sheetName === 'tuning' && (
        <OptionSheet
          title={t('tuner.instrument')}
          options={TUNING_NAMES.map((value) => ({ value, label: t(`tuner.tunings.${value}`) }))}
          value={tuning}
          onChange={(value) => updateTunerSettings({ tuning: value })}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'reference' && (
        <BottomSheet title={t('tuner.reference')} onClose={closeSheet}>
          <ListRow
            title="A4"
            trailing={
              <Stepper
                value={a4Hz}
                valueLabel={`${a4Hz} Hz`}
                min={MIN_A4_HZ}
                max={MAX_A4_HZ}
                onChange={(value) => updateTunerSettings({ a4Hz: value })}
              />
            }
          />
          <ActionButton
            variant="tonal"
            label={t('tuner.resetReference')}
            disabled={a4Hz === STANDARD_A4_HZ}
            onPress={() => updateTunerSettings({ a4Hz: STANDARD_A4_HZ })}
          />
        </BottomSheet>
      )}
    </Row>
  );
}
