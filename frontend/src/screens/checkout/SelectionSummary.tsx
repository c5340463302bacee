import type { SlotSelection } from '../../navigation/routes/bookings';
import { useProviderQuery } from '../../queries/providers';
import CheckoutSummary from './CheckoutSummary';

/** Summarises a slot that has no hold, from the profile on which it was selected. */
export default function SelectionSummary({ selection }: { selection: SlotSelection }) {
  const { providerId, offering, slot } = selection;
  const provider = useProviderQuery(providerId).data;
  const service = provider?.services.find(({ id }) => id === offering.serviceId);
  const room = provider?.rooms.find(({ id }) => id === offering.roomId);
  const title = (service ?? room)?.name;

  if (!provider || !title) {
    return null;
  }
  return (
    <CheckoutSummary
      purchase={{
        ...slot,
        title,
        provider,
        photo: room?.photos[0] ?? provider.photo,
        locationType: service?.locationType ?? 'provider',
      }}
    />
  );
}
