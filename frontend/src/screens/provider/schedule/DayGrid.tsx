import { millisecondsInHour } from 'date-fns/constants';
import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';

import type { ScheduleResource } from '../../../api/generated';
import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import { colors, spacing } from '../../../constants/theme';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { useFontScale } from '../../../hooks/useFontScale';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { formatTime } from '../../../i18n/formatters';
import ResourceColumn from './ResourceColumn';
import type { ScheduleEntry } from './scheduleEntries';
import { listVisibleHours, overlapsAnother } from './timeline';

const HOUR_HEIGHT = 64;
const AXIS_WIDTH = 54;
const MIN_COLUMN_WIDTH = 96;

interface DayGridProps {
  date: string;
  resources: ScheduleResource[];
  entries: ScheduleEntry[];
  onPressHour: (resourceId: string, hourMs: number) => void;
  onPressEntry: (entry: ScheduleEntry) => void;
  onRefresh: () => Promise<unknown>;
}

/** One column for each resource. The names and the hours stay visible while the grid scrolls. */
export default function DayGrid({
  date,
  resources,
  entries,
  onPressHour,
  onPressEntry,
  onRefresh,
}: DayGridProps) {
  const { width } = useWindowDimensions();
  const fontScale = useFontScale();
  const now = useCurrentTime();
  const refreshControl = useRefreshControl(onRefresh);
  const scrollViewRef = useRef<ScrollView>(null);
  const hasScrolledRef = useRef(false);
  const scrollX = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler((event) => scrollX.set(event.contentOffset.x));
  const namesStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  const hourHeight = HOUR_HEIGHT * fontScale;
  const axisWidth = AXIS_WIDTH * fontScale;
  const availableWidth = width - axisWidth - spacing.compact;
  const columns = resources.map((resource) => {
    const ownEntries = entries.filter((entry) => entry.resourceId === resource.id);
    const hasOverlap = ownEntries.some((entry) => overlapsAnother(entry, ownEntries));
    const minWidth = MIN_COLUMN_WIDTH * fontScale * (hasOverlap ? 2 : 1);
    return {
      resource,
      entries: ownEntries,
      width: Math.max(minWidth, availableWidth / resources.length),
    };
  });
  const hours = listVisibleHours(date, [
    ...entries,
    ...resources.flatMap((resource) => resource.openPeriods),
  ]);
  const elapsedHours = (now - Math.min(...hours)) / millisecondsInHour;
  const showsCurrentTime = elapsedHours >= 0 && elapsedHours < hours.length;

  function scrollToCurrentTime() {
    if (showsCurrentTime && !hasScrolledRef.current) {
      scrollViewRef.current?.scrollTo({
        y: Math.max(elapsedHours - 1, 0) * hourHeight,
        animated: false,
      });
    }
    hasScrolledRef.current = true;
  }

  return (
    <>
      <View style={[styles.namesClip, { marginLeft: axisWidth }]}>
        <Animated.View style={[styles.names, namesStyle]}>
          {columns.map((column) => (
            <View key={column.resource.id} style={{ width: column.width }}>
              <AppText variant="captionStrong" align="center" numberOfLines={2}>
                {column.resource.name}
              </AppText>
            </View>
          ))}
        </Animated.View>
      </View>
      <ScrollView
        ref={scrollViewRef}
        onContentSizeChange={scrollToCurrentTime}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        <Row gap={0} align="flex-start">
          <View aria-hidden style={[styles.axis, { width: axisWidth }]}>
            {hours.map((hourMs) => (
              <AppText
                key={hourMs}
                variant="micro"
                color="contentTertiary"
                align="right"
                isTabular
                style={{ height: hourHeight }}
              >
                {formatTime(hourMs)}
              </AppText>
            ))}
          </View>
          <Animated.ScrollView
            horizontal
            onScroll={handleScroll}
            contentContainerStyle={styles.columns}
          >
            {columns.map((column) => (
              <ResourceColumn
                key={column.resource.id}
                {...column}
                hours={hours}
                hourHeight={hourHeight}
                onPressHour={(hourMs) => onPressHour(column.resource.id, hourMs)}
                onPressEntry={onPressEntry}
              />
            ))}
          </Animated.ScrollView>
          {showsCurrentTime && (
            <View
              style={[styles.currentTime, { top: elapsedHours * hourHeight, left: axisWidth }]}
            />
          )}
        </Row>
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  namesClip: { overflow: 'hidden' },
  names: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.tiny },
  content: { paddingVertical: spacing.small },
  // Each label is centred on the line at which its hour starts.
  axis: { top: -7, paddingRight: spacing.tiny },
  columns: { paddingRight: spacing.compact },
  currentTime: {
    position: 'absolute',
    right: 0,
    height: 2,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});
