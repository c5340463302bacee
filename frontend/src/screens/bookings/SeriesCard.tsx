import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { BookingResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import BookingStatusTag from '../../components/BookingStatusTag';
import Card from '../../components/Card';
import Column from '../../components/Column';
import IconText from '../../components/IconText';
import LinkButton from '../../components/LinkButton';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../i18n/useFormatters';
import type { RootScreenProps } from '../../navigation/types';

const COLLAPSED_ROW_COUNT = 4;

/** The sessions of a booking's weekly series. Pressing one opens it. */
export default function SeriesCard({ booking }: { booking: BookingResponse }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const navigation = useNavigation<RootScreenProps<'BookingDetail'>['navigation']>();
  const isAwaitingAnswer = booking.isProviderView && booking.status === 'requested';
  const [isExpanded, setIsExpanded] = useState(isAwaitingAnswer);
  const { occurrences } = booking;
  const currentIndex = occurrences.findIndex(({ id }) => id === booking.id);
  const visibleOccurrences = isExpanded
    ? occurrences
    : occurrences.slice(0, currentIndex + COLLAPSED_ROW_COUNT).slice(-COLLAPSED_ROW_COUNT);

  return (
    <Card gap={spacing.small}>
      <Row justify="space-between" wraps>
        <IconText icon="repeat" role="heading" variant="bodyStrong" color="contentPrimary">
          {t('series.title')}
        </IconText>
        <AppText variant="caption" color="contentSecondary">
          {t('series.position', { number: currentIndex + 1, total: occurrences.length })}
        </AppText>
      </Row>
      {isAwaitingAnswer && (
        <AppText variant="caption" color="contentSecondary">
          {t('series.request.oneAnswer')}
        </AppText>
      )}
      <Column>
        {visibleOccurrences.map(({ id, start, status }) => {
          const isCurrent = id === booking.id;
          const row = (
            <Row key={id} justify="space-between" wraps style={styles.row}>
              <AppText
                variant={isCurrent ? 'bodyStrong' : 'body'}
                color={isCurrent ? 'accent' : 'contentPrimary'}
              >
                {formatDateTime(start)}
              </AppText>
              <BookingStatusTag status={status} />
            </Row>
          );
          return isCurrent ? (
            row
          ) : (
            <Touchable
              key={id}
              onPress={() => navigation.replace('BookingDetail', { bookingId: id })}
            >
              {row}
            </Touchable>
          );
        })}
      </Column>
      {visibleOccurrences.length < occurrences.length && (
        <LinkButton
          label={t('series.showAll', {
            sessions: t('series.sessions', { count: occurrences.length }),
          })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
});
