import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Photo } from '@salon/core/contract/treatments';
import { clamp } from '@salon/core/drawing/geometry';
import { scaleOf, wholeView } from '@salon/core/drawing/viewport';
import { Icon } from '@/components/ui/icon';
import { useSize } from '@/hooks/use-size';
import { ownTouches } from '@/lib/own-touches';
import { PhotoView } from './photo-view';

const STEPS: Record<string, number> = {
  increment: 0.1,
  decrement: -0.1,
  ArrowRight: 0.1,
  ArrowLeft: -0.1,
};
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface CompareSliderProps {
  pair: [Photo, Photo];
  marked: boolean;
}

/** The first photo over the second, uncovered up to a line that follows the finger. */
export function CompareSlider({ pair: [left, right], marked }: CompareSliderProps): ReactElement {
  const [size, onLayout] = useSize();
  const [share, setShare] = useState(0.5);
  const scale = size ? scaleOf(wholeView(left, size)) : 0;
  const [width, height] = [left.width * scale, left.height * scale];
  const follow = ({ x }: { x: number }): void => setShare(clamp(x / width, 0, 1));
  const step = (name: string): void => setShare(clamp(share + (STEPS[name] ?? 0), 0, 1));
  const drag = Gesture.Pan().runOnJS(true).minDistance(0).onBegin(follow).onUpdate(follow);
  const arrowKeys = { onKeyDown: ({ key }: { key: string }) => step(key) };

  return (
    <View className="absolute inset-0 items-center justify-center" onLayout={onLayout}>
      <GestureDetector gesture={drag}>
        <View
          ref={ownTouches}
          accessible
          role="slider"
          tabIndex={0}
          aria-label="Dividing line"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={Math.round(share * 100)}
          accessibilityActions={ACTIONS}
          onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
          {...arrowKeys}
          className="overflow-hidden"
          style={{ width, height }}
        >
          <PhotoView photo={right} marked={marked} full />
          <View
            className="absolute inset-y-0 left-0 overflow-hidden bg-ink"
            style={{ width: width * share }}
          >
            <View className="flex-1" style={{ width }}>
              <PhotoView photo={left} marked={marked} full />
            </View>
          </View>
          <View
            pointerEvents="none"
            className="absolute inset-y-0 -ml-px w-0.5 items-center justify-center bg-card"
            style={{ left: width * share }}
          >
            <View className="h-target w-target items-center justify-center rounded-full bg-card">
              <Icon name="code" color="ink" />
            </View>
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}
