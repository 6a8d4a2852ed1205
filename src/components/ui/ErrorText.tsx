import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useFeedback';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function ErrorText({ message }: { message?: string | null }): ReactNode {
  useAnnouncement(message ?? null);
  if (!message) return null;
  return (
    <View accessible role="alert" className="flex-row gap-1.5">
      <Icon name="alert-circle" size={16} color="destructive" />
      <AppText variant="secondary" tone="destructive" className="shrink font-medium">
        {message}
      </AppText>
    </View>
  );
}
