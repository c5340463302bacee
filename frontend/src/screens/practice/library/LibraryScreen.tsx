import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import HomeAppBar from '../../../components/HomeAppBar';
import IconText from '../../../components/IconText';
import LinkButton from '../../../components/LinkButton';
import OptionSheet from '../../../components/OptionSheet';
import Screen from '../../../components/Screen';
import SearchField from '../../../components/SearchField';
import SectionHeader from '../../../components/SectionHeader';
import StateView from '../../../components/StateView';
import { spacing } from '../../../constants/theme';
import {
  findLastPractisedTrack,
  listTracks,
  TRACK_ORDERS,
  type TrackOrder,
} from '../../../practice/library/trackList';
import { useLibrary } from '../../../store/libraryStore';
import LibraryActions from './LibraryActions';
import ResumeCard from './ResumeCard';
import StorageFooter from './StorageFooter';
import TrackRow from './TrackRow';
import TrackSheet from './TrackSheet';
import UnreadableTracksNotice from './UnreadableTracksNotice';

const MIN_SEARCHABLE_TRACK_COUNT = 8;

export default function LibraryScreen() {
  const { t } = useTranslation();
  const tracks = useLibrary((library) => library.tracks);
  const [searchText, setSearchText] = useState('');
  const [order, setOrder] = useState<TrackOrder>('recent');
  const [isChoosingOrder, setIsChoosingOrder] = useState(false);
  const [selectedTrackId, setSelectedTrackId] = useState<string>();
  const selectedTrack = tracks.find(({ id }) => id === selectedTrackId);
  // The card would push the search results beneath the keyboard.
  const lastPractisedTrack = searchText === '' && findLastPractisedTrack(tracks);

  const header = (
    <Column gap={spacing.compact}>
      <Column gap={spacing.tiny}>
        <AppText role="heading" variant="headline">
          {t('library.title')}
        </AppText>
        <IconText icon="lock-closed" iconColor="statusSuccess">
          {t('library.privacyNote')}
        </IconText>
      </Column>
      <LibraryActions onImport={() => setSearchText('')} />
      <UnreadableTracksNotice />
      {lastPractisedTrack && <ResumeCard track={lastPractisedTrack} />}
      {tracks.length > 0 && (
        <SectionHeader title={t('library.yourTracks')}>
          <LinkButton
            icon="swap-vertical"
            color="contentSecondary"
            label={t(`library.order.${order}`)}
            onPress={() => setIsChoosingOrder(true)}
          />
        </SectionHeader>
      )}
      {(tracks.length >= MIN_SEARCHABLE_TRACK_COUNT || searchText !== '') && (
        <SearchField
          value={searchText}
          placeholder={t('library.searchPlaceholder')}
          onChange={setSearchText}
        />
      )}
    </Column>
  );

  return (
    <Screen>
      <HomeAppBar />
      <FlatList
        data={listTracks(tracks, searchText, order)}
        keyExtractor={(track) => track.id}
        renderItem={({ item }) => (
          <TrackRow track={item} onOpenOptions={() => setSelectedTrackId(item.id)} />
        )}
        ItemSeparatorComponent={RowDivider}
        ListHeaderComponent={header}
        ListEmptyComponent={
          tracks.length > 0 ? (
            <StateView icon="search" tone="neutral" title={t('library.noMatches')} />
          ) : (
            <StateView
              icon="musical-notes-outline"
              title={t('library.emptyTitle')}
              message={t('library.emptyMessage')}
            />
          )
        }
        ListFooterComponent={<StorageFooter tracks={tracks} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {selectedTrack && (
        <TrackSheet track={selectedTrack} onClose={() => setSelectedTrackId(undefined)} />
      )}
      {isChoosingOrder && (
        <OptionSheet
          title={t('library.sortBy')}
          options={TRACK_ORDERS.map((value) => ({ value, label: t(`library.order.${value}`) }))}
          value={order}
          onChange={setOrder}
          onClose={() => setIsChoosingOrder(false)}
        />
      )}
    </Screen>
  );
}

function RowDivider() {
  return <Divider />;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.medium, paddingTop: spacing.small },
});
