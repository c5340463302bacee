import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import IconText from '../../../components/IconText';
import Row from '../../../components/Row';
import ScrollContent from '../../../components/ScrollContent';
import StateView from '../../../components/StateView';
import { createPitchTracker } from '../../../practice/tuner/pitchTracker';
import { INITIAL_TUNER_STATE, TUNINGS, updateTunerState } from '../../../practice/tuner/tunerState';
import { restoreTunerSettings, useTunerSettings } from '../../../store/tunerStore';
import { useIsScreenVisible } from '../useIsScreenVisible';
import NoteGrid from './NoteGrid';
import ReadingCard from './ReadingCard';
import StringPicker from './StringPicker';
import TunerOptions from './TunerOptions';
import { useMicrophone } from './useMicrophone';

interface TunerProps {
  /** Shown below the explanation when the microphone is unavailable. */
  unavailableFooter?: ReactNode;
}

export default function Tuner({ unavailableFooter }: TunerProps) {
  const { t } = useTranslation();
  const { tuning, a4Hz } = useTunerSettings();
  const [trackPitch] = useState(createPitchTracker);
  const [state, setState] = useState(INITIAL_TUNER_STATE);
  const [selectedString, setSelectedString] = useState<string | null>(null);
  const { status, retryCapture } = useMicrophone(useIsScreenVisible(), (samples, sampleRate) => {
    const frequencyHz = trackPitch(samples, sampleRate);
    const options = { strings: TUNINGS[tuning], selectedString, a4Hz };
    setState((previous) => updateTunerState(previous, frequencyHz, options));
  });

  useEffect(() => {
    void restoreTunerSettings();
    return useTunerSettings.subscribe(() => {
      setState(INITIAL_TUNER_STATE);
      setSelectedString(null);
    });
  }, []);

  if (status === 'denied' || status === 'failed') {
    const action =
      status === 'denied'
        ? { label: t('common.openSettings'), onPress: () => Linking.openSettings() }
        : { label: t('common.retry'), onPress: retryCapture };
    return (
      <ScrollContent>
        <StateView
          icon="mic-off-outline"
          title={t(`tuner.${status}Title`)}
          message={t(`tuner.${status}Message`)}
          action={action}
        >
          {unavailableFooter}
        </StateView>
      </ScrollContent>
    );
  }
  return (
    <ScrollContent>
      <ReadingCard reading={state.reading} selectedString={selectedString} />
      <TunerOptions />
      {tuning === 'chromatic' ? (
        <NoteGrid reading={state.reading} />
      ) : (
        <StringPicker
          tuning={tuning}
          state={state}
          selectedString={selectedString}
          onSelect={setSelectedString}
        />
      )}
      <Row justify="center">
        <IconText
          icon="mic"
          iconColor={status === 'listening' ? 'statusSuccess' : 'contentTertiary'}
        >
          {t(`tuner.${status}`)}
        </IconText>
      </Row>
    </ScrollContent>
  );
}
