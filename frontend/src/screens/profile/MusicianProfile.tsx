import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProviderProfile, ServiceResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import OptionRow from '../../components/OptionRow';
import SlotPicker from '../../components/slots/SlotPicker';
import { useSlotPicker } from '../../components/slots/useSlotPicker';
import { spacing } from '../../constants/theme';
import { formatPrice } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/text';
import BookingBar from './BookingBar';
import OfferingDetails from './OfferingDetails';
import ProfileLayout from './ProfileLayout';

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
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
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
        {provider.services.map((service) => {
          const isSelected = service.id === selectedService.id;
          const location =
            service.locationType !== 'provider' && t(`codes.locationType.${service.locationType}`);
          return (
            <OptionRow
              key={service.id}
              isSelected={isSelected}
              onPress={() => setServiceId(service.id)}
            >
              <Column grows>
                <AppText variant="bodyStrong">{service.name}</AppText>
                <OfferingDetails
                  details={joinDetails(formatDuration(service.durationMin), location)}
                  isInstant={service.instantBooking}
                />
              </Column>
              <AppText variant="price" color={isSelected ? 'accent' : 'contentPrimary'}>
                {formatPrice(service.priceHKD)}
              </AppText>
            </OptionRow>
          );
        })}
      </Column>
      <SlotPicker picker={picker} />
    </ProfileLayout>
  );
}
