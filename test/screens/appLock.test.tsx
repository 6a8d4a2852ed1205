import { screen } from '@testing-library/react-native';

import { getControl, pressControls, setAppState, suspendUntil, typeText } from '@test/actions';
import { buildEntry } from '@test/builders';
import { renderApp } from '@test/renderApp';

const AFTER_TIMEOUT = '2027-01-08T14:21:00+01:00';

function renderWithLock(result, options = {}) {
  return renderApp({
    settings: { appLockEnabled: true },
    entries: [buildEntry({ id: 'entry' })],
    beforeLaunch: ({ authenticator }) => (authenticator.result = result),
    ...options,
  });
}

test.each(['/', '/history', '/entry?id=entry'])(
  'a cold start at %s exposes only the lock screen',
  async (url) => {
    await renderWithLock('failure', { url });
    expect(screen.getAllByRole('button')).toEqual([getControl('Unlock')]);
    expect(screen.queryByText(/Type 4/)).toBeNull();
  },
);

test.each([
  ['2027-01-08T14:20:59+01:00', 1],
  [AFTER_TIMEOUT, 2],
  ['2027-01-08T14:00:00+01:00', 2],
])('returning at %s gives %i prompts in total', async (resumeAt, expectedCount) => {
  const { authenticator } = await renderWithLock('success');
  await suspendUntil(resumeAt);
  expect(authenticator.promptCount).toBe(expectedCount);
});

test('an unfinished form is hidden while locked and intact afterwards', async () => {
  const { authenticator } = await renderWithLock('success');
  await pressControls('Log movement');
  await typeText('Note', 'Unfinished');

  authenticator.result = 'failure';
  await suspendUntil(AFTER_TIMEOUT);
  expect(screen.queryByDisplayValue('Unfinished')).toBeNull();

  authenticator.result = 'success';
  await pressControls('Unlock');
  expect(screen.getByDisplayValue('Unfinished')).toBeOnTheScreen();
});

test('a modal has its own lock screen', async () => {
  await renderWithLock('failure', { url: '/entry' });
  expect(screen.getAllByText('Lagom is locked', { includeHiddenElements: true })).toHaveLength(2);
});

test('hides the diary in the app switcher', async () => {
  const { screenPrivacy } = await renderWithLock('success');
  await setAppState('inactive');
  expect(screen.queryByText(/Type 4/)).toBeNull();
  expect(screenPrivacy.setSnapshotHidden).toHaveBeenLastCalledWith(true);
});

test('a device without a passcode is not locked out', async () => {
  await renderWithLock('unavailable');
  expect(screen.getByText('Type 4 · Smooth')).toBeOnTheScreen();
});

test.each([
  [false, 'success', true],
  [false, 'failure', false],
  [false, 'unavailable', false],
  [true, 'success', false],
  [true, 'failure', true],
  [true, 'unavailable', false],
])('toggling from %s with result %s gives %s', async (appLockEnabled, result, expected) => {
  const { authenticator } = await renderWithLock('success', {
    url: '/settings',
    settings: { appLockEnabled },
  });
  authenticator.result = result;
  await pressControls('App lock');
  expect(screen.getByRole('switch', { checked: expected })).toBeOnTheScreen();
});
