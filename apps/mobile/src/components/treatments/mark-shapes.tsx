import { memo, type ReactElement } from 'react';
import { Path, Text } from 'react-native-svg';
import type { Mark } from '@salon/core/contract/marks';
import { LABEL_FONT, paintOf } from '@salon/core/treatments/paint';

const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** Memoised, so that a new mark does not work out the paths of all the others again. */
export const MarkShape = memo(function MarkShape({ mark }: { mark: Mark }): ReactElement {
  const { path, lines, text } = paintOf(mark);
  return (
    <>
      {lines.map(({ color, width }, index) => (
        <Path key={index} d={path} {...LINE} stroke={color} strokeWidth={width} />
      ))}
      {text && (
        <Text
          x={text.x}
          y={text.y}
          fill={text.color}
          fontFamily={LABEL_FONT}
          fontSize={text.size}
          fontWeight="bold"
          textAnchor="middle"
        >
          {text.value}
        </Text>
      )}
    </>
  );
});

interface MarkShapesProps {
  marks: readonly Mark[];
  /** The index of a mark that is being drawn elsewhere. */
  except?: number | null;
}

/** For an Svg whose units are the photo's pixels. */
export function MarkShapes({ marks, except }: MarkShapesProps): ReactElement {
  return (
    <>{marks.map((mark, index) => index !== except && <MarkShape key={index} mark={mark} />)}</>
  );
}
