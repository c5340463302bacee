import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';

import AppText from '../../../components/AppText';
import { LARGE_FONT_SCALE } from '../../../constants/theme';
import { formatMinutesAndSeconds } from '../../../i18n/formatters';
import { usePlayer, usePlayerStore } from '../../../store/playerStore';
import OverviewWaveform from '../library/OverviewWaveform';
import { getAdjustableProps } from '../player/adjustable';

const TIME_TEXT = {
  variant: 'label',
  isTabular: true,
  maxFontSizeMultiplier: LARGE_FONT_SCALE,
} as const;

/** The whole track between its elapsed time and its duration. */
export default function Scrubber() {
  const { t } = useTranslation();
  const track = usePlayer((player) => player.track);
  const elapsedSec = usePlayer(({ positionSec }) => Math.floor(positionSec));
  const { seekTo, skipBar } = usePlayerStore().getState();
  const [width, setWidth] = useState(1);
  const [draggedSec, setDraggedSec] = useState<number | null>(null);
  const positionSec = draggedSec ?? elapsedSec;
  const positionText = formatMinutesAndSeconds(positionSec);
  const getTimeSec = (x: number) => clamp(x / width, 0, 1) * track.durationSec;

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ x }) => setDraggedSec(getTimeSec(x)))
    .onEnd(({ x }) => seekTo(getTimeSec(x)))
    .onFinalize(() => setDraggedSec(null));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => seekTo(getTimeSec(x)));

  return (
    <>
      <AppText {...TIME_TEXT} color="accent">
        {positionText}
      </AppText>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          {...getAdjustableProps(t('player.position'), positionText, skipBar)}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.waveform}
        >
          <OverviewWaveform track={track} positionSec={positionSec} />
        </View>
      </GestureDetector>
      <AppText {...TIME_TEXT} color="contentSecondary">
        {formatMinutesAndSeconds(track.durationSec)}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  waveform: { flex: 1, marginVertical: -6, paddingVertical: 6 },
});
