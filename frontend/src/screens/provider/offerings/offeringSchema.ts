import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { BusinessResponse } from '../../../api/generated';
import { createRequiredTextSchema } from '../../../utils/validation';
import type { OwnOffering } from '../ownOfferings';

export const PRICE_RANGE_HKD = { min: 1, max: 1_000_000 };

export interface OfferingFormProps {
  business: BusinessResponse;
  /** Not yet in business if the offering is new. */
  offeringId: string;
  onSaved: () => void;
}

/** The fields that services and rooms share. */
export function createOfferingSchema(t: TFunction) {
  return z.object({
    name: createRequiredTextSchema(t),
    instantBooking: z.boolean(),
    bufferMin: z.number(),
    accessInstructions: z.string(),
    active: z.boolean(),
  });
}

export type OfferingValues = z.input<ReturnType<typeof createOfferingSchema>>;

export function getOfferingDefaults(offering: OwnOffering | undefined): OfferingValues {
  return {
    name: offering?.name ?? '',
    instantBooking: offering?.instantBooking ?? true,
    bufferMin: offering?.bufferMin ?? 0,
    accessInstructions: offering?.accessInstructions ?? '',
    active: offering?.active ?? true,
  };
}
