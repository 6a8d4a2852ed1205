import { buildReminder, NOW } from '@test/builders';

import { getNextReminderDate } from './reminders';

test.each([
  [[5], 21, '2027-01-08'],
  [[5], 20, '2027-01-15'],
  [[1, 7], 21, '2027-01-10'],
])(
  'on Friday at 14:20, weekdays %j at 14:%i next occur on %s',
  (weekdays, minute, expectedDate) => {
    expect(getNextReminderDate(buildReminder({ weekdays, hour: 14, minute }), NOW)).toBe(
      expectedDate,
    );
  },
);
