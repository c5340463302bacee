import type { Locale } from '../api/generated';

/** Each language is always named in its own script. */
export const LOCALE_NAMES: Record<Locale, string> = {
  en: 'English',
  'zh-Hant': '繁體中文',
  'zh-Hans': '简体中文',
};

/** Returns the locale for the first English, Chinese or Cantonese tag in languageTags. */
export function resolveDeviceLocale(languageTags: string[]): Locale {
  const tag = languageTags.find((candidate) => /^(en|zh|yue)\b/.test(candidate));
  if (!tag || tag.startsWith('en')) {
    return 'en';
  }
  const isTraditional = !tag.includes('Hans') && /^yue|Hant|HK|MO|TW/.test(tag);
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}
