import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import ScrollContent from '../../components/ScrollContent';
import StateView from '../../components/StateView';

/** Replaces the form of an action that the booking no longer allows. */
export default function ClosedActionView(stateProps: ComponentProps<typeof StateView>) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScrollContent>
      <StateView
        {...stateProps}
        action={{ label: t('checkout.viewBooking'), onPress: navigation.goBack }}
      />
    </ScrollContent>
  );
}
