import { buildSettings, getTimestampHoursAgo, NOW } from '@test/builders';

import { isBackupDue } from './backupPrompt';

const getTimestampDaysAgo = (dayCount) =>
  dayCount === null ? null : getTimestampHoursAgo(dayCount * 24);

test.each`
  firstEntry | lastEntry | backup  | dismissal | expected
  ${29}      | ${0}      | ${null} | ${null}   | ${false}
  ${30}      | ${0}      | ${null} | ${null}   | ${true}
  ${90}      | ${0}      | ${29}   | ${null}   | ${false}
  ${90}      | ${0}      | ${30}   | ${null}   | ${true}
  ${90}      | ${50}     | ${40}   | ${null}   | ${false}
  ${90}      | ${0}      | ${null} | ${29}     | ${false}
`(
  'is $expected with entries $firstEntry–$lastEntry, backup $backup and dismissal $dismissal days ago',
  ({ firstEntry, lastEntry, backup, dismissal, expected }) => {
    const entrySpan = {
      firstOccurredAt: getTimestampDaysAgo(firstEntry),
      lastOccurredAt: getTimestampDaysAgo(lastEntry),
    };
    const settings = buildSettings({
      lastBackupAt: getTimestampDaysAgo(backup),
      backupPromptDismissedAt: getTimestampDaysAgo(dismissal),
    });
    expect(isBackupDue(entrySpan, settings, NOW)).toBe(expected);
  },
);
