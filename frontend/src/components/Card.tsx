import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '../constants/theme';
import Touchable from './Touchable';

interface CardProps {
  children: ReactNode;
  padding?: number;
  gap?: number;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export default function Card({
  children,
  padding = spacing.medium,
  gap = spacing.compact,
  onPress,
  style,
}: CardProps) {
  const cardStyle = StyleSheet.flatten([styles.card, { padding, gap }, style]);

  return onPress ? (
    <Touchable onPress={() => onPress()} style={cardStyle}>
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle}>{children}</View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.backgroundCard },
});
