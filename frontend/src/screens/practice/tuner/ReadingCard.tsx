import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import IconText from '../../../components/IconText';
import Row from '../../../components/Row';
import { colors, radii, spacing, tones } from '../../../constants/theme';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import type { TunerReading } from '../../../practice/tuner/tunerState';
import { getReadingTone } from './readingTone';
import TunerGauge from './TunerGauge';

const ADVICE_ICONS = {
  waiting: 'musical-note',
  inTune: 'checkmark-circle',
  flat: 'arrow-up',
  sharp: 'arrow-down',
} as const;

interface ReadingCardProps {
  reading: TunerReading | null;
  selectedString: string | null;
}

export default function ReadingCard({ reading, selectedString }: ReadingCardProps) {
  const { t } = useTranslation();
  const { foreground, container } = tones[getReadingTone(reading)];
  const advice = getAdvice(reading);
  const isLargeText = useIsLargeText();

  return (
    <Card padding={0} gap={spacing.compact} style={styles.card}>
      <TunerGauge
        note={reading?.note ?? selectedString}
        cents={reading?.cents ?? 0}
        color={foreground}
      />
      <AppText variant="caption" color="contentSecondary" align="center" isTabular>
        {reading
          ? t('tuner.frequencies', {
              frequency: reading.frequencyHz.toFixed(1),
              target: reading.targetHz.toFixed(1),
            })
          : t(selectedString ? 'tuner.selected' : 'tuner.automatic')}
      </AppText>
      <Row
        style={[
          styles.advice,
          isLargeText && styles.largeAdvice,
          { backgroundColor: colors[container] },
        ]}
      >
        <IconText
          icon={ADVICE_ICONS[advice]}
          iconColor={foreground}
          variant="bodyStrong"
          color={foreground}
          isTabular
        >
          {t(`tuner.${advice}`, { cents: Math.round(Math.abs(reading?.cents ?? 0)) })}
        </IconText>
      </Row>
    </Card>
  );
}

function getAdvice(reading: TunerReading | null): keyof typeof ADVICE_ICONS {
  if (!reading) return 'waiting';
  if (reading.isInTune) return 'inTune';
  return reading.cents < 0 ? 'flat' : 'sharp';
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingBottom: spacing.medium },
  advice: {
    minHeight: 36,
    maxWidth: '92%',
    paddingHorizontal: spacing.medium,
    borderRadius: radii.bubble,
  },
  // Holds two lines, so that the strings below do not move with each reading.
  largeAdvice: { width: '92%', minHeight: 96, justifyContent: 'center' },
});
