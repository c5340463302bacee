import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OfferResponse } from '../../api/generated';
import ActionButton from '../../components/ActionButton';
import ButtonPair from '../../components/ButtonPair';
import ConfirmSheet from '../../components/ConfirmSheet';
import IconText from '../../components/IconText';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useCloseOfferMutation } from '../../queries/offers';
import type { OfferStatus } from './offerStatus';

interface OfferActionsProps {
  offer: OfferResponse;
  text: string | null;
  status: OfferStatus;
  peerId: string;
  isOwn: boolean;
  isThreadOpen: boolean;
}

export default function OfferActions(props: OfferActionsProps) {
  const { offer, text, status, peerId, isOwn, isThreadOpen } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { bookingId } = offer;

  if (status === 'open') {
    return <OpenOfferActions {...props} />;
  }
  if (bookingId) {
    return (
      <ActionButton
        variant="tonal"
        isCompact
        label={t('checkout.viewBooking')}
        onPress={() => navigation.navigate('BookingDetail', { bookingId })}
      />
    );
  }
  if (isOwn && isThreadOpen && status !== 'undelivered') {
    return (
      <ActionButton
        variant="tonal"
        isCompact
        label={t('offers.sendAgain')}
        onPress={() =>
          navigation.navigate('OfferEditor', { userId: peerId, previousOffer: { ...offer, text } })
        }
      />
    );
  }
  return null;
}

function OpenOfferActions({ offer, peerId, isOwn }: OfferActionsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isConfirming, setIsConfirming] = useState(false);
  const closeAction = isOwn ? 'withdraw' : 'decline';
  const closeMutation = useCloseOfferMutation(closeAction, peerId);
  const buttonProps = { isCompact: true, disabled: !isOnline };
  const closeButtonProps = {
    ...buttonProps,
    label: t(`offers.${closeAction}`),
    onPress() {
      closeMutation.reset();
      setIsConfirming(true);
    },
  };

  return (
    <>
      {isOwn ? (
        <ActionButton variant="tonal" {...closeButtonProps} />
      ) : (
        <ButtonPair
          secondary={closeButtonProps}
          primary={{
            ...buttonProps,
            label: t('offers.accept'),
            onPress: () => navigation.navigate('Checkout', { offerId: offer.id }),
          }}
        />
      )}
      {!isOnline && (
        <IconText icon="cloud-offline-outline" iconColor="statusWarning">
          {t('offers.offlineReason')}
        </IconText>
      )}
      {isConfirming && (
        <ConfirmSheet
          title={t(`offers.confirm.${closeAction}.title`)}
          message={t(`offers.confirm.${closeAction}.message`)}
          closeLabel={t('offers.keep')}
          error={closeMutation.error}
          action={{
            variant: 'destructive',
            label: t(`offers.confirm.${closeAction}.action`),
            isLoading: closeMutation.isPending,
            onPress: () => closeMutation.mutate(offer.id),
          }}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
