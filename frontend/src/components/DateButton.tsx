import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import DateSheet from './DateSheet';
import MenuButton from './MenuButton';
import { useFormatters } from '../i18n/useFormatters';

interface DateButtonProps {
  date: string;
  onChange: (date: string) => void;
}

export default function DateButton({ date, onChange }: DateButtonProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <MenuButton
        icon="calendar-outline"
        label={formatDate(date)}
        hint={t('common.chooseDate')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <DateSheet date={date} onChange={onChange} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
