import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { colors, radii, spacing } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { getLoopBarNumbers } from '../../../practice/playback/loop';
import { usePlayer, usePlayerSetting, usePlayerStore } from '../../../store/playerStore';
import LoopSheet from './LoopSheet';
import MetronomeSheet from './MetronomeSheet';
import OptionsButton, { type OptionsButtonProps } from './OptionsButton';
import Scrubber from './Scrubber';
import SpeedButton from './SpeedButton';
import SpeedSheet from './SpeedSheet';
import TransportToggle from './TransportToggle';

const SHEETS = { loop: LoopSheet, metronome: MetronomeSheet, speed: SpeedSheet };

export default function TransportBar() {
  const { t } = useTranslation();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom - spacing.tiny, spacing.compact);
  const [sheetName, setSheetName] = useState<keyof typeof SHEETS | null>(null);
  const { chart, loop, isPlaying } = usePlayer(({ chart, loop, isPlaying }) => ({
    chart,
    loop,
    isPlaying,
  }));
  const { startPlayback, pausePlayback, skipBar, toggleLoop } = usePlayerStore().getState();
  const [isMetronomeOn, setIsMetronomeOn] = usePlayerSetting('isMetronomeOn');
  const loopBars = getLoopBarNumbers(chart, loop);
  const hasCaptionRow = useIsLargeText();
  const Sheet = sheetName && SHEETS[sheetName];

  const loopProps: OptionsButtonProps = {
    name: 'loop',
    caption:
      loopBars && t(loopBars.first === loopBars.last ? 'player.bar' : 'player.bars', loopBars),
    isOn: loop !== null,
    onOpenOptions: () => setSheetName('loop'),
  };
  const metronomeProps: OptionsButtonProps = {
    name: 'metronome',
    isOn: isMetronomeOn,
    disabled: chart.beats.length === 0,
    onOpenOptions: () => setSheetName('metronome'),
  };

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <Row gap={spacing.compact}>
        <Scrubber />
        <SpeedButton onPress={() => setSheetName('speed')} />
      </Row>
      <Row gap={0} justify="space-between">
        <TransportToggle
          {...loopProps}
          icon="repeat"
          hasCaption={!hasCaptionRow}
          onToggle={toggleLoop}
        />
        <IconButton
          icon="play-skip-back"
          label={t('player.previousBar')}
          onPress={() => skipBar(-1)}
        />
        <Touchable
          aria-label={t(isPlaying ? 'player.pause' : 'player.play')}
          onPress={isPlaying ? pausePlayback : startPlayback}
          style={[styles.play, !isPlaying && styles.triangleCentring]}
        >
          <Icon name={isPlaying ? 'pause' : 'play'} size={30} color="backgroundBase" />
        </Touchable>
        <IconButton
          icon="play-skip-forward"
          label={t('player.nextBar')}
          onPress={() => skipBar(1)}
        />
        <TransportToggle
          {...metronomeProps}
          icon="metronome"
          hasCaption={!hasCaptionRow}
          onToggle={() => setIsMetronomeOn(!isMetronomeOn)}
        />
      </Row>
      {hasCaptionRow && (
        <Row justify="space-between" wraps>
          <OptionsButton {...loopProps} />
          <OptionsButton {...metronomeProps} />
        </Row>
      )}
      {Sheet && <Sheet onClose={() => setSheetName(null)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: 6,
    paddingHorizontal: spacing.medium,
    paddingTop: 6,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.outlineSubtle,
  },
  play: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.contentPrimary,
  },
  triangleCentring: { paddingLeft: spacing.tiny },
});
