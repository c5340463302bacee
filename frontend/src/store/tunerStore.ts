import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { STANDARD_A4_HZ, type TuningName } from '../practice/tuner/tunerState';

const STORAGE_KEY = 'tuner.v1';

interface TunerSettings {
  tuning: TuningName;
  a4Hz: number;
}

export const useTunerSettings = create<TunerSettings>(() => ({
  tuning: 'guitar',
  a4Hz: STANDARD_A4_HZ,
}));

export async function restoreTunerSettings(): Promise<void> {
  const text = await AsyncStorage.getItem(STORAGE_KEY);
  if (text) useTunerSettings.setState(JSON.parse(text));
}

export async function updateTunerSettings(changes: Partial<TunerSettings>): Promise<void> {
  useTunerSettings.setState(changes);
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(useTunerSettings.getState()));
}
