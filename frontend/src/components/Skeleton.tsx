import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, radii, spacing } from '../constants/theme';
import Card from './Card';
import Column from './Column';
import Row from './Row';

/** A fast response replaces the skeleton before it appears. */
const APPEARANCE_DELAY_MS = 150;

interface SkeletonProps {
  children: ReactNode;
  /** Adds the screen's gutters. */
  isPadded?: boolean;
}

/** Pulses the SkeletonBlocks inside it. */
export default function Skeleton({ children, isPadded }: SkeletonProps) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 500 }), -1, true));
    const timeout = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[isPadded && styles.padded, pulseStyle]}
    >
      <View style={[styles.skeleton, !isVisible && styles.hidden]}>{children}</View>
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  height: number;
  width?: DimensionValue;
}

export function SkeletonBlock({ height, width }: SkeletonBlockProps) {
  return <View style={[styles.block, { height, width }]} />;
}

/** Plain blocks in the heights of a detail screen's cards. */
export function BlocksSkeleton({
  heights,
  isPadded = true,
}: {
  heights: number[];
  isPadded?: boolean;
}) {
  return (
    <Skeleton isPadded={isPadded}>
      {heights.map((height, index) => (
        <SkeletonBlock key={index} height={height} />
      ))}
    </Skeleton>
  );
}

/** Cards that each have a square image beside lines of text. */
export function CardListSkeleton({ imageSize }: { imageSize: number }) {
  return (
    <Skeleton>
      {[0, 1, 2, 3].map((index) => (
        <Card key={index} padding={spacing.compact}>
          <Row gap={spacing.compact}>
            <SkeletonBlock width={imageSize} height={imageSize} />
            <Column grows gap={spacing.small}>
              <SkeletonBlock width="70%" height={16} />
              <SkeletonBlock width="85%" height={12} />
              <SkeletonBlock width="50%" height={12} />
            </Column>
          </Row>
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.small },
  hidden: { opacity: 0 },
  padded: { paddingHorizontal: spacing.medium },
  block: { borderRadius: radii.button, backgroundColor: colors.backgroundRaised },
});
