import { screen } from '@testing-library/react-native';

import { NewerDatabaseError } from '@/services/store/migrations/migrateDatabase';
import { getControl, pressControls } from '@test/actions';
import { buildEntries, buildEntry, NOW } from '@test/builders';
import { renderApp } from '@test/renderApp';

const READ_ERROR = new Error('Read failed');

describe('Onboarding', () => {
  test('starts in the language of the device', async () => {
    await renderApp({
      settings: null,
      beforeLaunch: ({ deviceLocale }) =>
        deviceLocale.getPreferences.mockReturnValue({ language: 'sv' }),
    });
    expect(screen.getByText('Dagboken stannar hos dig')).toBeOnTheScreen();
  });

  test('disables Continue until the disclaimer is accepted', async () => {
    await renderApp({ settings: null });
    await pressControls('Next', 'Next');
    expect(getControl('Continue')).toBeDisabled();
  });

  test('stores the chosen language and the time of acceptance', async () => {
    const { store } = await renderApp({ settings: null });
    await pressControls('Svenska', 'Nästa', 'Nästa', 'Jag förstår', 'Fortsätt');
    expect(await store.list('settings')).toMatchObject([
      { language: 'sv', onboardingDone: true, disclaimerAcceptedAt: NOW },
    ]);
  });

  test('cannot be skipped with a link', async () => {
    const { getPathname } = await renderApp({ settings: null, url: '/history' });
    expect(getPathname()).toBe('/onboarding');
  });
});

test('the store overrides the flag cache', async () => {
  await renderApp({
    settings: null,
    beforeLaunch: ({ flagCache }) => flagCache.write({ language: 'sv', onboardingDone: true }),
  });
  expect(screen.getByText('Your log stays with you')).toBeOnTheScreen();
});

test('deletes temporary files at launch', async () => {
  const { files } = await renderApp();
  expect(files.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});

test('a database that cannot be opened shows an error whose retry opens the diary', async () => {
  const { store } = await renderApp({
    entries: [buildEntry()],
    beforeLaunch: (services) => services.store.setReadError(READ_ERROR),
  });
  expect(screen.getByText('Could not open your log')).toBeOnTheScreen();

  store.setReadError(null);
  await pressControls('Try again');
  expect(screen.getByText('Type 4 · Smooth')).toBeOnTheScreen();
});

test('a newer database asks for an update in the cached language', async () => {
  await renderApp({
    beforeLaunch: async ({ store, flagCache }) => {
      await flagCache.write({ language: 'sv', onboardingDone: true });
      store.setReadError(new NewerDatabaseError(2));
    },
  });
  expect(screen.getByText('Uppdatera Lagom för att fortsätta')).toBeOnTheScreen();
});

test.each([
  ['/', 'History'],
  ['/', 'Day context'],
  ['/', /^14:20/],
  ['/guides', 'Today'],
  ['/guides', 'Trends'],
  ['/guides', 'Coach'],
  ['/trends', 'Report'],
])('from %s, a failed read for %s shows an error until the retry', async (url, controlName) => {
  const { store } = await renderApp({ url, entries: buildEntries(1) });
  store.setReadError(READ_ERROR);
  await pressControls(controlName);
  expect(screen.getByText('Could not load your log')).toBeOnTheScreen();

  store.setReadError(null);
  await pressControls('Try again');
  expect(screen.queryByText('Could not load your log')).toBeNull();
});

test.each(['/missing', '/guide/missing', '/entry?id=missing'])(
  '%s offers a way to Today',
  async (url) => {
    await renderApp({ url });
    await pressControls('Go to Today');
    expect(screen.getByText('No entries yet today')).toBeOnTheScreen();
  },
);

test('a render error shows the error boundary', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  await renderApp({ entries: [buildEntry({ symptoms: null })] });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
});
