import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ProviderSummary } from '../api/generated';
import type { TextVariant } from '../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

interface ProviderNameProps {
  provider: Pick<ProviderSummary, 'name' | 'verified'>;
  variant?: TextVariant;
}

export default function ProviderName({ provider, variant = 'button' }: ProviderNameProps) {
  const { t } = useTranslation();

  return (
    <Row gap={6} style={styles.name}>
      <AppText variant={variant} numberOfLines={2} style={styles.name}>
        {provider.name}
      </AppText>
      {provider.verified && (
        <View accessible role="img" aria-label={t('common.verified')}>
          <Icon name="check-decagram" size={17} color="statusInfo" />
        </View>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
