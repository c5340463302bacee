import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import RemotePhoto from '../../../components/RemotePhoto';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { radii, spacing } from '../../../constants/theme';
import { formatPrice } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { joinDetails } from '../../../utils/text';
import OfferingDetails from '../../profile/OfferingDetails';
import { isRoom, type OwnOffering } from '../ownOfferings';

interface OfferingSummaryProps {
  offering: OwnOffering;
  trailing: ReactNode;
  onPress: () => void;
}

export default function OfferingSummary({ offering, trailing, onPress }: OfferingSummaryProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const details = isRoom(offering)
    ? [t(`codes.category.${offering.type}`), t('common.people', { count: offering.capacity })]
    : [formatDuration(offering.durationMin), t(`codes.locationType.${offering.locationType}`)];

  return (
    <Column gap={spacing.small}>
      <Row>
        <Touchable onPress={onPress} style={styles.heading}>
          {isRoom(offering) && <RemotePhoto photo={offering.photos[0]} style={styles.photo} />}
          <Column grows gap={2}>
            <AppText variant="heading">{offering.name}</AppText>
            <AppText variant="price" color="accent">
              {formatPrice(isRoom(offering) ? offering.hourlyHKD : offering.priceHKD)}
              {isRoom(offering) && (
                <AppText variant="label" color="contentSecondary">
                  {t('profile.hourSuffix')}
                </AppText>
              )}
            </AppText>
            {isRoom(offering) && offering.priceRules.length > 0 && (
              <AppText variant="label" color="contentSecondary">
                {t('prices.ruleCount', { count: offering.priceRules.length })}
              </AppText>
            )}
          </Column>
        </Touchable>
        {trailing}
      </Row>
      <OfferingDetails details={joinDetails(...details)} isInstant={offering.instantBooking} />
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.compact },
  photo: { width: 64, height: 64, borderRadius: radii.button },
});
