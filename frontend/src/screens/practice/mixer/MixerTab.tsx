import { StyleSheet } from 'react-native';

import Row from '../../../components/Row';
import { STEM_NAMES } from '../../../practice/library/track';
import { usePlayer } from '../../../store/playerStore';
import AnalysisStatus from '../player/AnalysisStatus';
import TabContent from '../player/TabContent';
import StemFader from './StemFader';
import TimelineCard from './TimelineCard';

export default function MixerTab() {
  const hasStems = usePlayer(({ track }) => track.stages.stems === 'done');

  return (
    <TabContent>
      <TimelineCard />
      {hasStems ? (
        <Row align="stretch" stacksOnLargeText style={styles.faders}>
          {STEM_NAMES.map((stem) => (
            <StemFader key={stem} stem={stem} />
          ))}
        </Row>
      ) : (
        <AnalysisStatus stage="stems" />
      )}
    </TabContent>
  );
}

const styles = StyleSheet.create({
  faders: { flexGrow: 1 },
});
