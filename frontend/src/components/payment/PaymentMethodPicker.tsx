import { type RefObject, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { useFormatters } from '../../i18n/useFormatters';
import Column from '../Column';
import ErrorNotice from '../ErrorNotice';
import Icon from '../Icon';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import { BlocksSkeleton } from '../Skeleton';
import AddCardSheet from './AddCardSheet';
import { type PaymentChoice, WALLET_OPTION_ID } from './usePaymentChoice';

interface PaymentMethodPickerProps {
  choice: PaymentChoice;
  /** The picker's parent, which scrolls to it after a decline. */
  scrollViewRef?: RefObject<ScrollView | null>;
}

export default function PaymentMethodPicker({ choice, scrollViewRef }: PaymentMethodPickerProps) {
  const { t } = useTranslation();
  const { formatPaymentMethod } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [offsetY, setOffsetY] = useState<number>();
  const { cardsQuery, isDeclined } = choice;
  const options = [...(cardsQuery.data ?? []), { id: WALLET_OPTION_ID, brand: null, last4: null }];

  useEffect(() => {
    if (isDeclined && offsetY !== undefined) {
      scrollViewRef?.current?.scrollTo({ y: offsetY });
    }
  }, [isDeclined, offsetY, scrollViewRef]);

  if (cardsQuery.isLoading) {
    return <BlocksSkeleton heights={[158]} isPadded={false} />;
  }
  return (
    <Column gap={spacing.small} onLayout={(event) => setOffsetY(event.nativeEvent.layout.y)}>
      <ErrorNotice error={cardsQuery.error} onRetry={cardsQuery.refetch} />
      <ListGroup>
        {options.map(({ id, brand, last4 }) => (
          <ListRow
            key={id}
            title={formatPaymentMethod(brand, last4)}
            leading={
              <View style={[styles.icon, styles.raised]}>
                <Icon name={brand ? 'card' : 'wallet'} size={18} />
              </View>
            }
            isSelected={id === choice.optionId}
            onPress={() => choice.selectOption(id)}
          />
        ))}
        <ListRow
          title={t('payment.addCard')}
          color="accent"
          leading={
            <View style={styles.icon}>
              <Icon name="add-circle-outline" size={22} color="accent" />
            </View>
          }
          trailing={null}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      {isSheetOpen && (
        <AddCardSheet
          onSaved={(card) => choice.selectOption(card.id)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  icon: { width: 40, height: 28, alignItems: 'center', justifyContent: 'center', borderRadius: 6 },
  raised: { backgroundColor: colors.backgroundRaised },
});
