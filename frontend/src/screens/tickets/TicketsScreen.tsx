import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppBar from '../../components/AppBar';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { spacing } from '../../constants/theme';
import type { RootScreenProps } from '../../navigation/types';
import EventList from '../events/EventList';
import TicketList from './TicketList';

const SEGMENTS = ['mine', 'whatsOn'] as const;
export type TicketsSegment = (typeof SEGMENTS)[number];

export default function TicketsScreen({ navigation, route }: RootScreenProps<'Tickets'>) {
  const { t } = useTranslation();
  const segment = route.params?.segment ?? 'mine';

  return (
    <Screen>
      <AppBar title={t('tickets.title')} />
      <View style={styles.segments}>
        <SegmentedControl
          options={SEGMENTS.map((value) => ({ value, label: t(`tickets.segment.${value}`) }))}
          value={segment}
          onChange={(value) => navigation.setParams({ segment: value })}
        />
      </View>
      {segment === 'mine' ? <TicketList /> : <EventList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.medium, paddingBottom: spacing.compact },
});
