import type { IconName } from '@/components/ui/Icon';
import type { BadgeStyle } from '@/components/ui/IconBadge';
import type { GuideId } from '@/domain/guides';

/** The Bristol guide uses the drawings of the seven types in place of icons. */
export const GUIDE_STYLES: Record<
  Exclude<GuideId, 'bristolScale'>,
  BadgeStyle & { tileIcons: IconName[] }
> = {
  fibre: {
    icon: 'nutrition',
    color: 'typical',
    tileIcons: ['leaf', 'restaurant', 'basket', 'water'],
  },
  hydration: { icon: 'water', color: 'soft', tileIcons: ['cafe', 'sunny', 'pint', 'bicycle'] },
  routine: { icon: 'sunny', color: 'hard', tileIcons: ['time', 'cafe', 'walk', 'restaurant'] },
  stress: { icon: 'pulse', color: 'loose', tileIcons: ['moon', 'cloud', 'flower', 'body'] },
  whenToSeeDoctor: {
    icon: 'medkit',
    color: 'destructive',
    tileIcons: ['call', 'calendar', 'thermometer', 'document-text'],
  },
};
