import { useTranslation } from 'react-i18next';

import BottomSheet from './BottomSheet';
import MonthCalendar from './MonthCalendar';

interface DateSheetProps {
  date: string;
  onChange: (date: string) => void;
  onClose: () => void;
}

export default function DateSheet({ date, onChange, onClose }: DateSheetProps) {
  const { t } = useTranslation();

  return (
    <BottomSheet title={t('common.chooseDate')} onClose={onClose}>
      <MonthCalendar
        selectedDate={date}
        onSelectDate={(selectedDate) => {
          onChange(selectedDate);
          onClose();
        }}
      />
    </BottomSheet>
  );
}
