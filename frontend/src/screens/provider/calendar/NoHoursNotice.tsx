import { useTranslation } from 'react-i18next';

import ErrorNotice from '../../../components/ErrorNotice';
import Notice from '../../../components/Notice';
import { useLoadCalendarMutation } from '../../../queries/calendar';
import type { OwnOffering } from '../ownOfferings';
import type { WeeklyRange } from './weeklyHours';

interface NoHoursNoticeProps {
  /** Another offering that has hours. */
  sourceOffering: OwnOffering | undefined;
  onCopy: (ranges: WeeklyRange[]) => void;
}

/** Offers to copy the hours of sourceOffering, or else explains how to enter the first ones. */
export default function NoHoursNotice({ sourceOffering, onCopy }: NoHoursNoticeProps) {
  const { t } = useTranslation();
  const loadMutation = useLoadCalendarMutation();

  if (!sourceOffering) {
    return <Notice tone="info" icon="time-outline" message={t('calendar.noHours')} />;
  }
  return (
    <>
      <Notice
        tone="info"
        icon="copy-outline"
        message={t('calendar.reuseHours', { name: sourceOffering.name })}
        action={{
          label: t('calendar.copyHours'),
          disabled: loadMutation.isPending,
          onPress: () =>
            loadMutation.mutate(sourceOffering.id, { onSuccess: ({ rules }) => onCopy(rules) }),
        }}
      />
      <ErrorNotice error={loadMutation.error} />
    </>
  );
}
