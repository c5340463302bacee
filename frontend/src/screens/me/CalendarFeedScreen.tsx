import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import ActionBar from '../../components/ActionBar';
import ActionButton from '../../components/ActionButton';
import AppBar from '../../components/AppBar';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import ConfirmSheet from '../../components/ConfirmSheet';
import SaveBar from '../../components/form/SaveBar';
import IconText from '../../components/IconText';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import { BlocksSkeleton } from '../../components/Skeleton';
import StateView from '../../components/StateView';
import { showToast } from '../../components/ToastHost';
import { useCalendarFeedQuery, useSetFeedEnabledMutation } from '../../queries/calendarFeed';
import { useServices } from '../../services/context';

export default function CalendarFeedScreen() {
  const { t } = useTranslation();
  const { apiUrl } = useServices();
  const feedQuery = useCalendarFeedQuery();
  const enableMutation = useSetFeedEnabledMutation();

  function openCalendarApp(feedUrl: string) {
    // Most Android calendars do not handle webcal addresses.
    Linking.openURL(feedUrl.replace(/^https?/, 'webcal')).catch(() =>
      showToast('info', t('calendarFeed.noCalendarApp')),
    );
  }

  return (
    <Screen>
      <AppBar title={t('calendarFeed.title')} />
      <QueryView query={feedQuery} skeleton={<BlocksSkeleton heights={[200, 160]} />}>
        {({ url }) => (
          <>
            <ScrollContent>
              <StateView
                icon="calendar-outline"
                title={t('calendarFeed.heading')}
                message={t('calendarFeed.message')}
                isCompact={url !== null}
              />
              {url !== null && <FeedAddress feedUrl={apiUrl + url} />}
            </ScrollContent>
            {url === null ? (
              <SaveBar
                label={t('calendarFeed.enable')}
                mutation={enableMutation}
                onPress={() => enableMutation.mutate(true)}
              />
            ) : (
              <ActionBar>
                <ActionButton
                  icon="calendar"
                  label={t('calendarFeed.subscribe')}
                  onPress={() => openCalendarApp(apiUrl + url)}
                />
              </ActionBar>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function FeedAddress({ feedUrl }: { feedUrl: string }) {
  const { t } = useTranslation();
  const { copyText } = useServices();
  const revokeMutation = useSetFeedEnabledMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Card>
        <AppText variant="caption" selectable>
          {feedUrl}
        </AppText>
        <ActionButton
          variant="tonal"
          isCompact
          icon="copy-outline"
          label={t('calendarFeed.copy')}
          onPress={() =>
            copyText(feedUrl).then(() => showToast('success', t('calendarFeed.copied')))
          }
        />
        <IconText icon="lock-closed" iconColor="statusSuccess">
          {t('calendarFeed.privacy')}
        </IconText>
      </Card>
      <ActionButton
        variant="destructive"
        label={t('calendarFeed.revoke')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('calendarFeed.revoke')}
          message={t('calendarFeed.revokeMessage')}
          error={revokeMutation.error}
          action={{
            label: t('calendarFeed.revoke'),
            variant: 'destructive',
            isLoading: revokeMutation.isPending,
            onPress: () => revokeMutation.mutate(false),
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
