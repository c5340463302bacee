import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useServices } from '../../services/context';
import AppText from '../AppText';
import Column from '../Column';
import Row from '../Row';
import Touchable from '../Touchable';

const HOURS = Array.from({ length: 24 }, (_, hour) => String(hour).padStart(2, '0'));
const MINUTES = ['00', '15', '30', '45'];

interface TimePickerProps {
  /** `HH:mm`. */
  value: string;
  onChange: (time: string) => void;
  /** Called after the minutes have been chosen. */
  onComplete?: () => void;
}

/** A grid of hours and minutes. It opens no modal, so it also works inside a BottomSheet. */
export default function TimePicker({ value, onChange, onComplete }: TimePickerProps) {
  const { t } = useTranslation();
  const [selectedHour, selectedMinute] = value.split(':');

  return (
    <Column gap={spacing.compact}>
      <Row role="radiogroup" aria-label={t('form.hour')} gap={spacing.tiny} wraps>
        {HOURS.map((hour) => (
          <TimeCell
            key={hour}
            label={hour}
            isSelected={hour === selectedHour}
            onPress={() => onChange(`${hour}:${selectedMinute}`)}
          />
        ))}
      </Row>
      <Row role="radiogroup" aria-label={t('form.minute')} gap={spacing.tiny}>
        {MINUTES.map((minute) => (
          <TimeCell
            key={minute}
            label={`:${minute}`}
            isSelected={minute === selectedMinute}
            onPress={() => {
              onChange(`${selectedHour}:${minute}`);
              onComplete?.();
            }}
          />
        ))}
      </Row>
    </Column>
  );
}

interface TimeCellProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

function TimeCell({ label, isSelected, onPress }: TimeCellProps) {
  const { haptics } = useServices();
  const flexBasis = useIsLargeText() ? '22%' : '14.5%';

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        haptics.playSelection();
        onPress();
      }}
      style={[styles.cell, { flexBasis }, isSelected && styles.selected]}
    >
      <AppText variant="bodyStrong" color={isSelected ? 'onAccent' : 'contentPrimary'} isTabular>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.backgroundRaised,
  },
  selected: { backgroundColor: colors.accent },
});
