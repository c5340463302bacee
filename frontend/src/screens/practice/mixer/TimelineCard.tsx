import { useMemo } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import Card from '../../../components/Card';
import { spacing } from '../../../constants/theme';
import { addMargins, findPage } from '../../../practice/playback/navigation';
import { usePlayer } from '../../../store/playerStore';
import ChordLane from './ChordLane';
import TempoHeader from './TempoHeader';
import { createTimeScale } from './timeScale';
import WaveformView from './WaveformView';

export default function TimelineCard() {
  const width = useWindowDimensions().width - 2 * spacing.medium;
  const page = usePlayer(({ chart, loop, positionSec }) => findPage(chart, loop, positionSec));
  const hasMusic = usePlayer(({ track }) => track.stages.music === 'done');
  const scale = useMemo(() => createTimeScale(addMargins(page), width), [page, width]);

  return (
    <Card padding={0} gap={6} style={styles.card}>
      {hasMusic && <TempoHeader />}
      <WaveformView scale={scale} />
      <ChordLane scale={scale} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 10, paddingBottom: 6 },
});
