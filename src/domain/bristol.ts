export const BRISTOL_TYPES = [1, 2, 3, 4, 5, 6, 7] as const;
export type BristolType = (typeof BRISTOL_TYPES)[number];

export const BRISTOL_GROUPS = ['hard', 'typical', 'soft', 'loose'] as const;
export type BristolGroup = (typeof BRISTOL_GROUPS)[number];

const GROUP_BY_TYPE: Record<BristolType, BristolGroup> = {
  1: 'hard',
  2: 'hard',
  3: 'typical',
  4: 'typical',
  5: 'soft',
  6: 'loose',
  7: 'loose',
};

type HasBristolType = { bristolType: BristolType };

export function getBristolGroup(bristolType: BristolType): BristolGroup {
  return GROUP_BY_TYPE[bristolType];
}

export function findBristolType(value: number): BristolType | null {
  return BRISTOL_TYPES.find((bristolType) => bristolType === value) ?? null;
}

export function isHard({ bristolType }: HasBristolType): boolean {
  return getBristolGroup(bristolType) === 'hard';
}

export function isTypical({ bristolType }: HasBristolType): boolean {
  return getBristolGroup(bristolType) === 'typical';
}

export function isLoose({ bristolType }: HasBristolType): boolean {
  return getBristolGroup(bristolType) === 'loose';
}

export function isHardOrLoose(entry: HasBristolType): boolean {
  return isHard(entry) || isLoose(entry);
}
