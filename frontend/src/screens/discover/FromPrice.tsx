import { Trans } from 'react-i18next';

import type { ProviderCard } from '../../api/generated';
import AppText from '../../components/AppText';
import { formatPrice } from '../../i18n/formatters';

export default function FromPrice({ provider }: { provider: ProviderCard }) {
  return (
    <AppText variant="price" color="accent">
      <Trans
        i18nKey={`discover.fromPrice.${provider.kind}`}
        values={{ price: formatPrice(provider.fromPriceHKD) }}
        components={{ small: <AppText variant="label" color="contentSecondary" /> }}
      />
    </AppText>
  );
}
