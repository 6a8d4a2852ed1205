export const GUIDE_IDS = [
  'bristolScale',
  'fibre',
  'hydration',
  'routine',
  'stress',
  'whenToSeeDoctor',
] as const;

export type GuideId = (typeof GUIDE_IDS)[number];
