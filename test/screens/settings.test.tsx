import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { colorScheme } from 'nativewind';

import { loadSnapshot } from '@/operations/loadRecords';
import { getControl, listRenderedText, pressControls, selectOption, typeText } from '@test/actions';
import { buildDayContext, buildEntries, buildSnapshot } from '@test/builders';
import { readFixture } from '@test/readFixture';
import { renderApp } from '@test/renderApp';

const ENGLISH_FORMATS = /January|December|Friday|\bFri\b|\bDec\b|7\.5|4\.0/g;
const SWEDISH_FORMATS = /januari|december|Fredag|\bfre\b|\bdec\b|7,5|4,0/g;

function countFormats() {
  const text = listRenderedText().join(' ');
  return {
    english: new Set(text.match(ENGLISH_FORMATS)).size,
    swedish: new Set(text.match(SWEDISH_FORMATS)).size,
  };
}

test('Swedish → English → Swedish leaves no month, weekday or decimal mark behind', async () => {
  await renderApp({
    settings: { language: 'sv' },
    entries: buildEntries(3),
    dayContexts: [buildDayContext({ sleepHours: 7.5 })],
  });
  await pressControls('Trender', 'Inställningar');

  await selectOption('Språk', 'English');
  expect(countFormats()).toEqual({ english: 7, swedish: 0 });

  await selectOption('Language', 'Svenska');
  expect(countFormats()).toEqual({ english: 0, swedish: 7 });
});

test('applies the chosen theme', async () => {
  await renderApp({ url: '/settings' });
  await selectOption('Theme', 'Dark');
  expect(colorScheme.get()).toBe('dark');
});

test('a failed write shows an error and the stored value', async () => {
  const { store } = await renderApp({ url: '/settings' });
  store.failNextWrite();
  await selectOption('Water unit', 'Millilitres');
  expect(screen.getByText('Could not save, try again')).toBeOnTheScreen();
  expect(screen.getByText('Glasses')).toBeOnTheScreen();
});

describe('Delete all data', () => {
  async function deleteEverything(beforeDelete = () => undefined) {
    const { settings, ...records } = JSON.parse(readFixture('backup-v1.json')).tables;
    const services = await renderApp({
      ...records,
      beforeLaunch: ({ notifications }) => (notifications.permission = 'granted'),
    });
    await pressControls('Settings', 'Delete all data');
    await typeText(/to confirm/, 'DELETE');
    beforeDelete(services);
    await pressControls('Delete everything');
    return services;
  }

  test.each([
    ['en', ' DELETE ', false],
    ['en', 'delete', true],
    ['en', 'RADERA', true],
    ['sv', 'RADERA', false],
    ['sv', 'DELETE', false],
  ])(
    'in %s the confirmation %j leaves the button disabled: %s',
    async (language, text, expected) => {
      await renderApp({ url: '/delete-data', settings: { language } });
      await typeText(/DELETE|RADERA/, text);
      expect(
        getControl(/^(Delete everything|Radera allt)$/).props.accessibilityState.disabled,
      ).toBe(expected);
    },
  );

  test('clears the tables, flags, notifications and temporary files', async () => {
    const { store, flagCache, notifications, files } = await deleteEverything();
    expect(await loadSnapshot(store)).toEqual(buildSnapshot());
    expect(await flagCache.read()).toBeNull();
    expect(notifications.scheduled.size).toBe(0);
    expect(files.deleteTemporaryFiles).toHaveBeenCalledTimes(2);
  });

  test('leaves no way back from Onboarding', async () => {
    const { getPathname } = await deleteEverything();
    expect([getPathname(), router.canGoBack()]).toEqual(['/onboarding', false]);
  });

  test('a failure shows an error and keeps the reminders scheduled', async () => {
    const { notifications } = await deleteEverything(({ store }) => store.failNextWrite());
    expect(screen.getByText('Could not delete everything, try again')).toBeOnTheScreen();
    expect(notifications.scheduled.size).toBe(2);
  });
});
