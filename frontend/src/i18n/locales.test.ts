import en from './en';
import { resolveDeviceLocale } from './locales';
import zhHans from './zh-Hans';
import zhHant from './zh-Hant';

function listPlaceholders(strings: object, prefix = ''): string[] {
  return Object.entries(strings).flatMap(([key, value]) => {
    if (typeof value !== 'string') {
      return listPlaceholders(value, `${prefix}${key}.`);
    }
    const placeholders = key.endsWith('_one') ? [] : (value.match(/{{\w+}}/g) ?? []);
    return placeholders.map((placeholder) => `${prefix}${key} ${placeholder}`);
  });
}

test.each([
  [['zh-HK'], 'zh-Hant'],
  [['zh-MO'], 'zh-Hant'],
  [['zh-TW'], 'zh-Hant'],
  [['zh-Hant-CA'], 'zh-Hant'],
  [['yue-HK'], 'zh-Hant'],
  [['zh-Hans-HK'], 'zh-Hans'],
  [['zh-CN'], 'zh-Hans'],
  [['en-HK', 'zh-HK'], 'en'],
  [['ja-JP', 'zh-HK'], 'zh-Hant'],
  [['fr-FR'], 'en'],
])('device languages %j select %s', (languageTags, expectedLocale) => {
  expect(resolveDeviceLocale(languageTags)).toBe(expectedLocale);
});

test.each(Object.entries({ zhHant, zhHans }))(
  '%s has the placeholders of English',
  (_, strings) => {
    expect(new Set(listPlaceholders(strings))).toEqual(new Set(listPlaceholders(en)));
  },
);
