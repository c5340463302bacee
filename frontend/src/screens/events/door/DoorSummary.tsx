import { millisecondsInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import type { VenueEventResponse } from '../../../api/generated';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import IconText from '../../../components/IconText';
import Row from '../../../components/Row';
import { spacing } from '../../../constants/theme';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFormatters } from '../../../i18n/useFormatters';
import CountBar from '../venue/CountBar';

/** A check-in is final. One this long before the start is probably a trial or the wrong event. */
const EARLY_CHECK_IN_THRESHOLD_MS = 12 * millisecondsInHour;

interface DoorSummaryProps {
  event: VenueEventResponse;
  onChangeEvent?: () => void;
}

/** The event whose tickets are being checked, and its admission count. */
export default function DoorSummary({ event, onChangeEvent }: DoorSummaryProps) {
  const { t } = useTranslation();
  const { formatPeriod, formatTimeDistance } = useFormatters();
  const nowMs = useCurrentTime();

  function getTimeWarning(): string | undefined {
    if (Date.parse(event.start) - nowMs > EARLY_CHECK_IN_THRESHOLD_MS) {
      return t('door.earlyWarning', { duration: formatTimeDistance(nowMs, event.start) });
    }
    return event.saleState === 'ended' ? t('events.notOnSale.ended') : undefined;
  }

  const timeWarning = getTimeWarning();
  return (
    <Card padding={spacing.compact} gap={spacing.small} onPress={onChangeEvent}>
      <Row>
        <Column grows>
          <AppText variant="bodyStrong">{event.title}</AppText>
          <AppText variant="caption" color="contentSecondary">
            {formatPeriod(event)}
          </AppText>
        </Column>
        {onChangeEvent && <Icon name="chevron-down" size={18} color="contentSecondary" />}
      </Row>
      <CountBar
        label={t('door.admitted')}
        count={event.admittedCount}
        maxCount={event.soldCount}
        color="statusSuccess"
      />
      {timeWarning !== undefined && (
        <IconText icon="warning" iconColor="statusWarning" color="statusWarning">
          {timeWarning}
        </IconText>
      )}
    </Card>
  );
}
