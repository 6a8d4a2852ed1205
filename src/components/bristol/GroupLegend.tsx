import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useLocale } from '@/context/LocaleContext';
import { BRISTOL_GROUPS } from '@/domain/bristol';

import { GroupDot } from './GroupDot';

type LegendItem = { label: string; marker: ReactNode };

export function GroupLegend({ extraItems = [] }: { extraItems?: LegendItem[] }): ReactNode {
  const { t } = useLocale();
  const groupItems = BRISTOL_GROUPS.map((group) => ({
    label: `${t(`bristol.groups.${group}`)} ${t(`bristol.groupTypes.${group}`)}`,
    marker: <GroupDot group={group} size={9} />,
  }));
  return (
    <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4 gap-y-1.5">
      {[...groupItems, ...extraItems].map(({ label, marker }) => (
        <View key={label} className="flex-row items-center gap-1.5">
          {marker}
          <AppText variant="caption">{label}</AppText>
        </View>
      ))}
    </View>
  );
}
