import type { ReactNode } from 'react';

import { CoachPreviewCard } from '@/components/coach/CoachPreviewCard';
import { DayEntries } from '@/components/day/DayEntries';
import { DayContextCard } from '@/components/dayContext/DayContextCard';
import { SafetyBanner } from '@/components/safety/SafetyBanner';
import { Card } from '@/components/ui/Card';
import { evaluateCoachRules } from '@/domain/coach/evaluateCoachRules';
import { extractLocalDate } from '@/domain/dates';
import { summarizeDay } from '@/domain/daySummaries';
import { findLatestEntry } from '@/domain/entries';
import { getRecentCareAdvice } from '@/domain/safety';
import { useNow } from '@/hooks/useClock';
import type { RecentRecords } from '@/operations/loadRecords';

import { BackupPromptCard } from './BackupPromptCard';
import { QuickLogCard } from './QuickLogCard';
import { WeekStrip } from './WeekStrip';

export function TodayContent({ records }: { records: RecentRecords }): ReactNode {
  const now = useNow();
  const day = summarizeDay(records, extractLocalDate(now));
  const careAdvice = getRecentCareAdvice(records.entries, now);
  const [coachMessage] = evaluateCoachRules(records, records.coachDismissals, now);
  return (
    <>
      {careAdvice && <SafetyBanner advice={careAdvice} />}
      <WeekStrip records={records} today={day.date} />
      <QuickLogCard latestEntry={findLatestEntry(records.entries)} />
      <Card padding="list">
        <DayEntries day={day} />
      </Card>
      <DayContextCard day={day} />
      {coachMessage && <CoachPreviewCard message={coachMessage} />}
      <BackupPromptCard />
    </>
  );
}
