import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import HomeAppBar from '../../components/HomeAppBar';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { CardListSkeleton } from '../../components/Skeleton';
import StateView from '../../components/StateView';
import { spacing } from '../../constants/theme';
import { useThreadsQuery } from '../../queries/chat';
import ThreadRow from './ThreadRow';

export default function ThreadListScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const threadsQuery = useThreadsQuery();

  return (
    <Screen>
      <HomeAppBar />
      <PagedList
        query={threadsQuery}
        header={
          <AppText role="heading" variant="headline" style={styles.heading}>
            {t('common.tabs.messages')}
          </AppText>
        }
        renderItem={(thread) => <ThreadRow thread={thread} />}
        skeleton={<CardListSkeleton imageSize={52} />}
        empty={
          <StateView
            icon="chatbubbles-outline"
            title={t('chat.emptyTitle')}
            message={t('chat.emptyMessage')}
            action={{
              label: t('chat.emptyAction'),
              onPress: () => navigation.navigate('Home', { screen: 'Discover' }),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: spacing.compact },
});
