import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ServiceResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import Column from '../../components/Column';
import OptionRow from '../../components/OptionRow';
import Row from '../../components/Row';
import { spacing } from '../../constants/theme';
import { formatPrice } from '../../i18n/formatters';
import { useFormatters } from '../../i18n/useFormatters';
import { joinDetails } from '../../utils/text';
import OfferingDetails from './OfferingDetails';

interface ServiceOptionProps {
  service: ServiceResponse;
  isSelected: boolean;
  onPress: () => void;
}

export default function ServiceOption({ service, isSelected, onPress }: ServiceOptionProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const location =
    service.locationType !== 'provider' && t(`codes.locationType.${service.locationType}`);

  return (
    <OptionRow isSelected={isSelected} onPress={onPress}>
      <Row gap={spacing.tiny} stacksOnLargeText style={styles.content}>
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
      </Row>
    </OptionRow>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
