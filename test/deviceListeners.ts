import type { AppStateStatus } from 'react-native';

export const appStateListeners = new Set<(appState: AppStateStatus) => void>();
export const backButtonListeners = new Set<() => boolean>();
