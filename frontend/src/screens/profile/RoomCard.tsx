import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import type { RoomResponse } from '../../api/generated';
import Card from '../../components/Card';
import Checkbox from '../../components/Checkbox';
import Column from '../../components/Column';
import LinkButton from '../../components/LinkButton';
import RemotePhoto from '../../components/RemotePhoto';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { radii, spacing } from '../../constants/theme';
import AmenityTags from './AmenityTags';
import RoomFreeTimes from './RoomFreeTimes';
import RoomHeading from './RoomHeading';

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
  const navigation = useNavigation();

  function openRoom() {
    navigation.navigate('Room', { providerId, roomId: room.id, date });
  }

  return (
    <Card padding={spacing.compact} style={styles.card}>
      <Touchable onPress={openRoom}>
        <Row gap={spacing.compact} stacksOnLargeText>
          <RemotePhoto photo={room.photos[0]} style={styles.photo} />
          <Column grows>
            <RoomHeading room={room} />
          </Column>
        </Row>
      </Touchable>
      <AmenityTags amenities={room.amenities} />
      <RoomFreeTimes providerId={providerId} roomId={room.id} date={date} />
      <Column>
        <Divider />
        <Row justify="space-between" wraps style={styles.footer}>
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
  footer: { minHeight: 48, alignContent: 'center' },
});
