import type { Settings } from '@/domain/records';

export type Flags = Pick<Settings, 'language' | 'onboardingDone'>;

/** A copy of two settings for the screen shown until the database has opened. */
export type FlagCache = {
  read(): Promise<Flags | null>;
  write(flags: Flags): Promise<void>;
  clear(): Promise<void>;
};
