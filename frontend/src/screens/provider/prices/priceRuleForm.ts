import type { TFunction } from 'i18next';
import { z } from 'zod';

import type { PriceRule } from '../../../api/generated';
import { createIntegerSchema } from '../../../components/form/integerSchema';
import { listRuleDays, PUBLIC_HOLIDAY } from '../../../hooks/usePriceDayFormatter';
import { PRICE_RANGE_HKD } from '../offerings/offeringSchema';

export type PriceRulesValues = z.input<ReturnType<typeof createPriceRulesSchema>>;

export function createPriceRulesSchema(t: TFunction) {
  const ruleSchema = z
    .object({
      days: z.array(z.number()).min(1, t('prices.daysRequired')),
      hours: z.object({ startTime: z.string(), endTime: z.string() }),
      hourlyHKD: createIntegerSchema(t, PRICE_RANGE_HKD),
    })
    .transform(({ days, hours, hourlyHKD }): PriceRule => ({
      weekdays: days.filter((day) => day !== PUBLIC_HOLIDAY),
      onPublicHolidays: days.includes(PUBLIC_HOLIDAY),
      ...hours,
      hourlyHKD,
    }));
  return z.object({ rules: z.array(ruleSchema) });
}

export function getRuleValues(rule: PriceRule): PriceRulesValues['rules'][number] {
  return {
    days: listRuleDays(rule),
    hours: { startTime: rule.startTime, endTime: rule.endTime },
    hourlyHKD: String(rule.hourlyHKD),
  };
}
