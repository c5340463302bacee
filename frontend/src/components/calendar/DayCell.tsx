import { StyleSheet, View } from 'react-native';

import {
  type ColorName,
  colors,
  LARGE_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
} from '../../constants/theme';
import { useFormatters } from '../../i18n/useFormatters';
import AppText, { type AppTextProps } from '../AppText';
import Touchable, { type TouchableProps } from '../Touchable';

interface DayCellProps extends TouchableProps {
  date: string;
  textProps: AppTextProps;
  backgroundColor?: ColorName;
  hasDot?: boolean;
}

/** One date of a MonthGrid. */
export default function DayCell({
  date,
  textProps,
  backgroundColor = 'transparent',
  hasDot,
  ...touchableProps
}: DayCellProps) {
  const { formatDate } = useFormatters();

  return (
    <Touchable aria-label={formatDate(date)} {...touchableProps} style={styles.cell}>
      <View style={[styles.background, { backgroundColor: colors[backgroundColor] }]}>
        <AppText maxFontSizeMultiplier={LARGE_FONT_SCALE} {...textProps}>
          {formatDate(date, 'day')}
        </AppText>
        {hasDot && (
          <View style={styles.dotPosition}>
            <DayDot />
          </View>
        )}
      </View>
    </Touchable>
  );
}

export function DayDot() {
  return <View style={styles.dot} />;
}

const styles = StyleSheet.create({
  cell: { alignSelf: 'stretch', height: MIN_TOUCH_SIZE, alignItems: 'center', padding: 2 },
  background: {
    flex: 1,
    width: '100%',
    maxWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
  },
  dotPosition: { position: 'absolute', bottom: 3 },
  dot: { width: 5, height: 5, borderRadius: radii.full, backgroundColor: colors.statusSuccess },
});
