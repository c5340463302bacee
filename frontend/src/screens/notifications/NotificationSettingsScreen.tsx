import { useTranslation } from 'react-i18next';

import type { CategoryPreference } from '../../api/generated';
import AppBar from '../../components/AppBar';
import AppText from '../../components/AppText';
import SwitchRow from '../../components/form/SwitchRow';
import ListGroup from '../../components/ListGroup';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import SectionHeader from '../../components/SectionHeader';
import { BlocksSkeleton } from '../../components/Skeleton';
import { showToast } from '../../components/ToastHost';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useFormatters } from '../../i18n/useFormatters';
import { usePreferencesQuery, useSavePreferenceMutation } from '../../queries/notifications';
import PushDeniedNotice from './PushDeniedNotice';

export default function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const preferencesQuery = usePreferencesQuery();

  return (
    <Screen>
      <AppBar title={t('notifications.settingsTitle')} />
      <QueryView query={preferencesQuery} skeleton={<BlocksSkeleton heights={[300, 240]} />}>
        {(preferences) => (
          <ScrollContent>
            <SectionHeader title={t('notifications.pushTitle')} />
            <PushDeniedNotice />
            <ChannelSwitches channel="isPushEnabled" preferences={preferences} />
            <SectionHeader title={t('notifications.emailTitle')} />
            <ChannelSwitches channel="isEmailEnabled" preferences={preferences} />
            <AppText variant="caption" color="contentTertiary">
              {t('notifications.settingsNote')}
            </AppText>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

interface ChannelSwitchesProps {
  channel: 'isPushEnabled' | 'isEmailEnabled';
  preferences: CategoryPreference[];
}

function ChannelSwitches({ channel, preferences }: ChannelSwitchesProps) {
  const { t } = useTranslation();
  const { formatError } = useFormatters();
  const isOnline = useIsOnline();
  const saveMutation = useSavePreferenceMutation();

  function savePreference(previous: CategoryPreference, isEnabled: boolean) {
    saveMutation.mutate(
      { previous, next: { ...previous, [channel]: isEnabled } },
      { onError: (error) => showToast('error', formatError(error)) },
    );
  }

  return (
    <ListGroup>
      {preferences.map((preference) => (
        <SwitchRow
          key={preference.category}
          title={t(`notifications.category.${preference.category}.title`)}
          subtitle={t(`notifications.category.${preference.category}.detail`)}
          value={preference[channel]}
          disabled={!isOnline}
          onChange={(isEnabled) => savePreference(preference, isEnabled)}
        />
      ))}
    </ListGroup>
  );
}
