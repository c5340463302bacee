import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { colors, LARGE_FONT_SCALE, radii, spacing } from '../../../constants/theme';
import { getLoopBarNumbers } from '../../../practice/playback/loop';
import { usePlayer, usePlayerSetting, usePlayerStore } from '../../../store/playerStore';
import { formatSpeed } from '../player/labels';
import LoopSheet from './LoopSheet';
import MetronomeSheet from './MetronomeSheet';
import Scrubber from './Scrubber';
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
  const [speedPercent] = usePlayerSetting('speedPercent');
  const [isMetronomeOn, setIsMetronomeOn] = usePlayerSetting('isMetronomeOn');
  const loopBars = getLoopBarNumbers(chart, loop);
  const isNormalSpeed = speedPercent === 100;
  const Sheet = sheetName && SHEETS[sheetName];

  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <Row gap={spacing.compact}>
        <Scrubber />
        <Touchable
          aria-label={`${t('player.speed.title')} ${formatSpeed(speedPercent)}`}
          hitSlop={spacing.small}
          onPress={() => setSheetName('speed')}
          style={[styles.speed, !isNormalSpeed && styles.changedSpeed]}
        >
          <AppText
            variant="captionStrong"
            color={isNormalSpeed ? 'contentPrimary' : 'accent'}
            maxFontSizeMultiplier={LARGE_FONT_SCALE}
          >
            {formatSpeed(speedPercent)}
          </AppText>
        </Touchable>
      </Row>
      <Row gap={0} justify="space-between">
        <TransportToggle
          icon="repeat"
          name="loop"
          caption={
            loopBars && t(loopBars.first === loopBars.last ? 'player.bar' : 'player.bars', loopBars)
          }
          isOn={loop !== null}
          onToggle={toggleLoop}
          onOpenOptions={() => setSheetName('loop')}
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
          icon="metronome"
          name="metronome"
          isOn={isMetronomeOn}
          disabled={chart.beats.length === 0}
          onToggle={() => setIsMetronomeOn(!isMetronomeOn)}
          onOpenOptions={() => setSheetName('metronome')}
        />
      </Row>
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
  speed: {
    paddingHorizontal: spacing.small,
    paddingVertical: 5,
    borderRadius: radii.tag,
    backgroundColor: colors.backgroundRaised,
  },
  changedSpeed: { backgroundColor: colors.accentContainer },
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
