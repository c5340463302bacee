import { useTranslation } from 'react-i18next';

import type { CardResponse } from '../../api/generated';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import ButtonPair from '../../components/ButtonPair';
import ErrorNotice from '../../components/ErrorNotice';
import IconText from '../../components/IconText';
import Notice from '../../components/Notice';
import QueryView from '../../components/QueryView';
import { BlocksSkeleton } from '../../components/Skeleton';
import { useFormatters } from '../../i18n/useFormatters';
import { useCardUsageQuery, useRemoveCardMutation } from '../../queries/payments';
import { joinDetails } from '../../utils/text';

interface RemoveCardSheetProps {
  card: CardResponse;
  onClose: () => void;
}

export default function RemoveCardSheet({ card, onClose }: RemoveCardSheetProps) {
  const { t } = useTranslation();
  const { formatDateTime, formatPaymentMethod } = useFormatters();
  const usageQuery = useCardUsageQuery(card.id);
  const removeMutation = useRemoveCardMutation();

  return (
    <BottomSheet
      title={t('me.cards.removeTitle', { name: formatPaymentMethod(card.brand, card.last4) })}
      onClose={onClose}
      footer={
        <ButtonPair
          secondary={{ label: t('me.cards.keep'), onPress: onClose }}
          primary={{
            label: t('me.cards.remove'),
            variant: 'destructive',
            disabled: !usageQuery.data,
            isLoading: removeMutation.isPending,
            onPress: () => removeMutation.mutate(card.id, { onSuccess: onClose }),
          }}
        />
      }
    >
      <QueryView
        query={usageQuery}
        skeleton={<BlocksSkeleton heights={[42]} isPadded={false} />}
        isCompact
      >
        {({ bookings }) =>
          bookings.length === 0 ? (
            <AppText color="contentSecondary">{t('me.cards.removeMessage')}</AppText>
          ) : (
            <>
              <Notice
                tone="warning"
                icon="warning"
                message={t('me.cards.removeWarning', { count: bookings.length })}
              />
              {bookings.map((booking) => (
                <IconText key={booking.id} icon="calendar-outline" color="contentPrimary">
                  {joinDetails(booking.title, formatDateTime(booking.start))}
                </IconText>
              ))}
            </>
          )
        }
      </QueryView>
      <ErrorNotice error={removeMutation.error} />
    </BottomSheet>
  );
}
