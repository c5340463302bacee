import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ProviderProfile } from '../../api/generated';
import type { SlotPickerState } from '../../components/slots/useSlotPicker';
import SummaryActionBar from '../../components/SummaryActionBar';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatPrice } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { useSessionStore } from '../../store/sessionStore';

interface BookingBarProps {
  provider: ProviderProfile;
  picker: SlotPickerState;
  /** Shown until a slot, which has its own price, is selected. */
  listedPrice: string;
  isInstant: boolean;
}

export default function BookingBar({ provider, picker, listedPrice, isInstant }: BookingBarProps) {
  const { t } = useTranslation();
  const { formatPeriod } = useFormatters();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isOwnProfile = useSessionStore((session) => session.accountId === provider.userId);
  const { providerId, offering, slot } = picker;

  function getCaption(): string {
    if (isOwnProfile) {
      return t('errors.self_booking');
    }
    if (!isOnline) {
      return t('profile.offlineReason');
    }
    return slot ? formatPeriod(slot) : t('profile.pickTime');
  }

  return (
    <SummaryActionBar
      title={slot ? formatPrice(slot.priceHKD) : listedPrice}
      caption={getCaption()}
      action={{
        label: t(isInstant ? 'profile.bookNow' : 'profile.request'),
        disabled: !slot || !isOnline || isOwnProfile,
        onPress: () => slot && navigation.navigate('Checkout', { providerId, offering, slot }),
      }}
    />
  );
}
