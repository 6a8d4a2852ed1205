import { useWindowDimensions } from 'react-native';

import { COMPACT_WIDTH, LARGE_FONT_SCALE } from '@/constants/layout';

type Layout = {
  /** The window is narrow for the current text size. */
  isCompact: boolean;
  /** Text is so large that the parts of a row need a line each. */
  isLargeText: boolean;
};

export function useLayout(): Layout {
  const { width, fontScale } = useWindowDimensions();
  const isLargeText = fontScale >= LARGE_FONT_SCALE;
  return { isCompact: isLargeText || width / Math.max(1, fontScale) < COMPACT_WIDTH, isLargeText };
}
