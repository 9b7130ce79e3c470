import { useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { clamp, type Point, type Size } from '@salon/core/drawing/geometry';
import { smoothPath, thinned } from '@salon/core/drawing/stroke';
import { limits } from '@salon/core/limits';
import { Text } from '@/components/ui/text';
import { colors } from '@/constants/theme';
import { classNames } from '@/lib/class-names';
import { pinnedText } from '@/lib/large-text';
import { ownTouches } from '@/lib/own-touches';
import { signaturePng } from '@/lib/signature-png';

const PEN = {
  fill: 'none',
  stroke: colors.ink,
  strokeWidth: 2.5,
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
} as const;
const THINNING = 0.3;

export interface SignaturePadHandle {
  /** The signature as a PNG in base64. */
  png(): Promise<string>;
}

interface SignaturePadProps {
  label: string;
  /** The finished strokes. An empty list clears the pad. */
  value: readonly Point[][];
  onChange: (strokes: Point[][]) => void;
  invalid?: boolean;
  /** Gives the pad its height: `flex-1` or `h-44`. */
  className: string;
  ref?: Ref<SignaturePadHandle>;
}

/** How far to zoom out so that strokes made before the device was turned still fit. */
function zoomFor(strokes: readonly Point[][], { width, height }: Size): number {
  return strokes.flat().reduce((zoom, { x, y }) => Math.max(zoom, x / width, y / height), 1);
}

export function SignaturePad(props: SignaturePadProps): ReactElement {
  const { label, value, onChange, invalid, className, ref } = props;
  const svg = useRef<Svg>(null);
  const [size, setSize] = useState<Size>({ width: 1, height: 1 });
  const [wet, setWet] = useState<Point[]>([]);
  // Samples can arrive faster than renders.
  const [pen] = useState(() => new Set<Point>());
  const zoom = zoomFor(value, size);

  useImperativeHandle(ref, () => ({ png: () => signaturePng(svg.current!) }), []);

  function extend({ x, y }: Point): void {
    if (pen.size >= limits.strokePoints) return;
    pen.add({ x: clamp(x, 0, size.width) * zoom, y: clamp(y, 0, size.height) * zoom });
    setWet([...pen]);
  }

  function lift(): void {
    const hasRoom = value.length < limits.signatureStrokes;
    if (pen.size > 0 && hasRoom) onChange([...value, thinned([...pen], THINNING)]);
    pen.clear();
    setWet([]);
  }

  const draw = Gesture.Pan()
    .withTestId('signature')
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(extend)
    .onUpdate(extend)
    .onFinalize(lift);

  return (
    <View
      className={classNames(
        'overflow-hidden rounded-card border bg-card',
        invalid ? 'border-bad' : 'border-outline',
        className,
      )}
    >
      <View aria-hidden className="absolute inset-x-6 top-[68%] gap-1">
        <View className="h-px bg-outline" />
        <Text variant="secondary" selectable={false} {...pinnedText()}>
          Sign above the line
        </Text>
      </View>
      <GestureDetector gesture={draw}>
        <View
          ref={ownTouches}
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          style={StyleSheet.absoluteFill}
          // A screen that is covered reports no size.
          onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
        >
          <Svg
            ref={svg}
            pointerEvents="none"
            width={size.width}
            height={size.height}
            viewBox={`0 0 ${size.width * zoom} ${size.height * zoom}`}
          >
            <Path {...PEN} d={value.map(smoothPath).join('')} />
            <Path {...PEN} d={smoothPath(wet)} />
          </Svg>
        </View>
      </GestureDetector>
    </View>
  );
}
