import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Attendee } from '../../../api/generated';
import ActionButton from '../../../components/ActionButton';
import Notice from '../../../components/Notice';
import { QueryPlaceholder } from '../../../components/QueryView';
import ScrollContent from '../../../components/ScrollContent';
import SegmentedControl from '../../../components/SegmentedControl';
import { BlocksSkeleton } from '../../../components/Skeleton';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useVenueEventQuery } from '../../../queries/venueEvents';
import AttendeeList from '../venue/AttendeeList';
import AttendeeRow from '../venue/AttendeeRow';
import CameraScanner from './CameraScanner';
import CodeEntry from './CodeEntry';
import DoorSummary from './DoorSummary';
import ScanResult from './ScanResult';
import { useCheckIn } from './useCheckIn';

const MODES = ['camera', 'code', 'name'] as const;

interface CheckInPanelProps {
  eventId: string;
  onChangeEvent?: () => void;
}

export default function CheckInPanel({ eventId, onChangeEvent }: CheckInPanelProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const eventQuery = useVenueEventQuery(eventId);
  const checkIn = useCheckIn(eventId);
  const [mode, setMode] = useState<(typeof MODES)[number]>('camera');
  const event = eventQuery.data;
  const isChecking = checkIn.pendingCode !== undefined;

  function renderAttendee(attendee: Attendee) {
    const admitButton = (
      <ActionButton
        isCompact
        variant="outlined"
        label={t('door.admit')}
        isLoading={checkIn.pendingCode === attendee.code}
        disabled={!isOnline}
        onPress={() => checkIn.checkCode(attendee.code)}
      />
    );
    return <AttendeeRow attendee={attendee} action={attendee.status === 'valid' && admitButton} />;
  }

  if (!event) {
    return <QueryPlaceholder query={eventQuery} skeleton={<CheckInSkeleton />} />;
  }
  const header = (
    <>
      <DoorSummary event={event} onChangeEvent={onChangeEvent} />
      <SegmentedControl
        options={MODES.map((value) => ({ value, label: t(`door.mode.${value}`) }))}
        value={mode}
        onChange={setMode}
      />
    </>
  );

  return (
    <>
      {mode === 'name' ? (
        <AttendeeList eventId={eventId} renderAttendee={renderAttendee}>
          {header}
        </AttendeeList>
      ) : (
        <ScrollContent>
          {!isOnline && (
            <Notice tone="warning" icon="cloud-offline-outline" message={t('door.offline')} />
          )}
          {header}
          {mode === 'camera' ? (
            <CameraScanner isChecking={isChecking} onScan={checkIn.checkCameraCode} />
          ) : (
            <CodeEntry checkIn={checkIn} />
          )}
        </ScrollContent>
      )}
      {(checkIn.result || checkIn.error) && <ScanResult checkIn={checkIn} />}
    </>
  );
}

export function CheckInSkeleton() {
  return <BlocksSkeleton heights={[100, 40, 420]} />;
}
