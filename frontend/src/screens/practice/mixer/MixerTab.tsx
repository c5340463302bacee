import { StyleSheet, View } from 'react-native';

import { spacing } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { STEM_NAMES } from '../../../practice/library/track';
import { usePlayer } from '../../../store/playerStore';
import AnalysisCard from '../player/AnalysisCard';
import TabContent from '../player/TabContent';
import { useIsShortWindow } from '../useIsShortWindow';
import StemFader, { type FaderLayout } from './StemFader';
import TimelineCard from './TimelineCard';

export default function MixerTab() {
  const hasStems = usePlayer(({ track }) => track.stages.stems === 'done');
  const layout = useFaderLayout();

  return (
    <TabContent>
      <TimelineCard />
      {hasStems ? (
        <View style={layout === 'vertical' ? styles.columns : styles.rows}>
          {STEM_NAMES.map((stem) => (
            <StemFader key={stem} stem={stem} layout={layout} />
          ))}
        </View>
      ) : (
        <AnalysisCard stage="stems" />
      )}
    </TabContent>
  );
}

/** Vertical faders take the drags that would scroll the tab, so they are used only where it fits. */
function useFaderLayout(): FaderLayout {
  const isLargeText = useIsLargeText();
  const isShortWindow = useIsShortWindow();
  if (isLargeText) return 'stacked';
  return isShortWindow ? 'inline' : 'vertical';
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1, flexDirection: 'row', gap: spacing.small },
  rows: { flexGrow: 1, gap: spacing.tiny },
});
