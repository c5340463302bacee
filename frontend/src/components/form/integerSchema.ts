import type { TFunction } from 'i18next';
import { z } from 'zod';

import { normalizeWidth } from '../../utils/text';

/** Parses a whole number as people type it, such as `1,200`, `HK$400` or `４００`. */
export function createIntegerSchema(t: TFunction, range: { min: number; max: number }) {
  const message = t('form.integerRange', range);
  return z
    .string()
    .overwrite((text) => normalizeWidth(text).replace(/^(HK)?\$\s*|,(?=\d{3})|\.0{1,2}$/gi, ''))
    .regex(/^\d+$/, message)
    .transform(Number)
    .pipe(z.number().min(range.min, message).max(range.max, message));
}
