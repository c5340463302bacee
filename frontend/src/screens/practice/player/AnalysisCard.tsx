import { StyleSheet } from 'react-native';

import Card from '../../../components/Card';
import type { AnalysisStage } from '../../../practice/library/track';
import AnalysisStatus from './AnalysisStatus';

/** Fills the rest of a tab. */
export default function AnalysisCard({ stage }: { stage: AnalysisStage }) {
  return (
    <Card style={styles.card}>
      <AnalysisStatus stage={stage} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
});
