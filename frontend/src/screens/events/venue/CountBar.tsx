import { StyleSheet, View } from 'react-native';

import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import { type ColorName, colors, radii } from '../../../constants/theme';

interface CountBarProps {
  label: string;
  count: number;
  maxCount: number;
  color?: ColorName;
}

export default function CountBar({ label, count, maxCount, color = 'accent' }: CountBarProps) {
  const percent = maxCount > 0 ? (100 * count) / maxCount : 0;

  return (
    <Column accessible gap={6}>
      <Row>
        <AppText variant="caption" color="contentSecondary" grows>
          {label}
        </AppText>
        <AppText variant="captionStrong" isTabular>{`${count} / ${maxCount}`}</AppText>
      </Row>
      <View style={styles.bar}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[color] }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.full, backgroundColor: colors.outlineSubtle },
});
