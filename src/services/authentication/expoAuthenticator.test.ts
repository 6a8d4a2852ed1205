import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { expoAuthenticator } from './expoAuthenticator';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  ['NONE', false, 'unavailable'],
  ['SECRET', true, 'success'],
  ['BIOMETRIC_STRONG', false, 'failure'],
])('level %s with success %s gives %s', async (level, success, expected) => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel[level]);
  authenticateAsync.mockResolvedValue({ success });
  expect(await expoAuthenticator.authenticate({})).toBe(expected);
});
