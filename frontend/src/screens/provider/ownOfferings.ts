import type { BusinessResponse, OwnRoom, OwnService } from '../../api/generated';

export type OwnOffering = OwnService | OwnRoom;

export function isRoom(offering: OwnOffering): offering is OwnRoom {
  return 'hourlyHKD' in offering;
}

export function listOfferings(
  business: BusinessResponse,
  { isArchived = false } = {},
): OwnOffering[] {
  return [...business.services, ...business.rooms].filter(
    (offering) => offering.isArchived === isArchived,
  );
}

export function getShortestSessionMin(offering: OwnOffering): number {
  return isRoom(offering) ? offering.minHours * 60 : offering.durationMin;
}
