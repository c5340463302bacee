import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Divider, Switch } from 'react-native-paper';

import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import ErrorNotice from '../../../components/ErrorNotice';
import LinkButton from '../../../components/LinkButton';
import RemotePhoto from '../../../components/RemotePhoto';
import Row from '../../../components/Row';
import StatusTag from '../../../components/StatusTag';
import { radii, spacing } from '../../../constants/theme';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { formatPrice } from '../../../i18n/formatters';
import { useFormatters } from '../../../i18n/useFormatters';
import { useSetOfferingActiveMutation } from '../../../queries/business';
import { joinDetails } from '../../../utils/text';
import OfferingDetails from '../../profile/OfferingDetails';
import RoomHeading from '../../profile/RoomHeading';
import { isRoom, type OwnOffering } from '../ownOfferings';

interface OfferingCardProps {
  offering: OwnOffering;
  onRemove: () => void;
}

export default function OfferingCard({ offering, onRemove }: OfferingCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const activeMutation = useSetOfferingActiveMutation(offering.id);
  const isActive = activeMutation.isPending ? activeMutation.variables : offering.active;
  const params = { offeringId: offering.id };

  return (
    <Card>
      <Row gap={spacing.compact}>
        <OfferingSummary offering={offering} />
        <Switch
          aria-label={t('offerings.activeLabel', { name: offering.name })}
          value={isActive}
          disabled={!isOnline}
          onValueChange={(active: boolean) => activeMutation.mutate(active)}
        />
      </Row>
      {!(isActive && offering.hasHours) && (
        <Row wraps>
          {!isActive && <StatusTag tone="neutral" icon="eye-off" label={t('offerings.hidden')} />}
          {!offering.hasHours && (
            <StatusTag tone="warning" icon="time" label={t('offerings.noHours')} />
          )}
        </Row>
      )}
      <ErrorNotice error={activeMutation.error} />
      <Divider />
      <Row gap={spacing.small} justify="space-between" wraps>
        <LinkButton
          icon="create-outline"
          label={t('common.edit')}
          onPress={() => navigation.navigate('OfferingEditor', params)}
        />
        <LinkButton
          icon="calendar-outline"
          label={t('offerings.hours')}
          onPress={() => navigation.navigate('ProviderCalendar', params)}
        />
        {isRoom(offering) && (
          <LinkButton
            icon="pricetag-outline"
            label={t('prices.link')}
            onPress={() => navigation.navigate('PriceRules', params)}
          />
        )}
        <LinkButton
          icon="trash-outline"
          color="contentSecondary"
          label={t('offerings.remove')}
          disabled={!isOnline}
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}

function OfferingSummary({ offering }: { offering: OwnOffering }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();

  return isRoom(offering) ? (
    <>
      <RemotePhoto photo={offering.photos[0]} style={styles.photo} />
      <Column grows>
        <RoomHeading room={offering} />
      </Column>
    </>
  ) : (
    <Column grows gap={2}>
      <AppText variant="heading">{offering.name}</AppText>
      <OfferingDetails
        details={joinDetails(
          formatDuration(offering.durationMin),
          t(`codes.locationType.${offering.locationType}`),
        )}
        isInstant={offering.instantBooking}
      />
      <AppText variant="price" color="accent">
        {formatPrice(offering.priceHKD)}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  photo: { width: 72, height: 72, borderRadius: radii.button },
});
