import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';

import AppText from '../../../components/AppText';
import BottomSheet from '../../../components/BottomSheet';
import Column from '../../../components/Column';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import StateView from '../../../components/StateView';
import TintedIcon from '../../../components/TintedIcon';
import { usePlayer } from '../../../store/playerStore';
import InstrumentPicker from '../chords/InstrumentPicker';
import AnalysisStatus from './AnalysisStatus';
import { useScoreExport } from './useScoreExport';

const FORMATS = [
  { extension: 'pdf', icon: 'document-text' },
  { extension: 'musicxml', icon: 'musical-notes' },
] as const;

export default function ExportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();

  return (
    <BottomSheet title={t('player.export.title')} onClose={onClose}>
      <ExportOptions />
    </BottomSheet>
  );
}

function ExportOptions() {
  const { t } = useTranslation();
  const hasMusic = usePlayer(({ track }) => track.stages.music === 'done');
  const hasBars = usePlayer(({ chart }) => chart.bars.length > 0);
  const { description, exportMutation } = useScoreExport();

  if (!hasMusic) return <AnalysisStatus stage="music" />;
  if (!hasBars) {
    return (
      <StateView
        isCompact
        icon="document-text-outline"
        title={t('player.export.emptyTitle')}
        message={t('player.export.emptyMessage')}
      />
    );
  }
  return (
    <>
      <AppText color="contentSecondary">{description}</AppText>
      <InstrumentPicker />
      {exportMutation.isError && (
        <Notice tone="error" icon="alert-circle" message={t('player.export.failed')} />
      )}
      <Column>
        {FORMATS.map(({ extension, icon }) => {
          const isGenerating = exportMutation.isPending && exportMutation.variables === extension;
          return (
            <ListRow
              key={extension}
              leading={<TintedIcon icon={icon} tone="accent" />}
              title={t(`player.export.${extension}.title`)}
              subtitle={t(
                isGenerating ? 'player.export.generating' : `player.export.${extension}.subtitle`,
              )}
              trailing={isGenerating ? <ActivityIndicator size={18} /> : undefined}
              // The phone refuses a second share sheet while one is opening.
              disabled={exportMutation.isPending}
              onPress={() => exportMutation.mutate(extension)}
            />
          );
        })}
      </Column>
    </>
  );
}
