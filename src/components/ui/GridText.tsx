import type { ComponentProps, ReactNode } from 'react';

import { AppText } from './AppText';

const MAX_FONT_SCALE = 1.3;

/** Centred text for a grid of fixed columns, such as a calendar, where the width cannot grow. */
export function GridText({
  className = '',
  ...textProps
}: ComponentProps<typeof AppText>): ReactNode {
  return (
    <AppText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={`text-center ${className}`}
      {...textProps}
    />
  );
}
