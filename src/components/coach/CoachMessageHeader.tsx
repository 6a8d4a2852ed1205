import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { useLocale } from '@/context/LocaleContext';
import type { CoachSeverity } from '@/domain/coach/coachMessage';

const SEVERITY_BADGES = {
  safety: { icon: 'medkit', color: 'destructive' },
  attention: { icon: 'eye', color: 'warning' },
  tip: { icon: 'bulb', color: 'info' },
  praise: { icon: 'happy', color: 'primary' },
} as const;

type CoachMessageHeaderProps = { severity: CoachSeverity; title: string; trailing?: ReactNode };

export function CoachMessageHeader({
  severity,
  title,
  trailing,
}: CoachMessageHeaderProps): ReactNode {
  const { t } = useLocale();
  const badge = SEVERITY_BADGES[severity];
  return (
    <View className="flex-row items-center gap-3">
      <IconBadge {...badge} />
      <View className="flex-1">
        <AppText variant="label" tone={badge.color}>
          {t(`coach.severities.${severity}`)}
        </AppText>
        <AppText variant="subheading" role="heading">
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}
