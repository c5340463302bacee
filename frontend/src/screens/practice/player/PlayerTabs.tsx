import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionButton from '../../../components/ActionButton';
import AppBar from '../../../components/AppBar';
import AppText from '../../../components/AppText';
import IconButton from '../../../components/IconButton';
import SegmentedControl from '../../../components/SegmentedControl';
import { spacing } from '../../../constants/theme';
import { formatMinutesAndSeconds } from '../../../i18n/formatters';
import { usePlayer } from '../../../store/playerStore';
import ChordsTab from '../chords/ChordsTab';
import MixerTab from '../mixer/MixerTab';
import TransportBar from '../transport/TransportBar';
import Tuner from '../tuner/Tuner';
import ExportSheet from './ExportSheet';
import { describeMusic } from './labels';

const TABS = ['mixer', 'chords', 'tuner'] as const;
type Tab = (typeof TABS)[number];

export default function PlayerTabs() {
  const { t } = useTranslation();
  const [tab, setTab] = useState<Tab>('mixer');
  const [isExporting, setIsExporting] = useState(false);
  const [title, key, durationSec] = usePlayer(
    ({ track }) => [track.title, track.key, track.durationSec] as const,
  );
  const chart = usePlayer((player) => player.chart);
  const pausePlayback = usePlayer((player) => player.pausePlayback);
  const openExport = () => setIsExporting(true);

  function selectTab(newTab: Tab) {
    // The tuner would hear the track, and on iOS its recording session has no output.
    if (newTab === 'tuner') pausePlayback();
    setTab(newTab);
  }

  return (
    <>
      <AppBar
        title={
          <>
            <AppText role="heading" variant="heading" numberOfLines={1}>
              {title}
            </AppText>
            <AppText variant="label" color="contentSecondary" align="center">
              {describeMusic(t, chart, key) || formatMinutesAndSeconds(durationSec)}
            </AppText>
          </>
        }
        trailing={
          <IconButton icon="share-outline" label={t('player.export.title')} onPress={openExport} />
        }
      />
      <View style={styles.tabs}>
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`player.tabs.${value}`) }))}
          value={tab}
          onChange={selectTab}
        />
      </View>
      {tab === 'mixer' && <MixerTab />}
      {tab === 'chords' && <ChordsTab onExport={openExport} />}
      {tab === 'tuner' ? (
        <Tuner
          unavailableFooter={
            <ActionButton
              variant="text"
              isCompact
              label={t('tuner.backToMixer')}
              onPress={() => setTab('mixer')}
            />
          }
        />
      ) : (
        <TransportBar />
      )}
      {isExporting && <ExportSheet onClose={() => setIsExporting(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.medium, paddingTop: 6, paddingBottom: spacing.compact },
});
