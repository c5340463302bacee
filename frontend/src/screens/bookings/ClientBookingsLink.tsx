import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import { spacing } from '../../constants/theme';
import { useBusinessQuery } from '../../queries/business';

/** The tab lists what the user has booked, so a provider needs a link to what clients booked. */
export default function ClientBookingsLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const business = useBusinessQuery().data;

  if (!business) {
    return null;
  }
  return (
    <View style={styles.link}>
      <ListGroup>
        <ListRow
          icon="briefcase-outline"
          color="accent"
          title={t('dashboard.bookings')}
          onPress={() => navigation.navigate('ProviderBookings')}
        />
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  link: { paddingBottom: spacing.compact },
});
