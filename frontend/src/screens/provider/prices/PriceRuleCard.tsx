import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/Card';
import { MultiChipField } from '../../../components/form/ChipField';
import TimeRangeField from '../../../components/form/TimeRangeField';
import FormField from '../../../components/FormField';
import IconButton from '../../../components/IconButton';
import { PRICE_DAYS, usePriceDayFormatter } from '../../../hooks/usePriceDayFormatter';
import type { PriceRulesValues } from './priceRuleForm';

export default function PriceRuleCard({
  index,
  onRemove,
}: {
  index: number;
  onRemove: () => void;
}) {
  const { t } = useTranslation();
  const formatDay = usePriceDayFormatter();
  const { control } = useFormContext<PriceRulesValues>();
  const days = useController({ control, name: `rules.${index}.days` });
  const hours = useController({ control, name: `rules.${index}.hours` }).field;

  return (
    <Card>
      <MultiChipField
        label={t('prices.days')}
        error={days.fieldState.error?.message}
        options={PRICE_DAYS}
        formatOption={formatDay}
        value={days.field.value}
        onChange={days.field.onChange}
      />
      <TimeRangeField
        value={hours.value}
        onChange={hours.onChange}
        trailing={
          <IconButton
            icon="trash-outline"
            color="contentSecondary"
            label={t('prices.remove')}
            onPress={onRemove}
          />
        }
      />
      <FormField
        control={control}
        name={`rules.${index}.hourlyHKD`}
        label={t('offerings.hourlyPrice')}
        inputMode="numeric"
      />
    </Card>
  );
}
