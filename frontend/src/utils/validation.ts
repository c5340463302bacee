import type { TFunction } from 'i18next';
import { z } from 'zod';

import { normalizeWidth } from './text';

/** The server's limits for its Name, ShortText and LongText types. */
export const MAX_NAME_LENGTH = 60;
export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_LONG_TEXT_LENGTH = 1000;

export function createRequiredTextSchema(t: TFunction) {
  return z.string().trim().min(1, t('common.required'));
}

export function createHandleSchema(t: TFunction) {
  return z
    .string()
    .overwrite((handle) => normalizeWidth(handle).replace(/^@/, '').toLowerCase())
    .regex(/^[a-z0-9_]{3,20}$/, t('auth.handleInvalid'));
}
