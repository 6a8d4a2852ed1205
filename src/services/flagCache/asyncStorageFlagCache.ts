import AsyncStorage from '@react-native-async-storage/async-storage';

import { settingsSchema } from '@/domain/records';

import type { FlagCache } from './FlagCache';

const STORAGE_KEY = 'lagom.flags';
const flagsSchema = settingsSchema.pick({ language: true, onboardingDone: true }).nullable();

export const asyncStorageFlagCache: FlagCache = {
  async read() {
    const json = await AsyncStorage.getItem(STORAGE_KEY);
    return flagsSchema.parse(JSON.parse(json ?? 'null'));
  },
  write: (flags) => AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(flags)),
  clear: () => AsyncStorage.removeItem(STORAGE_KEY),
};
