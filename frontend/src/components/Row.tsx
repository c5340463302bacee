import { Children, cloneElement, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';

interface RowProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wraps?: boolean;
  /** Becomes a column when the user's font scale is large. */
  stacksOnLargeText?: boolean;
}

export default function Row({
  gap = spacing.small,
  align = 'center',
  justify,
  wraps,
  stacksOnLargeText,
  style,
  children,
  ...viewProps
}: RowProps) {
  const isStacked = useIsLargeText() && stacksOnLargeText;
  const rowStyle: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wraps ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
  };

  return (
    <View {...viewProps} style={[{ gap }, !isStacked && rowStyle, style]}>
      {isStacked ? Children.map(children, disableGrowth) : children}
    </View>
  );
}

/** In a column that is sized by its content, Yoga gives a child with `flex: 1` a height of 0. */
function disableGrowth(child: ReactNode): ReactNode {
  return isValidElement<{ grows?: boolean }>(child) && child.props.grows
    ? cloneElement(child, { grows: false })
    : child;
}
