import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import Column from '../../components/Column';
import SwitchRow from '../../components/form/SwitchRow';
import IconText from '../../components/IconText';
import { QueryPlaceholder } from '../../components/QueryView';
import Row from '../../components/Row';
import { BlocksSkeleton } from '../../components/Skeleton';
import Stepper from '../../components/Stepper';
import { spacing } from '../../constants/theme';
import SeriesDates from './SeriesDates';
import type { SeriesChoice } from './useSeriesChoice';

const MIN_WEEK_COUNT = 2;
const MAX_WEEK_COUNT = 26;
const SUGGESTED_WEEK_COUNTS = [8, 12, MAX_WEEK_COUNT];

interface RepeatWeeklyCardProps {
  choice: SeriesChoice;
  disabled: boolean;
}

export default function RepeatWeeklyCard({ choice, disabled }: RepeatWeeklyCardProps) {
  const { t } = useTranslation();
  const { weekCount, setWeekCount, preview, previewQuery } = choice;

  return (
    <Card padding={0} gap={0} style={styles.card}>
      <SwitchRow
        title={t('series.repeat')}
        subtitle={t('series.repeatHint')}
        value={weekCount !== null}
        onChange={choice.setIsRepeating}
        disabled={disabled}
      />
      {weekCount !== null && (
        <Column gap={spacing.compact} style={styles.options}>
          {!disabled && (
            <>
              <Divider />
              <Row justify="space-between" wraps>
                <AppText variant="bodyStrong">{t('series.length')}</AppText>
                <Stepper
                  value={weekCount}
                  valueLabel={t('series.weeks', { count: weekCount })}
                  min={MIN_WEEK_COUNT}
                  max={MAX_WEEK_COUNT}
                  onChange={setWeekCount}
                />
              </Row>
              <Row role="radiogroup" aria-label={t('series.length')} gap={spacing.tiny} wraps>
                {SUGGESTED_WEEK_COUNTS.map((count) => (
                  <Chip
                    key={count}
                    role="radio"
                    label={t('series.weeks', { count })}
                    isSelected={count === weekCount}
                    onPress={() => setWeekCount(count)}
                  />
                ))}
              </Row>
            </>
          )}
          <Divider />
          {preview && !previewQuery.isError ? (
            <SeriesDates weeks={preview.weeks} totalHkd={preview.totalHKD} />
          ) : (
            <QueryPlaceholder
              query={previewQuery}
              isCompact
              skeleton={<BlocksSkeleton heights={[160]} isPadded={false} />}
            />
          )}
          <IconText icon="card-outline">{t('series.laterCharges')}</IconText>
        </Column>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.medium },
  options: { paddingBottom: spacing.medium },
});
