import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Attendee } from '../../../api/generated';
import ActionButton from '../../../components/ActionButton';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import Notice from '../../../components/Notice';
import { QueryPlaceholder } from '../../../components/QueryView';
import Row from '../../../components/Row';
import ScrollContent from '../../../components/ScrollContent';
import SegmentedControl from '../../../components/SegmentedControl';
import { BlocksSkeleton } from '../../../components/Skeleton';
import TextField from '../../../components/TextField';
import { spacing, typography } from '../../../constants/theme';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useFormatters } from '../../../i18n/useFormatters';
import { useVenueEventQuery } from '../../../queries/venueEvents';
import { MAX_NAME_LENGTH } from '../../../utils/validation';
import AttendeeList from '../venue/AttendeeList';
import AttendeeRow from '../venue/AttendeeRow';
import CountBar from '../venue/CountBar';
import CameraScanner from './CameraScanner';
import ScanResult from './ScanResult';
import { useCheckIn } from './useCheckIn';

const MODES = ['camera', 'code', 'name'] as const;

interface CheckInPanelProps {
  eventId: string;
  onChangeEvent?: () => void;
}

export default function CheckInPanel({ eventId, onChangeEvent }: CheckInPanelProps) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const isOnline = useIsOnline();
  const eventQuery = useVenueEventQuery(eventId);
  const checkIn = useCheckIn(eventId);
  const [mode, setMode] = useState<(typeof MODES)[number]>('camera');
  const [typedCode, setTypedCode] = useState('');
  const event = eventQuery.data;
  const isChecking = checkIn.pendingCode !== undefined;

  function dismissResult() {
    // An unknown code is probably mistyped, so it stays for correction.
    if (checkIn.result && checkIn.result.outcome !== 'unknown') {
      setTypedCode('');
    }
    checkIn.dismissResult();
  }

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
      <Card padding={spacing.compact} gap={spacing.small} onPress={onChangeEvent}>
        <Row>
          <Column grows>
            <AppText variant="bodyStrong">{event.title}</AppText>
            <AppText variant="caption" color="contentSecondary">
              {formatPeriod(event)}
            </AppText>
          </Column>
          {onChangeEvent && <Icon name="chevron-down" size={18} color="contentSecondary" />}
        </Row>
        <CountBar
          label={t('door.admitted')}
          count={event.admittedCount}
          maxCount={event.soldCount}
          color="statusSuccess"
        />
      </Card>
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
            <>
              <TextField
                label={t('door.code')}
                hint={t('door.codeHint')}
                placeholder="XXXX-XXXX-XXXX"
                value={typedCode}
                onChangeText={setTypedCode}
                onSubmitEditing={() => checkIn.checkCode(typedCode)}
                autoCapitalize="characters"
                autoCorrect={false}
                autoFocus
                enterKeyHint="go"
                maxLength={MAX_NAME_LENGTH}
                style={styles.codeInput}
              />
              <ActionButton
                label={t('door.checkCode')}
                isLoading={isChecking}
                disabled={!isOnline || !typedCode.trim()}
                onPress={() => checkIn.checkCode(typedCode)}
              />
            </>
          )}
        </ScrollContent>
      )}
      {(checkIn.result || checkIn.error) && (
        <ScanResult checkIn={checkIn} onDismiss={dismissResult} />
      )}
    </>
  );
}

export function CheckInSkeleton() {
  return <BlocksSkeleton heights={[100, 40, 420]} />;
}

const styles = StyleSheet.create({
  codeInput: { fontSize: typography.title.fontSize, letterSpacing: 2 },
});
