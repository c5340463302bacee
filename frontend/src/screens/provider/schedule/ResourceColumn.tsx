import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ScheduleResource } from '../../../api/generated';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import IconText from '../../../components/IconText';
import Touchable from '../../../components/Touchable';
import { colors, radii, spacing, tones } from '../../../constants/theme';
import { formatTime } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { joinDetails } from '../../../utils/text';
import type { ScheduleEntry } from './scheduleEntries';
import { overlapsAnother, positionPeriod } from './timeline';

interface ResourceColumnProps {
  resource: ScheduleResource;
  entries: ScheduleEntry[];
  /** The start of each row, in epoch milliseconds. */
  hours: number[];
  hourHeight: number;
  width: number;
  onPressHour: (hourMs: number) => void;
  onPressEntry: (entry: ScheduleEntry) => void;
}

export default function ResourceColumn({
  resource,
  entries,
  hours,
  hourHeight,
  width,
  onPressHour,
  onPressEntry,
}: ResourceColumnProps) {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormatters();
  const originMs = Math.min(...hours);

  return (
    <View style={{ width }}>
      {resource.openPeriods.map((period) => (
        <View
          key={period.start}
          style={[styles.openPeriod, positionPeriod(period, originMs, hourHeight)]}
        />
      ))}
      {hours.map((hourMs) => (
        <Touchable
          key={hourMs}
          aria-label={t('calendar.blockHour', { name: resource.name, time: formatTime(hourMs) })}
          onPress={() => onPressHour(hourMs)}
          style={[styles.hour, { height: hourHeight }]}
        />
      ))}
      {entries.map((entry) => {
        const { foreground, container } = tones[entry.tone];
        // Only a booking and a block can overlap, so two halves keep every entry visible.
        const halfStyle = entry.kind === 'booking' ? styles.leftHalf : styles.rightHalf;
        return (
          <Touchable
            key={entry.id}
            aria-label={joinDetails(
              entry.title,
              entry.subtitle,
              formatTimeRange(entry),
              entry.statusLabel,
            )}
            onPress={() => onPressEntry(entry)}
            style={[
              styles.entry,
              positionPeriod(entry, originMs, hourHeight),
              overlapsAnother(entry, entries) && halfStyle,
              { borderColor: colors[foreground], backgroundColor: colors[container] },
            ]}
          >
            {/* Column does not shrink, so a short entry clips its lines instead of overlapping them. */}
            <Column>
              <IconText
                icon={entry.icon}
                iconColor={foreground}
                variant="labelStrong"
                color="contentPrimary"
                numberOfLines={2}
              >
                {entry.title}
              </IconText>
              <AppText variant="micro" color="contentSecondary" isTabular>
                {joinDetails(
                  formatTimeRange(entry),
                  entry.subtitle !== resource.name && entry.subtitle,
                )}
              </AppText>
            </Column>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  openPeriod: {
    position: 'absolute',
    left: 2,
    right: 2,
    borderRadius: radii.tag,
    backgroundColor: colors.backgroundCard,
  },
  hour: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.backgroundRaised },
  entry: {
    position: 'absolute',
    left: 2,
    right: 2,
    minHeight: 26,
    overflow: 'hidden',
    paddingHorizontal: 6,
    paddingVertical: spacing.tiny,
    borderRadius: radii.tag,
    borderWidth: 1,
  },
  leftHalf: { right: '50%' },
  rightHalf: { left: '50%' },
});
