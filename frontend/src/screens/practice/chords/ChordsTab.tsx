import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Column from '../../../components/Column';
import LinkButton from '../../../components/LinkButton';
import SectionHeader from '../../../components/SectionHeader';
import StateView from '../../../components/StateView';
import { spacing } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { ChartBar } from '../../../practice/chords/chart';
import { usePlayer } from '../../../store/playerStore';
import AnalysisCard from '../player/AnalysisCard';
import TabContent from '../player/TabContent';
import { useIsShortWindow } from '../useIsShortWindow';
import ChartToolbar from './ChartToolbar';
import ChordChart from './ChordChart';
import ChordEditSheet from './ChordEditSheet';
import CurrentChordCard from './CurrentChordCard';

export default function ChordsTab({ onExport }: { onExport: () => void }) {
  const { t } = useTranslation();
  const isShortWindow = useIsShortWindow();
  const isHeaderPinned = !useIsLargeText() && !isShortWindow;
  const hasMusic = usePlayer(({ track }) => track.stages.music === 'done');
  const hasBars = usePlayer(({ chart }) => chart.bars.length > 0);
  const seekTo = usePlayer((player) => player.seekTo);
  const [isEditing, setIsEditing] = useState(false);
  const [editedBar, setEditedBar] = useState<ChartBar | null>(null);

  if (!hasBars) {
    return (
      <TabContent>
        {hasMusic ? (
          <StateView
            icon="musical-notes-outline"
            title={t('player.chords.emptyTitle')}
            message={t('player.chords.emptyMessage')}
          />
        ) : (
          <AnalysisCard stage="music" />
        )}
      </TabContent>
    );
  }

  const header = (
    <Column gap={10} style={styles.header}>
      <CurrentChordCard />
      <SectionHeader title={t('player.chords.chart')}>
        <LinkButton icon="download-outline" label={t('player.export.link')} onPress={onExport} />
      </SectionHeader>
      <ChartToolbar isEditing={isEditing} onEditingChange={setIsEditing} />
    </Column>
  );
  return (
    <>
      {isHeaderPinned && header}
      <ChordChart
        header={isHeaderPinned ? null : header}
        followsPlayback={!isEditing}
        onPressBar={isEditing ? setEditedBar : (bar) => seekTo(bar.startSec)}
        onLongPressBar={setEditedBar}
      />
      {editedBar && <ChordEditSheet bar={editedBar} onClose={() => setEditedBar(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.medium, paddingBottom: 10 },
});
