import type { ReactNode } from 'react';

import { NotFoundCard } from '@/components/ui/NotFoundCard';
import { Screen } from '@/components/ui/Screen';

export default function NotFoundScreen(): ReactNode {
  return (
    <Screen isCentered>
      <NotFoundCard />
    </Screen>
  );
}
