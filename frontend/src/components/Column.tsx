import { View, type ViewProps, type ViewStyle } from 'react-native';

interface ColumnProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  /** Takes the remaining space of its parent. */
  grows?: boolean;
}

export default function Column({ gap, align, grows, style, ...viewProps }: ColumnProps) {
  return <View {...viewProps} style={[{ gap, alignItems: align }, grows && { flex: 1 }, style]} />;
}
