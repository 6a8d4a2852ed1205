import { saveDayContext } from '@/operations/dayContexts';
import { saveEntry } from '@/operations/entries';
import { savePersonalInput } from '@/operations/personalInputs';
import { saveReminder } from '@/operations/reminders';
import { buildDayContext, buildEntry, buildPersonalInput, buildReminder } from '@test/builders';
import { createSqliteTestServices } from '@test/services';

const SAVE_FUNCTIONS = {
  entries: (services, fields) => saveEntry(services, buildEntry(fields)),
  dayContexts: (services, fields) =>
    saveDayContext(services, { ...buildDayContext(fields), countByInputId: {} }),
  personalInputs: (services, fields) => savePersonalInput(services, buildPersonalInput(fields)),
  reminders: (services, fields) => saveReminder(services, buildReminder(fields)),
};

describe.each([
  ['entries', 'note', 280],
  ['dayContexts', 'note', 280],
  ['dayContexts', 'medsNote', 200],
  ['personalInputs', 'name', 30],
  ['personalInputs', 'unit', 10],
  ['reminders', 'label', 40],
])('%s.%s', (collection, field, maxLength) => {
  async function saveAndRead(text) {
    const services = await createSqliteTestServices();
    await SAVE_FUNCTIONS[collection](services, { [field]: text });
    const [record] = await services.store.list(collection);
    return record[field];
  }

  test.each([
    ['emoji', '👩‍⚕️🍞'],
    ['quotes', `'); "--`],
    ['a placeholder', '%{name}'],
    ['digits', '007'],
    ['the maximum length', 'ö'.repeat(maxLength)],
  ])('stores %s unchanged', async (_description, text) => {
    expect(await saveAndRead(text)).toBe(text);
  });

  test('removes NUL and keeps the text after it', async () => {
    expect(await saveAndRead('a\0b')).toBe('ab');
  });

  test('replaces a lone surrogate', async () => {
    expect(await saveAndRead('a\uD83C')).toBe('a\uFFFD');
  });

  test('rejects text over the maximum length', async () => {
    await expect(saveAndRead('a'.repeat(maxLength + 1))).rejects.toThrow(String(maxLength));
  });
});
