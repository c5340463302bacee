import { useTranslation } from 'react-i18next';

import type { ProviderKind } from '../../api/generated';
import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import Column from '../../components/Column';
import FieldError from '../../components/FieldError';
import Row from '../../components/Row';
import TextField from '../../components/TextField';
import { spacing } from '../../constants/theme';
import { formatPrice } from '../../i18n/formatters';
import { extractDigits } from '../../utils/text';
import type { PriceRange } from './labels';

const SUGGESTED_MAXIMUMS_HKD = { musician: [300, 500, 1000, 5000], venue: [100, 150, 250, 500] };

interface PriceFilterProps {
  kind: ProviderKind;
  range: PriceRange;
  isInverted: boolean;
  onChange: (changes: Partial<PriceRange>) => void;
}

export default function PriceFilter({ kind, range, isInverted, onChange }: PriceFilterProps) {
  const { t } = useTranslation();

  return (
    <>
      <AppText color="contentSecondary">{t(`discover.priceBasis.${kind}`)}</AppText>
      <Row wraps>
        {SUGGESTED_MAXIMUMS_HKD[kind].map((maxPriceHKD) => (
          <Chip
            key={maxPriceHKD}
            role="radio"
            label={t('discover.upToPrice', { price: formatPrice(maxPriceHKD) })}
            isSelected={!range.minPriceHKD && range.maxPriceHKD === maxPriceHKD}
            onPress={() => onChange({ minPriceHKD: null, maxPriceHKD })}
          />
        ))}
      </Row>
      <Row gap={spacing.compact}>
        {(['minPriceHKD', 'maxPriceHKD'] as const).map((bound) => (
          <Column key={bound} grows>
            <TextField
              label={t(`discover.${bound}`)}
              placeholder="HK$"
              inputMode="numeric"
              maxLength={6}
              value={String(range[bound] ?? '')}
              onChangeText={(text) => onChange({ [bound]: Number(extractDigits(text)) || null })}
            />
          </Column>
        ))}
      </Row>
      <FieldError message={isInverted ? t('discover.priceRangeInverted') : undefined} />
    </>
  );
}
