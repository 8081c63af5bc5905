import { memo, type ReactNode } from 'react';
import { Svg, Circle } from 'react-native-svg';

import { colors } from '@/constants/theme';

// The stars keep to the sides, where they cannot be mistaken for punctuation.
const STARS: [xPercent: number, yPercent: number, radius: number][] = [
  [2, 58, 0.8],
  [5, 23, 0.7],
  [4, 41, 1.1],
  [8, 52, 1.2],
  [9, 66, 0.7],
  [12, 31, 0.6],
  [14, 70, 0.9],
  [21, 19, 0.9],
  [38, 11, 0.7],
  [47, 16, 1],
  [61, 10, 0.6],
  [66, 18, 0.7],
  [82, 21, 0.8],
  [88, 28, 0.7],
  [89, 68, 1.1],
  [92, 35, 1.2],
  [93, 49, 0.8],
  [95, 27, 0.9],
  [96, 42, 1.1],
  [98, 61, 0.8],
];

export const Stars = memo(function Stars(): ReactNode {
  return (
    <Svg width="100%" height="100%">
      {STARS.map(([xPercent, yPercent, radius], index) => (
        <Circle
          key={index}
          cx={`${xPercent}%`}
          cy={`${yPercent}%`}
          r={radius}
          fill={colors.text}
          opacity={radius * 0.65}
        />
      ))}
    </Svg>
  );
});
