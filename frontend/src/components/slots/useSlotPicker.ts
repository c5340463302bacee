import { useState } from 'react';

import { useCurrentTime } from '../../hooks/useCurrentTime';
import { type OfferingSelection, useSlotsQuery } from '../../queries/providers';
import { addLocalDays, countLocalDays, getLocalDate } from '../../utils/dates';

const DAYS_PER_PAGE = 7;

interface SlotPickerOptions {
  providerId: string;
  offering: OfferingSelection;
  movedBookingId?: string;
  initialDate?: string;
  initialStart?: string;
}

export type SlotPickerState = ReturnType<typeof useSlotPicker>;

/** The selected slot is looked up in the live listing, so a slot that is taken deselects itself. */
export function useSlotPicker({
  providerId,
  offering,
  movedBookingId,
  initialDate,
  initialStart,
}: SlotPickerOptions) {
  const today = getLocalDate(useCurrentTime());

  function getPageIndex(date: string): number {
    return Math.max(0, Math.floor(countLocalDays(today, date) / DAYS_PER_PAGE));
  }

  const [pageIndex, setPageIndex] = useState(getPageIndex(initialDate ?? today));
  const [pickedDate, setPickedDate] = useState(initialDate);
  const [pickedStart, setPickedStart] = useState(initialStart);
  const firstDate = addLocalDays(today, pageIndex * DAYS_PER_PAGE);
  const slotsQuery = useSlotsQuery(
    providerId,
    { ...offering, date: firstDate, days: DAYS_PER_PAGE },
    movedBookingId,
  );

  const days = slotsQuery.data?.days ?? [];
  const day =
    days.find(({ date }) => date === pickedDate) ?? days.find(({ slots }) => slots.length > 0);

  return {
    providerId,
    offering,
    slotsQuery,
    pageIndex,
    date: day?.date ?? firstDate,
    slots: day?.slots ?? [],
    slot: day?.slots.find(({ start }) => start === pickedStart),
    selectPage: setPageIndex,
    selectStart: setPickedStart,
    selectDate(date: string) {
      setPickedDate(date);
      setPageIndex(getPageIndex(date));
    },
  };
}
