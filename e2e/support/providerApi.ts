import {
  confirmBooking,
  createHold,
  getProvider,
  listSlots,
  searchProviders,
} from '../../frontend/src/api/generated';
import type { Client } from '../../frontend/src/api/generated/client';

export async function findProvider(client: Client, text: string) {
  const search = await searchProviders({ client, query: { text } });
  const profile = await getProvider({ client, path: { provider_id: search.data.items[0]!.id } });
  return profile.data;
}

/** Returns the `HH:mm` starts that a client is offered for the provider's first service or room. */
export async function listStartTimes(client: Client, providerName: string, date: string) {
  const { id, services, rooms } = await findProvider(client, providerName);
  const query = { serviceId: services[0]?.id, roomId: rooms[0]?.id, date };
  const response = await listSlots({ client, path: { provider_id: id }, query });
  return response.data.days[0]!.slots.map((slot) => slot.start.slice(11, 16));
}

/** Books the provider's first service, or its first room for one hour. */
export async function bookFirstOffering(client: Client, providerName: string, start: string) {
  const { services, rooms } = await findProvider(client, providerName);
  const offering = rooms[0] ? { roomId: rooms[0].id, hours: 1 } : { serviceId: services[0]!.id };
  const hold = await createHold({ client, body: { ...offering, start } });
  await confirmBooking({
    client,
    path: { booking_id: hold.data.id },
    body: { paymentMethod: { type: 'wallet', token: `wallet:visa:4242:${hold.data.id}` } },
  });
}
