import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Row from '../../components/Row';
import { colors, radii, spacing } from '../../constants/theme';

interface StepBarProps {
  stepCount: number;
  filledCount: number;
}

export default function StepBar({ stepCount, filledCount }: StepBarProps) {
  const { t } = useTranslation();

  return (
    <Row
      accessible
      role="progressbar"
      aria-label={t('dashboard.stepProgress', { filledCount, stepCount })}
      gap={spacing.tiny}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.step, index < filledCount && styles.filled]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  step: { flex: 1, height: 4, borderRadius: radii.full, backgroundColor: colors.outlineSubtle },
  filled: { backgroundColor: colors.accent },
});
