import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Card } from './Card';
import { DividedList } from './DividedList';

type ListCardProps = { title?: string; children: ReactNode };

export function ListCard({ title, children }: ListCardProps): ReactNode {
  return (
    <Card padding="list">
      {title ? (
        <AppText variant="subheading" role="heading" className="pt-2.5">
          {title}
        </AppText>
      ) : null}
      <DividedList>{children}</DividedList>
    </Card>
  );
}
