import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { smoothPath } from '@salon/core/drawing/stroke';
import { colors } from '@/constants/theme';
import { useRead } from '@/hooks/use-read';

const HEIGHT = 96;
const MARGIN = 8;

/** The ink of a signature, once the server has it. */
export function StoredSignature({ id }: { id: string }): ReactElement | null {
  const strokes = useRead('getSignature', { params: { id } }).data?.strokes;
  if (!strokes) return null;
  const reach = (axis: 'x' | 'y'): number =>
    strokes.flat().reduce((most, point) => Math.max(most, point[axis]), 0) + MARGIN;
  return (
    <View accessible role="img" aria-label="The guest’s signature">
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${reach('x')} ${reach('y')}`}
        preserveAspectRatio="xMinYMid meet"
      >
        <Path
          d={strokes.map(smoothPath).join('')}
          fill="none"
          stroke={colors.ink}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
