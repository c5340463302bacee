import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServices } from '../services/context';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

interface StepperProps {
  value: number;
  valueLabel: string;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export default function Stepper({ value, valueLabel, min, max, onChange }: StepperProps) {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function changeValue(difference: number) {
    haptics.playSelection();
    onChange(value + difference);
  }

  return (
    <Row>
      <IconButton
        icon="remove"
        size={20}
        backgroundColor="backgroundRaised"
        label={t('common.decrease')}
        disabled={value <= min}
        onPress={() => changeValue(-1)}
      />
      <AppText variant="button" align="center" aria-live="polite" style={styles.value}>
        {valueLabel}
      </AppText>
      <IconButton
        icon="add"
        size={20}
        backgroundColor="backgroundRaised"
        label={t('common.increase')}
        disabled={value >= max}
        onPress={() => changeValue(1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 64 },
});
