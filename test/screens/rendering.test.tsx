import { screen } from '@testing-library/react-native';

import * as selectableModule from '@/components/ui/Selectable';
import { pressControls, typeText } from '@test/actions';
import { buildDayContext, buildEntry, buildPersonalInput, buildReminder } from '@test/builders';
import { renderApp } from '@test/renderApp';

test('typing a note does not render the type cards again', async () => {
  const renderSpy = jest.spyOn(selectableModule, 'Selectable');
  const countCardRenders = () =>
    renderSpy.mock.calls.filter(([props]) => props['aria-label'].startsWith('Type ')).length;
  await renderApp({ url: '/entry' });
  const initialRenderCount = countCardRenders();

  for (const text of ['a', 'ab', 'abc']) await typeText('Note', text);

  expect(initialRenderCount).toBeGreaterThanOrEqual(7);
  expect(countCardRenders()).toBe(initialRenderCount);
});

describe('text with markup, quotes and a placeholder', () => {
  const TEXT = `%{name} <b>"'🍞$&`;

  test.each([
    ['an entry note', { entries: [buildEntry({ note: TEXT })] }, TEXT],
    ['a day note', { dayContexts: [buildDayContext({ note: TEXT })] }, TEXT],
    ['medications', { dayContexts: [buildDayContext({ medsNote: TEXT })] }, `Medications: ${TEXT}`],
    ['a reminder label', { url: '/reminders', reminders: [buildReminder({ label: TEXT })] }, TEXT],
    [
      'a unit',
      { url: '/personal-inputs', personalInputs: [buildPersonalInput({ unit: TEXT })] },
      TEXT,
    ],
  ])('is displayed unchanged in %s', async (_description, options, expectedText) => {
    await renderApp(options);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('is displayed unchanged inside a translated sentence', async () => {
    await renderApp({
      url: '/personal-input?id=input',
      personalInputs: [buildPersonalInput({ id: 'input', name: TEXT })],
    });
    await pressControls('Delete input');
    expect(screen.getByText(`Delete “${TEXT}”?`)).toBeOnTheScreen();
  });
});
