import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

const PADDING_CLASSES = {
  content: 'gap-3 p-4',
  /** For rows that have their own vertical padding. */
  list: 'px-4 py-1',
  /** For a grid whose cells need the full width. */
  grid: 'gap-3 px-2 pb-4 pt-2',
};

type CardProps = Omit<ViewProps, 'style'> & { padding?: keyof typeof PADDING_CLASSES };

export function Card({ padding = 'content', className = '', ...viewProps }: CardProps): ReactNode {
  const { cardShadow } = useTheme();
  return (
    <View
      style={cardShadow}
      className={`rounded-2xl bg-card ${PADDING_CLASSES[padding]} ${className}`}
      {...viewProps}
    />
  );
}
