import type { ReactNode } from 'react';

import { AppText, type TextTone } from './AppText';
import { SplitRow } from './SplitRow';

type ValueRowProps = { label: string; value: string; detail?: string; tone?: TextTone };

export function ValueRow({ label, value, detail, tone }: ValueRowProps): ReactNode {
  return (
    <SplitRow accessible className="py-2.5">
      <AppText tone={tone} className="shrink">
        {label}
      </AppText>
      <AppText variant="strong" className="shrink">
        {value}
      </AppText>
      {detail ? (
        <AppText variant="secondary" className="w-full">
          {detail}
        </AppText>
      ) : null}
    </SplitRow>
  );
}
