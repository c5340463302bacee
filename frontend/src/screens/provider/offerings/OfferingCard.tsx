import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Divider, Switch } from 'react-native-paper';

import Card from '../../../components/Card';
import ErrorNotice from '../../../components/ErrorNotice';
import LinkButton from '../../../components/LinkButton';
import Row from '../../../components/Row';
import StatusTag from '../../../components/StatusTag';
import { spacing } from '../../../constants/theme';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useSetOfferingActiveMutation } from '../../../queries/business';
import { isRoom, type OwnOffering } from '../ownOfferings';
import OfferingSummary from './OfferingSummary';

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

  function openEditor() {
    navigation.navigate('OfferingEditor', params);
  }

  return (
    <Card>
      <OfferingSummary
        offering={offering}
        onPress={openEditor}
        trailing={
          <Switch
            aria-label={t('offerings.activeLabel', { name: offering.name })}
            value={isActive}
            disabled={!isOnline}
            onValueChange={(active: boolean) => activeMutation.mutate(active)}
          />
        }
      />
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
        <LinkButton icon="create-outline" label={t('common.edit')} onPress={openEditor} />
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
