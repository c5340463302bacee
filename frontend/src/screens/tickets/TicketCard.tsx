import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import type { TicketResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import RemotePhoto from '../../components/RemotePhoto';
import Row from '../../components/Row';
import type { TicketState } from '../../components/TicketStatusTag';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import { formatTime } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/text';
import TicketCode from './TicketCode';

const NOTCH_SIZE = 24;
/** In a shorter window the photo shrinks, so that the QR code shows without scrolling. */
const TALL_WINDOW_HEIGHT = 780;

export default function TicketCard({
  ticket,
  state,
}: {
  ticket: TicketResponse;
  state: TicketState;
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const photoHeight = useWindowDimensions().height < TALL_WINDOW_HEIGHT ? 64 : 156;
  const { event } = ticket;
  const fields = [
    { label: t('tickets.date'), value: formatDate(event.start) },
    { label: t('tickets.starts'), value: formatTime(event.start) },
    { label: t('tickets.entry'), value: ticket.entryTypeName },
    { label: t('tickets.holder'), value: `@${ticket.holder.handle}` },
  ];

  return (
    <Card padding={0} gap={0} style={styles.card}>
      <Touchable onPress={() => navigation.navigate('Event', { eventId: event.id })}>
        <View>
          <RemotePhoto photo={event.photo} isLarge style={{ height: photoHeight }} />
          <LinearGradient
            colors={[colors.transparent, colors.backgroundCard]}
            style={styles.fade}
          />
        </View>
        <Column style={styles.heading}>
          <AppText variant="headline">{event.title}</AppText>
          <AppText variant="caption" color="contentSecondary">
            {joinDetails(event.venue.name, event.address)}
          </AppText>
        </Column>
      </Touchable>
      <Row align="flex-start" justify="space-between" wraps style={styles.fields}>
        {fields.map(({ label, value }) => (
          <View key={label} accessible style={styles.field}>
            <AppText variant="label" color="contentSecondary">
              {label}
            </AppText>
            <AppText variant="bodyStrong">{value}</AppText>
          </View>
        ))}
      </Row>
      <Row aria-hidden style={styles.perforation}>
        <View style={styles.notch} />
        <Column grows>
          <Svg width="100%" height={2}>
            <Line
              x2="100%"
              y1={1}
              y2={1}
              stroke={colors.outlineSubtle}
              strokeWidth={2}
              strokeDasharray="6 5"
            />
          </Svg>
        </Column>
        <View style={styles.notch} />
      </Row>
      <View style={styles.code}>
        <TicketCode ticket={ticket} state={state} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.sheet },
  fade: { position: 'absolute', right: 0, bottom: 0, left: 0, height: 32 },
  heading: { paddingHorizontal: spacing.large, paddingTop: spacing.small },
  fields: {
    paddingHorizontal: spacing.large,
    paddingTop: spacing.compact,
    paddingBottom: spacing.tiny,
  },
  field: { flexShrink: 1 },
  perforation: { marginHorizontal: -NOTCH_SIZE / 2 },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.backgroundBase,
  },
  code: { padding: spacing.medium, paddingTop: spacing.tiny },
});
