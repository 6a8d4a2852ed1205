import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BristolIcon } from '@/components/bristol/BristolIcon';
import { AppText } from '@/components/ui/AppText';
import { Illustration } from '@/components/ui/Illustration';
import { RowLabel } from '@/components/ui/RowLabel';
import { useLocale } from '@/context/LocaleContext';

const TOPIC_ICONS = {
  network: 'cloud-offline',
  backups: 'phone-portrait',
  files: 'document-text',
  reminders: 'notifications',
  lock: 'lock-closed',
  erase: 'trash',
} as const;

const ILLUSTRATED_TYPES = [4, 5, 2, 6] as const;

export function PrivacyOverview({ topics }: { topics: (keyof typeof TOPIC_ICONS)[] }): ReactNode {
  const { t } = useLocale();
  return (
    <View className="gap-4 pt-3">
      <Illustration
        icon="lock-closed"
        color="primary"
        tiles={ILLUSTRATED_TYPES.map((bristolType) => (
          <BristolIcon key={bristolType} bristolType={bristolType} width={44} />
        ))}
      />
      <AppText variant="display" role="heading">
        {t('onboarding.privacyTitle')}
      </AppText>
      {topics.map((topic) => (
        <RowLabel
          key={topic}
          icon={TOPIC_ICONS[topic]}
          color="primary"
          title={t(`privacy.${topic}.title`)}
          subtitle={t(`privacy.${topic}.body`)}
        />
      ))}
    </View>
  );
}
