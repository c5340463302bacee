import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, LARGE_FONT_SCALE, radii, spacing, typography } from '../constants/theme';
import AppText from './AppText';

const MAX_COUNT = 99;

export function formatBadgeCount(count: number): string {
  return count > MAX_COUNT ? `${MAX_COUNT}+` : String(count);
}

interface CountBadgeProps extends ViewProps {
  count: number;
}

/** An unread count, or nothing when count is 0. */
export default function CountBadge({ count, style, ...viewProps }: CountBadgeProps) {
  return (
    count > 0 && (
      <View {...viewProps} style={[styles.badge, style]}>
        <AppText
          variant="micro"
          color="onAccent"
          maxFontSizeMultiplier={LARGE_FONT_SCALE}
          style={styles.count}
        >
          {formatBadgeCount(count)}
        </AppText>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.tiny,
    borderRadius: radii.full,
    backgroundColor: colors.accent,
  },
  count: { fontWeight: '700', lineHeight: typography.micro.lineHeight },
});
