import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { Message } from '@/components/ui/Message';
import { Screen } from '@/components/ui/Screen';
import { useAppLock } from '@/context/AppLockContext';
import { useLocale } from '@/context/LocaleContext';
import { useBackButton } from '@/hooks/useBackButton';

/** Covers `children` without unmounting them, so an unfinished form survives the lock. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const { t } = useLocale();
  const { isLocked, isContentHidden, hasUnlockFailed, unlock } = useAppLock();
  useBackButton(() => BackHandler.exitApp(), isLocked);
  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  return (
    <View className="flex-1 bg-background">
      <View
        collapsable={false}
        aria-hidden={isContentHidden}
        className={`flex-1 ${isContentHidden ? 'opacity-0' : 'opacity-100'}`}
      >
        {children}
      </View>
      {isContentHidden && (
        <View className="absolute inset-0">
          <Screen isCentered>
            {isLocked && (
              <Message
                icon="lock-closed"
                title={t('appLock.locked')}
                body={t('appLock.lockedBody')}
              >
                <Button label={t('appLock.unlock')} icon="lock-open-outline" onPress={unlock} />
                <View className="items-center">
                  <ErrorText message={hasUnlockFailed ? t('appLock.failed') : null} />
                </View>
              </Message>
            )}
          </Screen>
        </View>
      )}
    </View>
  );
}
