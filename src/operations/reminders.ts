import { ValidationError } from '@/domain/errors';
import { MAX_REMINDERS } from '@/domain/limits';
import { reminderSchema, type ReminderDraft } from '@/domain/records';
import type { Services } from '@/services/Services';

/** Stores the reminder. `rescheduleReminders` applies it to the operating system. */
export function saveReminder(
  { store, createId }: Services,
  draft: ReminderDraft & { id?: string },
): Promise<void> {
  return store.runTransaction(async (transaction) => {
    const id = draft.id ?? createId();
    const reminders = await transaction.list('reminders');
    const storedReminder = reminders.find((reminder) => reminder.id === id);
    if (!storedReminder && reminders.length >= MAX_REMINDERS) {
      throw new ValidationError('reminderLimit', `${reminders.length} reminders already exist`);
    }
    const osNotificationIds = storedReminder?.osNotificationIds ?? [];
    await transaction.put('reminders', reminderSchema.parse({ ...draft, id, osNotificationIds }));
  });
}

export function deleteReminder({ store }: Services, id: string): Promise<void> {
  return store.delete('reminders', id);
}
