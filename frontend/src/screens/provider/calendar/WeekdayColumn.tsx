import { minutesInDay } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { colors, LARGE_FONT_SCALE, radii, spacing } from '../../../constants/theme';
import { useWeekdayFormatter } from '../../../hooks/useWeekdayFormatter';
import { calculateDurationMin, parseClockTime } from '../../../utils/clockTimes';
import { countOpenMinutes, type WeeklyRange } from './weeklyHours';

const TRACK_HEIGHT = 52;
/** The track omits the early morning, so that daytime ranges are large enough to compare. */
const TRACK_START_MIN = 8 * 60;

interface WeekdayColumnProps {
  weekday: number;
  ranges: WeeklyRange[];
  isSelected: boolean;
  onPress: () => void;
}

export default function WeekdayColumn({
  weekday,
  ranges,
  isSelected,
  onPress,
}: WeekdayColumnProps) {
  const { t } = useTranslation();
  const formatWeekday = useWeekdayFormatter();
  const hours = Math.round(countOpenMinutes(ranges) / 6) / 10;
  const summary = hours > 0 ? t('calendar.hourTotal', { hours }) : t('calendar.dayOff');

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={`${formatWeekday(weekday)}, ${summary}`}
      onPress={onPress}
      style={[styles.column, isSelected && styles.selected]}
    >
      <AppText
        variant="labelStrong"
        color={isSelected ? 'onAccent' : 'contentPrimary'}
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
      >
        {formatWeekday(weekday, 'weekday')}
      </AppText>
      <View style={[styles.track, isSelected && styles.selectedTrack]}>
        {ranges.map((range, index) => {
          const startMin = parseClockTime(range.startTime);
          const top = calculateTrackOffset(startMin);
          const height = calculateTrackOffset(startMin + calculateDurationMin(range)) - top;
          return (
            <View
              key={index}
              style={[styles.range, { top, height }, isSelected && styles.selectedRange]}
            />
          );
        })}
      </View>
      <AppText
        variant="micro"
        color={isSelected ? 'onAccent' : 'contentSecondary'}
        align="center"
        maxFontSizeMultiplier={LARGE_FONT_SCALE}
      >
        {summary}
      </AppText>
    </Touchable>
  );
}

function calculateTrackOffset(offsetMin: number): number {
  const fraction = (offsetMin - TRACK_START_MIN) / (minutesInDay - TRACK_START_MIN);
  return Math.max(fraction, 0) * TRACK_HEIGHT;
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: spacing.small,
    borderRadius: radii.button,
  },
  selected: { backgroundColor: colors.accent },
  track: {
    width: 10,
    height: TRACK_HEIGHT,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.outlineSubtle,
  },
  selectedTrack: { backgroundColor: colors.accentMuted },
  range: {
    position: 'absolute',
    width: '100%',
    minHeight: 6,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  selectedRange: { backgroundColor: colors.onAccent },
});
