import { execSync, type ExecSyncOptions } from 'node:child_process';

/** Runs the Expo CLI without network access or telemetry. */
export function runExpo(
  commandLine: string,
  options: ExecSyncOptions = { stdio: 'inherit' },
): void {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  };
  execSync(`npx expo ${commandLine}`, { ...options, env });
}
