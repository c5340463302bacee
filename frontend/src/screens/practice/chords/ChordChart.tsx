import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import Row from '../../../components/Row';
import { spacing } from '../../../constants/theme';
import { useFontScale } from '../../../hooks/useFontScale';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { findRangeIndex } from '../../../practice/chords/bars';
import type { ChartBar } from '../../../practice/chords/chart';
import { usePlayer } from '../../../store/playerStore';
import BarCell from './BarCell';

const CELL_HEIGHT = 46;
const GAP = 6;

interface ChordChartProps {
  /** Scrolls with the chart. */
  header: ReactElement | null;
  /** Keeps the current bar in view, and during playback the row after it too. */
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
  const [listHeight, setListHeight] = useState(0);
  const barsPerRow = useIsLargeText() ? 2 : 4;
  const rowHeight = CELL_HEIGHT * Math.max(1, useFontScale()) + GAP;
  const bars = usePlayer(({ chart }) => chart.bars);
  const isPlaying = usePlayer((player) => player.isPlaying);
  // A pickup ends a row of its own, so that each four-bar phrase starts a row.
  const indent = bars[0]?.number === 0 ? barsPerRow - 1 : 0;
  const currentRowIndex = usePlayer(({ positionSec }) =>
    Math.floor(Math.max(0, indent + findRangeIndex(bars, positionSec)) / barsPerRow),
  );
  const rows = useMemo(
    () =>
      Array.from({ length: Math.ceil((indent + bars.length) / barsPerRow) }, (_, rowIndex) =>
        Array.from(
          { length: barsPerRow },
          (_, index) => bars[rowIndex * barsPerRow + index - indent],
        ),
      ),
    [bars, barsPerRow, indent],
  );

  useEffect(() => {
    if (!followsPlayback || headerHeight === null || listHeight === 0) return;
    // A user who has not scrolled past the header is reading it.
    if (scrollOffset.current < headerHeight / 2) return;
    const offset = headerHeight + currentRowIndex * rowHeight;
    const endOffset = offset + (isPlaying ? 2 : 1) * rowHeight;
    if (offset < scrollOffset.current || endOffset > scrollOffset.current + listHeight) {
      list.current?.scrollToOffset({ offset });
    }
  }, [followsPlayback, isPlaying, headerHeight, listHeight, currentRowIndex, rowHeight]);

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
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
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
