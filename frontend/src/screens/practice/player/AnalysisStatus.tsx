import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionButton from '../../../components/ActionButton';
import Card from '../../../components/Card';
import StateView from '../../../components/StateView';
import { spacing } from '../../../constants/theme';
import type { AnalysisStage } from '../../../practice/library/track';
import { useLibrary } from '../../../store/libraryStore';
import { usePlayer } from '../../../store/playerStore';
import AnalysisProgressBar from '../library/AnalysisProgressBar';

const PROBLEM_ICONS = {
  interrupted: 'pause-circle-outline',
  needsMemory: 'hardware-chip-outline',
  needsStorage: 'server-outline',
  failed: 'alert-circle-outline',
} as const;

/** Replaces the controls that need stage, while it is not done. */
export default function AnalysisStatus({ stage }: { stage: AnalysisStage }) {
  const { t } = useTranslation();
  const { id, stages } = usePlayer(({ track }) => track);
  const progress = useLibrary((library) => library.progressByTrackId[id]);
  const analyzeTrack = useLibrary((library) => library.analyzeTrack);
  const cancelAnalysis = useLibrary((library) => library.cancelAnalysis);
  const state = stages[stage];
  const hasMusic = stages.music === 'done';
  const action = { isCompact: true, onPress: () => void analyzeTrack(id) };

  function renderContent() {
    if (state === 'done') return null;
    if (progress) {
      return (
        <>
          <StateView
            isCompact
            icon="pulse"
            title={t('player.analysis.running')}
            message={t('player.analysis.runningMessage')}
          />
          <AnalysisProgressBar progress={progress} />
          <ActionButton
            variant="tonal"
            isCompact
            label={t('library.cancelAnalysis')}
            onPress={() => cancelAnalysis(id)}
          />
        </>
      );
    }
    // A cancelled stage stays "running" until its current chunk ends.
    if (state === 'none' || state === 'running') {
      return (
        <StateView
          isCompact
          icon="sparkles-outline"
          title={t(hasMusic ? 'player.analysis.noStems' : 'library.notAnalysed')}
          message={t(hasMusic ? 'player.analysis.noStemsMessage' : 'player.analysis.noneMessage')}
          action={{ ...action, label: t('library.analyse') }}
        />
      );
    }
    return (
      <StateView
        isCompact
        tone="warning"
        icon={PROBLEM_ICONS[state]}
        title={t(`library.problem.${state}`)}
        message={t(`player.analysis.stillWorks.${hasMusic ? 'stems' : 'music'}`)}
        action={{ ...action, variant: 'tonal', label: t('common.retry') }}
      />
    );
  }

  return (
    <Card padding={spacing.medium} style={styles.card}>
      {renderContent()}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'center' },
});
