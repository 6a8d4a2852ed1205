import { format } from 'node:util';

import { setTimeZone } from '../timeZone';

let consoleMessages: string[] = [];

beforeEach(() => {
  setTimeZone('Europe/Stockholm');
  consoleMessages = [];
  for (const method of ['warn', 'error'] as const) {
    console[method] = (...values) => consoleMessages.push(format(...values));
  }
});

// A warning fails the test that caused it.
afterEach(() => expect(consoleMessages).toEqual([]));
