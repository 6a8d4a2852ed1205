import { act, fireEvent, screen, within } from '@testing-library/react-native';
import type { AppStateStatus } from 'react-native';

import { appStateListeners, backButtonListeners } from './deviceListeners';

const CONTROL_ROLES = /^(button|tab|radio|checkbox|switch)$/;
/** React commits once per act scope, and each commit can start another query. */
const RENDER_PASS_COUNT = 5;

export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs pending store calls, query notifications and the renders that they cause. */
export async function flushUpdates() {
  for (let passIndex = 0; passIndex < RENDER_PASS_COUNT; passIndex += 1) await advanceTime(10);
}

export function getControl(name: string | RegExp) {
  return screen.getByRole(CONTROL_ROLES, { name });
}

/** Presses the controls in order. */
export async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) {
    fireEvent.press(getControl(name));
    await flushUpdates();
  }
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

export async function selectOption(fieldLabel: string, optionLabel: string) {
  const field = within(screen.getByRole('adjustable', { name: fieldLabel }));
  fireEvent.press(field.getByText(/./));
  await flushUpdates();
  fireEvent.press(field.getByText(optionLabel));
  await flushUpdates();
}

export async function setAppState(appState: AppStateStatus) {
  act(() => [...appStateListeners].forEach((listener) => listener(appState)));
  await flushUpdates();
}

/** Moves the clock to `resumeAt` while the app is in the background and no timer runs. */
export async function suspendUntil(resumeAt: string) {
  await setAppState('background');
  jest.setSystemTime(Date.parse(resumeAt));
  await setAppState('active');
}

export async function pressAndroidBack() {
  act(() => void [...backButtonListeners].reverse().some((listener) => listener()));
  await flushUpdates();
}

/** Returns the text, labels, hints and placeholders of everything that is mounted. */
export function listRenderedText(): string[] {
  return screen.root
    .findAll((node) => typeof node.type === 'string')
    .flatMap(({ props, children }) => [
      ...children,
      props.accessibilityLabel,
      props['aria-label'],
      props.accessibilityHint,
      props.placeholder,
    ])
    .filter((text) => typeof text === 'string');
}
