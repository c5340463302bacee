import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon, { type IconName } from '../../components/Icon';
import Row from '../../components/Row';
import { colors, spacing, type Tone, tones } from '../../constants/theme';

interface StatusCardProps {
  tone: Tone;
  icon: IconName;
  title: string;
  caption?: string;
  children: ReactNode;
}

/** A card headed by a tinted strip. */
export default function StatusCard({ tone, icon, title, caption, children }: StatusCardProps) {
  const { foreground, container } = tones[tone];

  return (
    <Card padding={0} gap={0}>
      <Row
        wraps
        justify="space-between"
        style={[styles.strip, { backgroundColor: colors[container] }]}
      >
        <Row gap={6} style={styles.title}>
          <Icon name={icon} size={18} color={foreground} />
          <AppText role="heading" variant="bodyStrong" color={foreground} style={styles.title}>
            {title}
          </AppText>
        </Row>
        {caption && (
          <AppText variant="caption" color={foreground}>
            {caption}
          </AppText>
        )}
      </Row>
      <Column gap={spacing.compact} style={styles.content}>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: spacing.medium, paddingVertical: 10 },
  title: { flexShrink: 1 },
  content: { padding: spacing.medium, paddingTop: spacing.compact },
});
