import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { isOvernight, type TimeRange } from '../../utils/clockTimes';
import AppText from '../AppText';
import Column from '../Column';
import Icon from '../Icon';
import IconText from '../IconText';
import Row from '../Row';
import Touchable from '../Touchable';
import TimePicker from './TimePicker';
import { changeStartTime } from './timeRange';

interface TimeRangeFieldProps {
  value: TimeRange;
  onChange: (range: TimeRange) => void;
  /** An action at the end of the row. */
  trailing?: ReactNode;
}

/** From and To boxes. Pressing one expands its TimePicker below. */
export default function TimeRangeField({ value, onChange, trailing }: TimeRangeFieldProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const [editedKey, setEditedKey] = useState<keyof TimeRange | null>(null);

  function renderTimeBox(key: keyof TimeRange) {
    const isEdited = key === editedKey;
    return (
      <Touchable
        aria-label={`${t(`form.${key}`)} ${value[key]}`}
        aria-expanded={isEdited}
        onPress={() => {
          Keyboard.dismiss();
          setEditedKey(isEdited ? null : key);
        }}
        style={[styles.box, !isNarrow && styles.singleLine, isEdited && styles.edited]}
      >
        <AppText variant="label" color="contentSecondary">
          {t(`form.${key}`)}
        </AppText>
        <AppText variant={isLargeText ? 'bodyStrong' : 'title'} isTabular>
          {value[key]}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Column gap={spacing.small}>
      <Row gap={6}>
        {renderTimeBox('startTime')}
        {!isLargeText && <Icon name="arrow-forward" color="contentSecondary" />}
        {renderTimeBox('endTime')}
        {trailing}
      </Row>
      {isOvernight(value) && <IconText icon="moon-outline">{t('form.endsNextDay')}</IconText>}
      {editedKey && (
        <TimePicker
          value={value[editedKey]}
          onChange={(time) =>
            onChange(
              editedKey === 'startTime'
                ? changeStartTime(value, time)
                : { ...value, endTime: time },
            )
          }
          onComplete={() => setEditedKey(null)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  box: {
    flex: 1,
    minHeight: 48,
    paddingHorizontal: 10,
    paddingVertical: spacing.tiny,
    borderRadius: radii.field,
    borderWidth: 1.5,
    borderColor: colors.backgroundRaised,
    backgroundColor: colors.backgroundRaised,
  },
  singleLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  edited: { borderColor: colors.accent },
});
