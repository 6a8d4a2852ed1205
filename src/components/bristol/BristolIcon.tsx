import { memo, type ReactNode } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';

import { PALETTES } from '@/constants/theme';
import { BRISTOL_DRAWINGS, DRAWING_HEIGHT, DRAWING_WIDTH } from '@/data/bristolDrawings';
import { getBristolGroup, type BristolType } from '@/domain/bristol';
import { useTheme } from '@/hooks/useTheme';

type BristolIconProps = { bristolType: BristolType; width: number };

export const BristolIcon = memo(function BristolIcon({
  bristolType,
  width,
}: BristolIconProps): ReactNode {
  const fill = useTheme().colors[getBristolGroup(bristolType)];
  const { paths, circles, highlights } = BRISTOL_DRAWINGS[bristolType];
  return (
    <Svg
      width={width}
      height={(width * DRAWING_HEIGHT) / DRAWING_WIDTH}
      viewBox={`0 0 ${DRAWING_WIDTH} ${DRAWING_HEIGHT}`}
    >
      {paths.map((path) => (
        <Path key={path} d={path} fill={fill} />
      ))}
      {circles.map(([centerX, centerY, radius], index) => (
        <Circle key={index} cx={centerX} cy={centerY} r={radius} fill={fill} />
      ))}
      <Path
        d={highlights}
        fill="none"
        stroke={PALETTES.light.card}
        strokeOpacity={0.6}
        strokeWidth={1.9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
