import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import type { TicketResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Row from '../../components/Row';
import StateView from '../../components/StateView';
import TicketStatusTag, {
  TICKET_APPEARANCES,
  type TicketState,
} from '../../components/TicketStatusTag';
import { colors, radii, spacing } from '../../constants/theme';
import { useFormatters } from '../../i18n/useFormatters';

/** A code has 21 modules of 7 points, and scanners need a quiet zone of at least 4 modules. */
const QR_CODE_SIZE = 147;
const QUIET_ZONE_SIZE = 30;

/** The QR code, or the reason why the door would refuse it. */
export default function TicketCode({
  ticket,
  state,
}: {
  ticket: TicketResponse;
  state: TicketState;
}) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  // An expired ticket keeps its code, because an event can run late or the phone's clock be wrong.
  if (state !== 'valid' && state !== 'expired') {
    return (
      <StateView
        {...TICKET_APPEARANCES[state]}
        isCompact
        title={t(`tickets.state.${state}`)}
        message={t(`tickets.stateMessage.${state}`, {
          name: ticket.recipient?.displayName,
          time: ticket.usedAt && formatDateTime(ticket.usedAt),
        })}
      />
    );
  }
  return (
    <Column align="center" gap={spacing.compact}>
      <View
        accessible
        accessibilityIgnoresInvertColors
        role="img"
        aria-label={t('tickets.qrCode')}
        style={styles.quietZone}
      >
        <QRCode value={ticket.code} size={QR_CODE_SIZE} />
      </View>
      <Row gap={spacing.compact} justify="center" wraps>
        <TicketStatusTag state={state} />
        <AppText selectable variant="bodyStrong" style={styles.text}>
          {ticket.code.replace(/.{4}(?=.)/g, '$&-')}
        </AppText>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  quietZone: {
    padding: QUIET_ZONE_SIZE,
    borderRadius: radii.card,
    backgroundColor: colors.contentPrimary,
  },
  text: { letterSpacing: 1.5 },
});
