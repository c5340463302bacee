import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../components/ActionButton';
import BottomSheet from '../../components/BottomSheet';
import SlotGrid from '../../components/slots/SlotGrid';
import StateView from '../../components/StateView';
import { formatTime } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import type { SlotSelection } from '../../navigation/routes/bookings';
import type { RootScreenProps } from '../../navigation/types';
import { useSlotsQuery } from '../../queries/providers';
import { getLocalDate } from '../../utils/dates';

const MAX_ALTERNATIVES = 4;

interface SlotTakenSheetProps {
  selection: SlotSelection;
  error: unknown;
}

/** Offers the nearest free times on the date of Checkout's slot. */
export default function SlotTakenSheet({ selection, error }: SlotTakenSheetProps) {
  const { providerId, offering } = selection;
  const { start } = selection.slot;
  const { t } = useTranslation();
  const { formatDate, formatError } = useFormatters();
  const navigation = useNavigation<RootScreenProps<'Checkout'>['navigation']>();
  const slotsQuery = useSlotsQuery(providerId, { ...offering, date: getLocalDate(start) });
  const [pickedStart, setPickedStart] = useState<string>();

  const getDistanceMs = (slot: { start: string }) =>
    Math.abs(Date.parse(slot.start) - Date.parse(start));
  const freeSlots = slotsQuery.data?.days[0]?.slots.filter((slot) => getDistanceMs(slot) > 0) ?? [];
  const nearestSlots = [...freeSlots]
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second))
    .slice(0, MAX_ALTERNATIVES);
  const selectedSlot = nearestSlots.find((slot) => slot.start === pickedStart) ?? nearestSlots[0];

  return (
    <BottomSheet onClose={navigation.goBack}>
      <StateView
        isCompact
        icon="time-outline"
        tone="warning"
        title={formatError(error)}
        message={
          selectedSlot
            ? t('checkout.otherTimes', { date: formatDate(start) })
            : t('checkout.notCharged')
        }
      />
      {selectedSlot && (
        <>
          <SlotGrid
            slots={freeSlots.filter((slot) => nearestSlots.includes(slot))}
            selectedStart={selectedSlot.start}
            onSelect={setPickedStart}
            variant="tinted"
          />
          <ActionButton
            label={t('checkout.continueWith', { time: formatTime(selectedSlot.start) })}
            onPress={() => navigation.setParams({ slot: selectedSlot })}
          />
        </>
      )}
      <ActionButton
        variant="text"
        isCompact
        label={t('checkout.chooseAnotherTime')}
        onPress={navigation.goBack}
      />
    </BottomSheet>
  );
}
