import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/ListCard';
import { RowLabel } from '@/components/ui/RowLabel';
import { useLocale } from '@/context/LocaleContext';
import { BRISTOL_TYPES, getBristolGroup } from '@/domain/bristol';
import { joinParts } from '@/utils/text';

import { BristolTile } from './BristolTile';

export function BristolScaleCard(): ReactNode {
  const { t } = useLocale();
  return (
    <ListCard>
      {BRISTOL_TYPES.map((bristolType) => (
        <View key={bristolType} accessible className="flex-row items-center gap-3 py-2">
          <BristolTile bristolType={bristolType} />
          <RowLabel
            title={joinParts([
              t('bristol.type', { type: bristolType }),
              t(`bristol.groups.${getBristolGroup(bristolType)}`),
            ])}
            subtitle={t(`bristol.descriptions.${bristolType}`)}
          />
        </View>
      ))}
    </ListCard>
  );
}
