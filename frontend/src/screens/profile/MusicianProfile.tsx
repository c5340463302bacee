import { useState } from 'react';

import type { ProviderProfile, ServiceResponse } from '../../api/generated';
import Column from '../../components/Column';
import SlotPicker from '../../components/slots/SlotPicker';
import { useSlotPicker } from '../../components/slots/useSlotPicker';
import { spacing } from '../../constants/theme';
import { formatPrice } from '../../i18n/formatters';
import BookingBar from './BookingBar';
import ProfileLayout from './ProfileLayout';
import ServiceOption from './ServiceOption';

interface MusicianProfileProps {
  provider: ProviderProfile;
  initialService: ServiceResponse;
  initialDate?: string;
}

export default function MusicianProfile({
  provider,
  initialService,
  initialDate,
}: MusicianProfileProps) {
  const [serviceId, setServiceId] = useState(initialService.id);
  const selectedService = provider.services.find(({ id }) => id === serviceId) ?? initialService;
  const picker = useSlotPicker({
    providerId: provider.id,
    offering: { serviceId: selectedService.id },
    initialDate,
  });

  return (
    <ProfileLayout
      provider={provider}
      actionBar={
        <BookingBar
          provider={provider}
          picker={picker}
          listedPrice={formatPrice(selectedService.priceHKD)}
          isInstant={selectedService.instantBooking}
        />
      }
    >
      <Column role="radiogroup" gap={spacing.small}>
        {provider.services.map((service) => (
          <ServiceOption
            key={service.id}
            service={service}
            isSelected={service.id === selectedService.id}
            onPress={() => setServiceId(service.id)}
          />
        ))}
      </Column>
      <SlotPicker picker={picker} />
    </ProfileLayout>
  );
}
