import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type Tone, tones } from '../constants/theme';
import ActionButton, { type ActionButtonProps } from './ActionButton';
import AppText from './AppText';
import Icon, { type IconName } from './Icon';

interface StateViewProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ActionButtonProps;
  /** For a sheet or one section of a screen: smaller, and without filling the space. */
  isCompact?: boolean;
  children?: ReactNode;
}

export default function StateView({
  icon,
  title,
  message,
  tone = 'accent',
  action,
  isCompact,
  children,
}: StateViewProps) {
  const { foreground, container } = tones[tone];
  const circleSize = isCompact ? 72 : 88;

  return (
    <View style={[styles.state, !isCompact && styles.filling]}>
      <View
        style={[
          styles.circle,
          { width: circleSize, height: circleSize, backgroundColor: colors[container] },
        ]}
      >
        <Icon name={icon} size={isCompact ? 34 : 40} color={foreground} />
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="contentSecondary" align="center">
          {message}
        </AppText>
      ) : null}
      {action && <ActionButton {...action} style={styles.action} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { alignItems: 'center', gap: spacing.small, padding: spacing.compact },
  filling: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.huge,
    paddingVertical: 64,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.small,
    borderRadius: radii.full,
  },
  action: { minWidth: 200, marginTop: spacing.compact },
});
