import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { EventSummary } from '../../api/generated';
import AppText from '../../components/AppText';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import PhotoViewer from '../../components/PhotoViewer';
import RemotePhoto from '../../components/RemotePhoto';
import RingAvatar from '../../components/RingAvatar';
import TintedIcon from '../../components/TintedIcon';
import Touchable from '../../components/Touchable';
import { radii } from '../../constants/theme';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/text';

export default function EventOverview({ event }: { event: EventSummary }) {
  const { t } = useTranslation();
  const { formatDate, formatTimeRange } = useFormatters();
  const navigation = useNavigation();
  const [isPhotoOpen, setIsPhotoOpen] = useState(false);
  const { photo, venue } = event;

  return (
    <>
      {photo && (
        <Touchable aria-label={t('events.viewImage')} onPress={() => setIsPhotoOpen(true)}>
          <RemotePhoto photo={photo} isLarge style={styles.photo} />
        </Touchable>
      )}
      <AppText role="heading" variant="headline">
        {event.title}
      </AppText>
      <ListGroup>
        <ListRow
          leading={<TintedIcon icon="calendar" tone="accent" />}
          title={formatDate(event.start)}
          subtitle={formatTimeRange(event)}
        />
        <ListRow
          leading={<RingAvatar name={venue.name} photo={venue.photo} size={40} />}
          title={joinDetails(venue.name, event.roomName)}
          subtitle={event.address}
          onPress={() => navigation.navigate('ProviderProfile', { providerId: venue.id })}
        />
      </ListGroup>
      {photo && isPhotoOpen && (
        <PhotoViewer photos={[photo]} onClose={() => setIsPhotoOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  photo: { height: 190, borderRadius: radii.card },
});
