import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { TintedView } from './TintedView';

const TILE_POSITION_CLASSES = [
  'left-1 top-5',
  'right-0 top-9',
  'bottom-5 left-4',
  'bottom-2 right-5',
];

type IllustrationProps = {
  icon: IconName;
  color: ColorToken;
  /** Up to four drawings, displayed on tiles around `icon`. */
  tiles: ReactNode[];
};

export function Illustration({ icon, color, tiles }: IllustrationProps): ReactNode {
  const { colors, cardShadow } = useTheme();
  return (
    <View
      aria-hidden
      className="h-[200px] w-[272px] max-w-full items-center justify-center self-center"
    >
      <TintedView
        color={color}
        className="h-[200px] w-[200px] items-center justify-center rounded-full"
      >
        <TintedView color={color} className="h-36 w-36 items-center justify-center rounded-full">
          <View
            style={{ backgroundColor: colors[color] }}
            className="h-[84px] w-[84px] items-center justify-center rounded-[28px]"
          >
            <Icon name={icon} size={40} color="primary-foreground" />
          </View>
        </TintedView>
      </TintedView>
      {tiles.map((tile, index) => (
        <View
          key={index}
          style={cardShadow}
          className={`absolute h-[52px] w-[60px] items-center justify-center rounded-2xl border border-border/50 bg-card ${TILE_POSITION_CLASSES[index]}`}
        >
          {tile}
        </View>
      ))}
    </View>
  );
}
