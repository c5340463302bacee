import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../components/ActionButton';
import BottomSheet from '../../components/BottomSheet';
import StateView from '../../components/StateView';

interface HoldExpiredSheetProps {
  isOffer: boolean;
  onHoldAgain: () => void;
}

export default function HoldExpiredSheet({ isOffer, onHoldAgain }: HoldExpiredSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <BottomSheet onClose={navigation.goBack}>
      <StateView
        isCompact
        icon="timer-outline"
        tone="warning"
        title={t('errors.hold_expired')}
        message={t('checkout.notCharged')}
      />
      <ActionButton label={t('checkout.holdAgain')} onPress={onHoldAgain} />
      <ActionButton
        variant="text"
        isCompact
        label={t(isOffer ? 'offers.backToChat' : 'checkout.chooseAnotherTime')}
        onPress={navigation.goBack}
      />
    </BottomSheet>
  );
}
