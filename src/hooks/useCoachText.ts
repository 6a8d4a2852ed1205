import { useLocale } from '@/context/LocaleContext';
import { useSettings } from '@/context/SettingsContext';
import type { CoachMessage } from '@/domain/coach/coachMessage';
import { describeCoachMessage, type CoachText } from '@/utils/describeCoachMessage';

export function useCoachText(message: CoachMessage): CoachText {
  return describeCoachMessage(useLocale(), message, useSettings().waterUnit);
}
