import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import type { SeriesWeek, Slot } from '../../api/generated';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import StatusTag from '../../components/StatusTag';
import { spacing } from '../../constants/theme';
import { useFormatters } from '../../i18n/useFormatters';
import AmountRow from '../bookings/AmountRow';

interface SeriesDatesProps {
  weeks: (Slot & Partial<Pick<SeriesWeek, 'conflict'>>)[];
  totalHkd: number;
}

/** Each date of a series with its price, or with the reason why it is skipped. */
export default function SeriesDates({ weeks, totalHkd }: SeriesDatesProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const conflictCount = weeks.filter((week) => week.conflict).length;
  const sessions = t('series.sessions', { count: weeks.length - conflictCount });

  return (
    <Column gap={spacing.small}>
      {conflictCount > 0 && (
        <Notice
          tone="warning"
          icon="alert-circle-outline"
          message={t('series.skipped', { count: conflictCount })}
        />
      )}
      {weeks.map(({ start, priceHKD, conflict }) =>
        conflict ? (
          <Row key={start} accessible justify="space-between" wraps>
            <AppText color="contentTertiary" style={styles.skipped}>
              {formatDate(start)}
            </AppText>
            <StatusTag tone="warning" label={t(`series.conflict.${conflict}`)} />
          </Row>
        ) : (
          <AmountRow key={start} label={formatDate(start)} amountHkd={priceHKD} />
        ),
      )}
      <Divider />
      <AmountRow isTotal label={t('series.total', { sessions })} amountHkd={totalHkd} />
    </Column>
  );
}

const styles = StyleSheet.create({
  skipped: { textDecorationLine: 'line-through' },
});
