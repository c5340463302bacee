import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Column from '../../components/Column';
import HomeAppBar from '../../components/HomeAppBar';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { CardListSkeleton } from '../../components/Skeleton';
import StateView from '../../components/StateView';
import { spacing } from '../../constants/theme';
import { useThreadsQuery } from '../../queries/chat';
import { listPageItems } from '../../queries/pagination';
import { listOutboxOnlyPeers } from './outboxPeers';
import ThreadRow from './ThreadRow';
import { useOutbox } from './useOutbox';

export default function ThreadListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const threadsQuery = useThreadsQuery();
  const entries = useOutbox((outbox) => outbox.entries);
  const listedPeers = listPageItems(threadsQuery.data).map(({ peer }) => peer);
  const outboxOnlyPeers = listOutboxOnlyPeers(entries, listedPeers);

  return (
    <Screen>
      <HomeAppBar />
      <PagedList
        query={threadsQuery}
        header={
          <Column gap={spacing.small} style={styles.header}>
            <AppText role="heading" variant="headline" style={styles.heading}>
              {t('common.tabs.messages')}
            </AppText>
            {outboxOnlyPeers.map((peer) => (
              <ThreadRow key={peer.id} peer={peer} />
            ))}
          </Column>
        }
        renderItem={(thread) => <ThreadRow {...thread} />}
        skeleton={<CardListSkeleton imageSize={48} />}
        empty={
          outboxOnlyPeers.length > 0 ? (
            <></>
          ) : (
            <StateView
              icon="chatbubbles-outline"
              title={t('chat.emptyTitle')}
              message={t('chat.emptyMessage')}
              action={{
                label: t('chat.emptyAction'),
                onPress: () => navigation.navigate('Home', { screen: 'Discover' }),
              }}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.small },
  heading: { paddingBottom: spacing.tiny },
});
