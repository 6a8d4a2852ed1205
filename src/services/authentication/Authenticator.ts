/** `unavailable`: the device has no passcode or biometrics. */
export type AuthenticationResult = 'success' | 'failure' | 'unavailable';

export type PromptLabels = { promptMessage: string; cancelLabel: string; fallbackLabel: string };

export type Authenticator = {
  authenticate(labels: PromptLabels): Promise<AuthenticationResult>;
};
