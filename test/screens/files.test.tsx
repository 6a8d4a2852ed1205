import { screen } from '@testing-library/react-native';

import { getControl, pressControls } from '@test/actions';
import { buildEntry, buildEntryOnDate, buildReminders } from '@test/builders';
import { readFixture } from '@test/readFixture';
import { renderApp } from '@test/renderApp';
import { buildPickedFile } from '@test/services';

const BACKUP_TEXT = readFixture('backup-v1.json');

async function renderAndChooseFile(url, content, records = {}) {
  const services = await renderApp({ url, ...records });
  services.files.pickFile.mockResolvedValue(content === null ? null : buildPickedFile(content));
  await pressControls('Choose a file');
  return services;
}

test.each([
  ['/backup', 'Make a backup'],
  ['/backup', /^Export entries/],
  ['/report', 'Create PDF'],
])('on %s a failed file write for %s shows an error and no success', async (url, controlName) => {
  const { files } = await renderApp({ url, entries: [buildEntry()] });
  files.shareText.mockRejectedValue(new Error('No space left on device'));
  files.sharePdf.mockRejectedValue(new Error('No space left on device'));
  await pressControls(controlName);
  expect(screen.getByText(/^Could not create the file/)).toBeOnTheScreen();
  expect(screen.queryByText(/was made$|^Last backup/)).toBeNull();
});

test('shows when the last backup was made', async () => {
  await renderApp({ url: '/backup' });
  await pressControls('Make a backup');
  expect(screen.getByText('Last backup made just now')).toBeOnTheScreen();
});

test('the backup card on Today can be dismissed', async () => {
  await renderApp({ entries: [buildEntryOnDate('2026-12-01')] });
  await pressControls('Not now');
  expect(screen.queryByText('Keep a copy of your log')).toBeNull();
});

describe('report', () => {
  test('cannot be created for an empty range', async () => {
    await renderApp({ url: '/report' });
    expect(getControl('Create PDF')).toBeDisabled();
  });

  test('covers the range since a chosen date with the chosen options', async () => {
    const { files } = await renderApp({
      url: '/report',
      entries: [buildEntryOnDate('2026-12-01', { note: 'Early note' })],
    });
    await pressControls('Since a date', 'Tuesday 1 December', 'Notes', 'Create PDF');
    expect(files.sharePdf.mock.lastCall[0].html).toMatch(
      /1 December 2026 – 8 January 2027[^]*Early note/,
    );
  });
});

describe('restore', () => {
  test('previews without writing', async () => {
    const { store } = await renderAndChooseFile('/restore', BACKUP_TEXT);
    expect(screen.getByText('Backup made 3 December 2026')).toBeOnTheScreen();
    expect(await store.count('entries')).toBe(0);
  });

  test('names what a limit leaves out', async () => {
    await renderAndChooseFile('/restore', BACKUP_TEXT, { reminders: buildReminders(5) });
    expect(
      screen.getByText('Left out, because there is room for 5 reminders: 20:45.'),
    ).toBeOnTheScreen();
  });

  test('schedules the restored reminders', async () => {
    const { notifications } = await renderAndChooseFile('/restore', BACKUP_TEXT);
    await pressControls('Restore');
    expect(await notifications.listScheduledIds()).toEqual(['reminder-1:1', 'reminder-1:7']);
  });

  test('shows progress while writing', async () => {
    const { store } = await renderAndChooseFile('/restore', BACKUP_TEXT);
    store.setLatency(1000);
    await pressControls('Restore');
    expect(screen.getByRole('progressbar', { name: 'Saving to your log' })).toBeOnTheScreen();
  });

  test('can be retried after a failed write', async () => {
    const { store } = await renderAndChooseFile('/restore', BACKUP_TEXT);
    store.failNextWrite();
    await pressControls('Restore');
    expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
    await pressControls('Restore');
    expect(screen.getByText('2 entries were added to your log.')).toBeOnTheScreen();
  });

  test('says why a truncated file is refused', async () => {
    await renderAndChooseFile('/restore', BACKUP_TEXT.slice(0, 300));
    expect(screen.getByText(/^This backup is incomplete or damaged/)).toBeOnTheScreen();
  });

  test('says that nothing changed after cancelling', async () => {
    await renderAndChooseFile('/restore', null);
    expect(screen.getByText(/^No file was chosen/)).toBeOnTheScreen();
  });
});

describe('CSV import', () => {
  test('previews the dates, the omitted columns and the rejected lines', async () => {
    await renderAndChooseFile('/import', readFixture('csv/poopify.csv'));
    for (const text of [
      '10 – 16 March 2026',
      'Time on toilet',
      'A visit with no stool',
      'Line 9',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('imports with the date order that the user chooses', async () => {
    const { store } = await renderAndChooseFile(
      '/import',
      readFixture('csv/spreadsheet-ambiguous.csv'),
    );
    await pressControls(/^Month first/, 'Import 2 entries');
    expect(await store.list('entries', { limit: 1 })).toMatchObject([
      { occurredAt: '2026-03-04T21:15:00+01:00' },
    ]);
  });
});
