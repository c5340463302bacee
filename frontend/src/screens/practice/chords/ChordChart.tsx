import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import Row from '../../../components/Row';
import { spacing } from '../../../constants/theme';
import { findRangeIndex } from '../../../practice/chords/bars';
import type { ChartBar } from '../../../practice/chords/chart';
import { usePlayer } from '../../../store/playerStore';
import BarCell from './BarCell';

const BARS_PER_ROW = 4;
const CELL_HEIGHT = 46;
const GAP = 6;

interface ChordChartProps {
  /** Scrolls with the chart. */
  header: ReactElement | null;
  /** Keeps the current bar in the top row. */
  followsPlayback: boolean;
  onPressBar: (bar: ChartBar) => void;
  onLongPressBar: (bar: ChartBar) => void;
}

export default function ChordChart({
  header,
  followsPlayback,
  onPressBar,
  onLongPressBar,
}: ChordChartProps) {
  const list = useRef<FlatList>(null);
  const scrollOffset = useRef(0);
  const [headerHeight, setHeaderHeight] = useState<number | null>(null);
  const rowHeight = CELL_HEIGHT * Math.max(1, useWindowDimensions().fontScale) + GAP;
  const bars = usePlayer(({ chart }) => chart.bars);
  // A pickup ends a row of its own, so that every other row starts a four-bar phrase.
  const indent = bars[0]?.number === 0 ? BARS_PER_ROW - 1 : 0;
  const currentRowIndex = usePlayer(({ positionSec }) =>
    Math.floor(Math.max(0, indent + findRangeIndex(bars, positionSec)) / BARS_PER_ROW),
  );
  const rows = useMemo(
    () =>
      Array.from({ length: Math.ceil((indent + bars.length) / BARS_PER_ROW) }, (_, rowIndex) =>
        Array.from(
          { length: BARS_PER_ROW },
          (_, index) => bars[rowIndex * BARS_PER_ROW + index - indent],
        ),
      ),
    [bars, indent],
  );

  useEffect(() => {
    // A user who has not scrolled past the header is reading it.
    if (!followsPlayback || headerHeight === null || scrollOffset.current < headerHeight / 2)
      return;
    list.current?.scrollToOffset({ offset: headerHeight + currentRowIndex * rowHeight });
  }, [followsPlayback, headerHeight, currentRowIndex, rowHeight]);

  return (
    <FlatList
      ref={list}
      data={rows}
      ListHeaderComponent={
        <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
          {header}
        </View>
      }
      windowSize={7}
      onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
      getItemLayout={(_, index) => ({
        index,
        length: rowHeight,
        offset: (headerHeight ?? 0) + index * rowHeight,
      })}
      renderItem={({ item }: { item: (ChartBar | undefined)[] }) => (
        <Row gap={GAP} align="stretch" style={[styles.row, { height: rowHeight }]}>
          {item.map((bar, index) => (
            <View key={index} style={styles.cell}>
              {bar && <BarCell bar={bar} onPress={onPressBar} onLongPress={onLongPressBar} />}
            </View>
          ))}
        </Row>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.medium, paddingBottom: GAP },
  cell: { flex: 1 },
});
