import type { ReactNode } from 'react';

import type { ColorToken } from '@/constants/theme';

import { AppText, type TextTone } from './AppText';
import { TintedView } from './TintedView';

type TagProps = { label: string; tone?: TextTone; color?: ColorToken };

export function Tag({ label, tone = 'muted-foreground', color = tone }: TagProps): ReactNode {
  return (
    <TintedView color={color} className="max-w-full rounded-xl px-2 py-[3px]">
      <AppText variant="caption" tone={tone} className="font-medium">
        {label}
      </AppText>
    </TintedView>
  );
}
