import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../../components/ActionButton';
import AppText from '../../../components/AppText';
import BottomSheet from '../../../components/BottomSheet';
import Checkbox from '../../../components/Checkbox';
import Column from '../../../components/Column';
import { useWeekdayFormatter, WEEKDAYS } from '../../../hooks/useWeekdayFormatter';
import { toggleItem } from '../../../utils/lists';

interface CopyHoursSheetProps {
  sourceWeekday: number;
  onCopy: (targetWeekdays: number[]) => void;
  onClose: () => void;
}

export default function CopyHoursSheet({ sourceWeekday, onCopy, onClose }: CopyHoursSheetProps) {
  const { t } = useTranslation();
  const formatWeekday = useWeekdayFormatter();
  const [targetWeekdays, setTargetWeekdays] = useState<number[]>([]);
  const otherWeekdays = WEEKDAYS.filter((weekday) => weekday !== sourceWeekday);

  return (
    <BottomSheet
      title={t('calendar.copyTitle', { day: formatWeekday(sourceWeekday) })}
      onClose={onClose}
      footer={
        <ActionButton
          label={t('calendar.copyHours')}
          disabled={targetWeekdays.length === 0}
          onPress={() => {
            onCopy(targetWeekdays);
            onClose();
          }}
        />
      }
    >
      <AppText color="contentSecondary">{t('calendar.copyMessage')}</AppText>
      <Column>
        <Checkbox
          label={t('calendar.everyDay')}
          isChecked={targetWeekdays.length === otherWeekdays.length}
          onChange={(isChecked) => setTargetWeekdays(isChecked ? otherWeekdays : [])}
        />
        {otherWeekdays.map((weekday) => (
          <Checkbox
            key={weekday}
            label={formatWeekday(weekday)}
            isChecked={targetWeekdays.includes(weekday)}
            onChange={() => setTargetWeekdays(toggleItem(targetWeekdays, weekday))}
          />
        ))}
      </Column>
    </BottomSheet>
  );
}
