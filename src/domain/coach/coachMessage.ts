import type { DateRange, LocalDate } from '../dates';
import type { GuideId } from '../guides';
import type { CareAdvice } from '../safety';

export type CoachSeverity = 'safety' | 'attention' | 'tip' | 'praise';

type Message<RuleId, TextKey, ReasonParams> = {
  ruleId: RuleId;
  severity: CoachSeverity;
  /** Key under `coach.messages` in the locale files. */
  textKey: TextKey;
  guideId: GuideId;
  secondaryGuideId?: GuideId;
  reasonParams: ReasonParams;
};

type EntryShare = { matchCount: number; entryCount: number; startDate: LocalDate };

export type CoachMessage =
  | Message<'S1', 'redFlag', CareAdvice>
  | Message<'A1', 'looseStools', DateRange & { looseCount: number }>
  | Message<'A2', 'noEntries' | 'noMovement', { dayCount: number; lastEntryDate: LocalDate }>
  | Message<
      'T1',
      'hardStools',
      { hardCount: number; startDate: LocalDate; meanWaterGlasses?: number }
    >
  | Message<'T2', 'straining', EntryShare>
  | Message<'T3', 'stress', { dates: LocalDate[] }>
  | Message<'P1', 'mostlyTypical', EntryShare>;
