import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { Authenticator } from './Authenticator';

export const expoAuthenticator: Authenticator = {
  async authenticate(labels) {
    // isEnrolledAsync considers biometrics only; the enrolled level includes a passcode.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    const { success } = await authenticateAsync(labels);
    return success ? 'success' : 'failure';
  },
};
