import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BristolIcon } from '@/components/bristol/BristolIcon';
import { IconIllustration } from '@/components/ui/IconIllustration';
import { TintedView } from '@/components/ui/TintedView';
import { BRISTOL_TYPES, getBristolGroup } from '@/domain/bristol';
import type { GuideId } from '@/domain/guides';
import { useLayout } from '@/hooks/useLayout';

import { GUIDE_STYLES } from './guideStyles';

export function GuideIllustration({ guideId }: { guideId: GuideId }): ReactNode {
  const { isCompact } = useLayout();
  if (guideId === 'bristolScale') {
    return (
      <View className="flex-row overflow-hidden rounded-xl">
        {BRISTOL_TYPES.map((bristolType) => (
          <TintedView
            key={bristolType}
            color={getBristolGroup(bristolType)}
            className="flex-1 items-center py-5"
          >
            <BristolIcon bristolType={bristolType} width={isCompact ? 32 : 40} />
          </TintedView>
        ))}
      </View>
    );
  }
  return <IconIllustration {...GUIDE_STYLES[guideId]} />;
}
