import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';

import type { ProviderSummary } from '../api/generated';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { NO_BREAK_SPACE, preventNameBreaks } from '../utils/text';
import AppText, { type AppTextProps } from './AppText';
import Icon from './Icon';

interface ProviderNameProps extends AppTextProps {
  provider: Pick<ProviderSummary, 'name' | 'verified'>;
}

/** The verified badge is part of the text, so that it follows the last word of a wrapped name. */
export default function ProviderName({ provider, ...textProps }: ProviderNameProps) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();

  return (
    <AppText
      aria-label={provider.verified ? `${provider.name}, ${t('common.verified')}` : undefined}
      variant="button"
      numberOfLines={isLargeText ? 3 : 2}
      lineBreakStrategyIOS="standard"
      style={styles.name}
      {...textProps}
    >
      <Text>{preventNameBreaks(provider.name)}</Text>
      {provider.verified && (
        <>
          {NO_BREAK_SPACE}
          <Icon name="check-decagram" size={17} color="statusInfo" />
        </>
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
});
