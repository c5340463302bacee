import { useTranslation } from 'react-i18next';

import ActionButton from '../../../components/ActionButton';
import StateView from '../../../components/StateView';
import type { AnalysisStage } from '../../../practice/library/track';
import { usePlayer } from '../../../store/playerStore';
import AnalysisProgressBar from '../library/AnalysisProgressBar';
import { useAnalysis } from '../library/useAnalysis';

const PROBLEM_ICONS = {
  interrupted: 'pause-circle-outline',
  needsMemory: 'hardware-chip-outline',
  needsStorage: 'server-outline',
  failed: 'alert-circle-outline',
} as const;

/** Replaces the controls that need stage, while it is not done. */
export default function AnalysisStatus({ stage }: { stage: AnalysisStage }) {
  const { t } = useTranslation();
  const track = usePlayer((player) => player.track);
  const { progress, canStart, startAnalysis, cancelAnalysis } = useAnalysis(track);
  const state = track.stages[stage];
  const hasMusic = track.stages.music === 'done';
  const action = { isCompact: true, onPress: startAnalysis };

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
          onPress={cancelAnalysis}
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
      action={canStart ? { ...action, variant: 'tonal', label: t('common.retry') } : undefined}
    />
  );
}
