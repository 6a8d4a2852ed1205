import type { AuthenticationResult, Authenticator } from '@/services/authentication/Authenticator';

export type FakeAuthenticator = Authenticator & {
  result: AuthenticationResult;
  promptCount: number;
};

export function createFakeAuthenticator(): FakeAuthenticator {
  return {
    result: 'success',
    promptCount: 0,
    async authenticate() {
      this.promptCount += 1;
      return this.result;
    },
  };
}
