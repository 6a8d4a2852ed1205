import { useMutation } from '@tanstack/react-query';
import { createContext, useEffect, useRef, useState, type ReactNode } from 'react';

import { hasLockTimeoutElapsed } from '@/domain/appLock';
import type { Timestamp } from '@/domain/dates';
import { authenticateUser } from '@/operations/appLock';

import { useServices } from './ServicesContext';
import { useSettings } from './SettingsContext';
import { useAppStateListener } from './useAppStateListener';
import { useRequiredContext } from './useRequiredContext';

type AppLock = {
  isLocked: boolean;
  /** True while locked, and while the app lock is enabled and the app is not active. */
  isContentHidden: boolean;
  hasUnlockFailed: boolean;
  unlock: () => void;
};

const AppLockContext = createContext<AppLock | null>(null);

export function AppLockProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const { appLockEnabled } = useSettings();
  const [isLocked, setIsLocked] = useState(appLockEnabled);
  const [isActive, setIsActive] = useState(true);
  const backgroundedAt = useRef<Timestamp | null>(null);

  const {
    mutate: authenticate,
    isPending,
    isError,
    data: result,
  } = useMutation({
    mutationFn: () => authenticateUser(services),
    // `unavailable` unlocks: a user who removed the device passcode has no way to authenticate.
    onSuccess: (authenticationResult) => setIsLocked(authenticationResult === 'failure'),
  });

  useEffect(() => {
    if (isLocked) authenticate();
  }, [isLocked, authenticate]);

  useEffect(() => {
    void services.screenPrivacy.setSnapshotHidden(appLockEnabled);
  }, [services, appLockEnabled]);

  useAppStateListener((appState) => {
    const now = services.clock.getNow();
    setIsActive(appState === 'active');
    // Android's passcode prompt moves the locked app to the background; that does not count.
    if (appState === 'background' && appLockEnabled && !isLocked) backgroundedAt.current ??= now;
    if (appState === 'active' && backgroundedAt.current) {
      if (appLockEnabled && hasLockTimeoutElapsed(backgroundedAt.current, now)) setIsLocked(true);
      backgroundedAt.current = null;
    }
  });

  const appLock: AppLock = {
    isLocked,
    isContentHidden: isLocked || (appLockEnabled && !isActive),
    hasUnlockFailed: isError || result === 'failure',
    unlock: () => {
      // Android cancels a prompt when a second one is requested.
      if (!isPending) authenticate();
    },
  };
  return <AppLockContext value={appLock}>{children}</AppLockContext>;
}

export function useAppLock(): AppLock {
  return useRequiredContext(AppLockContext, 'AppLockProvider');
}
