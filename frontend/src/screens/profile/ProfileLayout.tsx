import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProviderProfile } from '../../api/generated';
import Column from '../../components/Column';
import { StaleDataBanner } from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import StateView from '../../components/StateView';
import UnderlineTabs from '../../components/UnderlineTabs';
import { spacing } from '../../constants/theme';
import { eventKeys } from '../../queries/events';
import { providerKeys, useProviderQuery } from '../../queries/providers';
import EventsTab from '../events/EventsTab';
import AboutTab from './AboutTab';
import ProfileHeader from './ProfileHeader';
import ProfileToolbar from './ProfileToolbar';
import ReviewsTab from './ReviewsTab';

const TABS = {
  musician: ['book', 'about', 'reviews'],
  venue: ['book', 'events', 'about', 'reviews'],
} as const;
/** The scroll offset at which content starts to pass under the toolbar. */
const TOOLBAR_SCROLL_THRESHOLD = 40;

interface ProfileLayoutProps {
  provider: ProviderProfile;
  /** The Book tab. Without it, the tab says that nothing is bookable. */
  children?: ReactNode;
  actionBar?: ReactNode;
}

export default function ProfileLayout({ provider, children, actionBar }: ProfileLayoutProps) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const providerQuery = useProviderQuery(provider.id);
  const [tab, setTab] = useState<(typeof TABS.venue)[number]>('book');
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <Screen>
      <ScrollContent
        onRefresh={() =>
          queryClient.invalidateQueries({
            queryKey: tab === 'events' ? eventKeys.all : providerKeys.profile(provider.id),
          })
        }
        onScroll={(event) =>
          setIsScrolled(event.nativeEvent.contentOffset.y > TOOLBAR_SCROLL_THRESHOLD)
        }
        scrollEventThrottle={32}
      >
        <ProfileHeader provider={provider} />
        <Column>
          <View style={styles.banner}>
            <StaleDataBanner query={providerQuery} />
          </View>
          <UnderlineTabs
            options={TABS[provider.kind].map((value) => ({
              value,
              label: t(value === 'events' ? 'events.title' : `profile.tabs.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
        </Column>
        {tab === 'book' &&
          (children ?? (
            <StateView isCompact icon="calendar-outline" title={t('profile.notBookable')} />
          ))}
        {tab === 'events' && <EventsTab venueId={provider.id} />}
        {tab === 'about' && <AboutTab provider={provider} />}
        {tab === 'reviews' && <ReviewsTab provider={provider} />}
      </ScrollContent>
      <ProfileToolbar provider={provider} isOpaque={isScrolled} />
      {tab === 'book' && actionBar}
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: -spacing.medium },
});
