import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import type { Locale } from '../api/generated';
import i18n from '../i18n';
import { resolveDeviceLocale } from '../i18n/locales';

const STORAGE_KEY = 'locale';

const useLocaleStore = create<{ locale: Locale }>(() => ({ locale: 'en' }));

export function useLocale(): Locale {
  return useLocaleStore((state) => state.locale);
}

/** Applies the user's stored choice, or the phone's language if they have made none. */
export async function restoreLocale(languageTags: string[]): Promise<void> {
  const storedLocale = (await AsyncStorage.getItem(STORAGE_KEY)) as Locale | null;
  await applyLocale(storedLocale ?? resolveDeviceLocale(languageTags));
}

export async function selectLocale(locale: Locale): Promise<void> {
  await applyLocale(locale);
  await AsyncStorage.setItem(STORAGE_KEY, locale);
}

async function applyLocale(locale: Locale): Promise<void> {
  useLocaleStore.setState({ locale });
  await i18n.changeLanguage(locale);
}
