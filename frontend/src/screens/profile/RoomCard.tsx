import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import type { RoomResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Checkbox from '../../components/Checkbox';
import Column from '../../components/Column';
import LinkButton from '../../components/LinkButton';
import RemotePhoto from '../../components/RemotePhoto';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { colors, radii, spacing } from '../../constants/theme';
import { formatTime } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useSlotsQuery } from '../../queries/providers';
import AmenityTags from './AmenityTags';
import RoomHeading from './RoomHeading';

const MAX_SHOWN_SLOTS = 5;

interface RoomCardProps {
  providerId: string;
  room: RoomResponse;
  date: string;
  isCompared: boolean;
  /** Undefined when the venue has no other room. */
  onToggleCompare?: () => void;
}

export default function RoomCard({
  providerId,
  room,
  date,
  isCompared,
  onToggleCompare,
}: RoomCardProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const navigation = useNavigation();
  const slots = useSlotsQuery(providerId, { roomId: room.id, date }).data?.days[0]?.slots;

  function openRoom(start?: string) {
    navigation.navigate('Room', { providerId, roomId: room.id, date, start });
  }

  return (
    <Card padding={spacing.compact} style={styles.card}>
      <Touchable onPress={() => openRoom()}>
        <Row gap={spacing.compact}>
          <RemotePhoto photo={room.photos[0]} style={styles.photo} />
          <Column grows>
            <RoomHeading room={room} />
          </Column>
        </Row>
      </Touchable>
      <AmenityTags amenities={room.amenities} />
      <Row gap={6} wraps style={styles.slots}>
        {slots?.slice(0, MAX_SHOWN_SLOTS).map(({ start }) => (
          <Touchable key={start} hitSlop={4} onPress={() => openRoom(start)} style={styles.slot}>
            <AppText variant="captionStrong" color="statusSuccess" isTabular>
              {formatTime(start)}
            </AppText>
          </Touchable>
        ))}
        {slots?.length === 0 && (
          <AppText variant="caption" color="contentSecondary">
            {t('slots.noneOnDate', { date: formatDate(date) })}
          </AppText>
        )}
      </Row>
      <Column>
        <Divider />
        <Row justify="space-between" style={styles.footer}>
          {onToggleCompare && (
            <Checkbox
              label={t('profile.compare')}
              accessibleLabel={t('profile.compareRoom', { name: room.name })}
              isChecked={isCompared}
              onChange={onToggleCompare}
            />
          )}
          <LinkButton icon="calendar-outline" label={t('profile.allTimes')} onPress={openRoom} />
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  photo: { width: 68, height: 68, borderRadius: radii.button },
  slots: { minHeight: 36 },
  slot: {
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: spacing.compact,
    borderRadius: radii.field,
    backgroundColor: colors.successContainer,
  },
  footer: { minHeight: 48 },
});
