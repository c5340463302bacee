import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import LinkButton from '../../components/LinkButton';
import Row from '../../components/Row';
import { BlocksSkeleton } from '../../components/Skeleton';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import { formatTime } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useSlotsQuery } from '../../queries/providers';

const MAX_SHOWN_SLOTS = 4;
const SLOT_HEIGHT = 36;

interface RoomFreeTimesProps {
  providerId: string;
  roomId: string;
  date: string;
}

/** Shortcuts to a room's first free times. The Room screen reports a failure to load them. */
export default function RoomFreeTimes({ providerId, roomId, date }: RoomFreeTimesProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const { data: listing, isLoading } = useSlotsQuery(providerId, { roomId, date });

  if (!listing) {
    return isLoading && <BlocksSkeleton heights={[SLOT_HEIGHT]} isPadded={false} />;
  }
  const { nextFreeDate } = listing;
  const slots = listing.days[0]?.slots ?? [];
  if (slots.length === 0) {
    return (
      <Row justify="space-between" wraps style={styles.empty}>
        <AppText variant="caption" color="contentSecondary">
          {t('slots.fullyBooked')}
        </AppText>
        {nextFreeDate !== null && (
          <LinkButton
            color="statusSuccess"
            label={t('slots.goToDate', { date: formatDate(nextFreeDate) })}
            onPress={() => navigation.navigate('Room', { providerId, roomId, date: nextFreeDate })}
          />
        )}
      </Row>
    );
  }
  return (
    <Row gap={6} wraps>
      {slots.slice(0, MAX_SHOWN_SLOTS).map(({ start }) => (
        <Touchable
          key={start}
          hitSlop={4}
          onPress={() => navigation.navigate('Room', { providerId, roomId, date, start })}
          style={styles.slot}
        >
          <AppText variant="captionStrong" color="statusSuccess" align="center" isTabular>
            {formatTime(start)}
          </AppText>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  empty: { minHeight: SLOT_HEIGHT, alignContent: 'center' },
  slot: {
    minWidth: '23%',
    minHeight: SLOT_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.field,
    backgroundColor: colors.successContainer,
  },
});
