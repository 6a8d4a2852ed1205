import type { BadgeStyle } from '@/components/ui/IconBadge';
import type { ContextFactorId } from '@/domain/trends/factors';

export const FACTOR_BADGES: Record<ContextFactorId | 'personalInput', BadgeStyle> = {
  waterGlasses: { icon: 'water', color: 'soft' },
  fibreMeals: { icon: 'nutrition', color: 'typical' },
  sleepHours: { icon: 'moon', color: 'loose' },
  stress: { icon: 'pulse', color: 'hard' },
  exerciseMin: { icon: 'walk', color: 'primary' },
  period: { icon: 'flower', color: 'loose' },
  personalInput: { icon: 'pricetag', color: 'muted-foreground' },
};
