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
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { formatTime } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/text';
import TicketCode from './TicketCode';

const NOTCH_SIZE = 24;
/** In a smaller window the QR code comes before the details, so that it shows without scrolling. */
const MIN_DETAILS_FIRST_SIZE = { width: 360, height: 780 };

interface TicketCardProps {
  ticket: TicketResponse;
  state: TicketState;
}

export default function TicketCard({ ticket, state }: TicketCardProps) {
  const { width, height } = useWindowDimensions();
  const isCodeFirst =
    useIsLargeText() ||
    width < MIN_DETAILS_FIRST_SIZE.width ||
    height < MIN_DETAILS_FIRST_SIZE.height;
  const code = (
    <View style={styles.code}>
      <TicketCode ticket={ticket} state={state} />
    </View>
  );

  return isCodeFirst ? (
    <Card padding={0} gap={spacing.tiny} style={[styles.card, styles.codeFirst]}>
      {code}
      <Perforation />
      <TicketDetails ticket={ticket} />
    </Card>
  ) : (
    <Card padding={0} gap={spacing.tiny} style={styles.card}>
      <View>
        <RemotePhoto photo={ticket.event.photo} isLarge style={styles.photo} />
        <LinearGradient colors={[colors.transparent, colors.backgroundCard]} style={styles.fade} />
      </View>
      <TicketDetails ticket={ticket} />
      <Perforation />
      {code}
    </Card>
  );
}

function TicketDetails({ ticket }: { ticket: TicketResponse }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { event } = ticket;
  const fields = [
    { label: formatDate(event.start, 'fullWeekday'), value: formatDate(event.start, 'monthDay') },
    { label: t('tickets.starts'), value: formatTime(event.start) },
    { label: t('tickets.entry'), value: ticket.entryTypeName },
    { label: t('tickets.holder'), value: `@${ticket.holder.handle}` },
  ];

  return (
    <Column gap={spacing.compact} style={styles.details}>
      <Touchable onPress={() => navigation.navigate('Event', { eventId: event.id }, { pop: true })}>
        <AppText variant="headline">{event.title}</AppText>
        <AppText variant="caption" color="contentSecondary">
          {joinDetails(event.venue.name, event.address)}
        </AppText>
      </Touchable>
      <Row gap={spacing.compact} align="flex-start" justify="space-between" wraps>
        {fields.map(({ label, value }) => (
          <View key={label} accessible style={styles.field}>
            <AppText variant="label" color="contentSecondary">
              {label}
            </AppText>
            <AppText variant="bodyStrong">{value}</AppText>
          </View>
        ))}
      </Row>
    </Column>
  );
}

function Perforation() {
  return (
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
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.medium, borderRadius: radii.sheet },
  codeFirst: { paddingTop: spacing.medium },
  photo: { height: 156 },
  fade: { position: 'absolute', right: 0, bottom: 0, left: 0, height: 32 },
  details: { paddingHorizontal: spacing.large },
  field: { flexShrink: 1 },
  perforation: { marginHorizontal: -NOTCH_SIZE / 2 },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.full,
    backgroundColor: colors.backgroundBase,
  },
  code: { paddingHorizontal: spacing.medium },
});
