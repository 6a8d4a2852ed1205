import type { ReactNode } from 'react';

import { TintedView } from '@/components/ui/TintedView';
import { getBristolGroup, type BristolType } from '@/domain/bristol';

import { BristolIcon } from './BristolIcon';

export function BristolTile({ bristolType }: { bristolType: BristolType }): ReactNode {
  return (
    <TintedView
      color={getBristolGroup(bristolType)}
      className="h-11 w-14 items-center justify-center rounded-xl"
    >
      <BristolIcon bristolType={bristolType} width={44} />
    </TintedView>
  );
}
