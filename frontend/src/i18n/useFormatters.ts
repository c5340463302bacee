import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../store/localeStore';
import { createFormatters } from './formatters';

export function useFormatters(): ReturnType<typeof createFormatters> {
  const { t } = useTranslation();
  const locale = useLocale();

  return useMemo(() => createFormatters(t, locale), [t, locale]);
}
