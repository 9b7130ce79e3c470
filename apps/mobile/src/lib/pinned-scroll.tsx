import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import type { Point, Size } from '@salon/core/drawing/geometry';

export interface Scroller {
  offset(): Point;
  scrollTo(offset: Point): void;
}

/** Its points count from the corner of the part in view, so they hold still while that scrolls. */
export interface DragListener {
  holdMs: number;
  /** Whether there is something to pick up at the point. */
  pickUp(point: Point): boolean;
  move(point: Point): void;
  /** `dropped` is false when the drag was interrupted. */
  release(dropped: boolean): void;
}

export interface PinnedScrollProps {
  ref: Ref<Scroller>;
  label: string;
  content: Size;
  /** The width of `left` and the height of `top`. */
  corner: Size;
  top: ReactNode;
  left: ReactNode;
  /** Under the children. Taps on it go to `onTap`. */
  backdrop: ReactNode;
  children: ReactNode;
  /** These two give a point of the content. Only a mouse hovers. */
  onTap(point: Point): void;
  onHover(point: Point | null): void;
  drag: DragListener;
}

/** Content that scrolls both ways under a pinned top row and left column. */
export function PinnedScroll(props: PinnedScrollProps): ReactElement {
  const { ref, label, content, corner, top, left, backdrop, children, onTap, drag } = props;
  const early = useRef<Point | null>({ x: 0, y: 0 });
  const [dragging, setDragging] = useState(false);
  const across = useRef<Animated.ScrollView>(null);
  const down = useRef<Animated.ScrollView>(null);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const onAcross = useAnimatedScrollHandler(({ contentOffset }) => x.set(contentOffset.x));
  const onDown = useAnimatedScrollHandler(({ contentOffset }) => y.set(contentOffset.y));
  const followsAcross = useAnimatedStyle(() => ({ transform: [{ translateX: -x.get() }] }));

  function scrollTo(offset: Point): void {
    if (early.current) early.current = offset;
    across.current?.scrollTo({ x: offset.x, animated: false });
    down.current?.scrollTo({ y: offset.y, animated: false });
  }
  useImperativeHandle(ref, () => ({
    offset: () => early.current ?? { x: x.get(), y: y.get() },
    scrollTo,
  }));

  // A scroll that is asked for before the content has a size goes nowhere.
  function catchUp(): void {
    if (early.current) scrollTo(early.current);
    early.current = null;
  }

  const inView = (touch: Point): Point => ({ x: touch.x - corner.width, y: touch.y });
  const hold = Gesture.Pan()
    .withTestId('hold-and-drag')
    .runOnJS(true)
    .maxPointers(1)
    .activateAfterLongPress(drag.holdMs)
    .onStart((touch) => {
      if (!drag.pickUp(inView(touch))) return;
      setDragging(true);
      void impactAsync(ImpactFeedbackStyle.Medium);
    })
    .onUpdate((touch) => drag.move(inView(touch)))
    .onEnd((_touch, finished) => {
      setDragging(false);
      drag.release(finished);
    });

  return (
    <View aria-label={label} className="flex-1">
      <View className="overflow-hidden" style={{ marginLeft: corner.width, height: corner.height }}>
        <Animated.View style={[{ width: content.width, height: corner.height }, followsAcross]}>
          {top}
        </Animated.View>
      </View>
      <GestureDetector gesture={hold}>
        <View collapsable={false} className="flex-1">
          <Animated.ScrollView
            ref={down}
            onScroll={onDown}
            scrollEnabled={!dragging}
            onContentSizeChange={catchUp}
          >
            <View className="flex-row" style={{ height: content.height }}>
              <View style={{ width: corner.width }}>{left}</View>
              <Animated.ScrollView
                ref={across}
                onScroll={onAcross}
                horizontal
                bounces={false}
                scrollEnabled={!dragging}
              >
                <View style={content}>
                  {backdrop}
                  <Pressable
                    testID="backdrop"
                    accessible={false}
                    style={StyleSheet.absoluteFill}
                    onPress={({ nativeEvent }) =>
                      onTap({ x: nativeEvent.locationX, y: nativeEvent.locationY })
                    }
                  />
                  {children}
                </View>
              </Animated.ScrollView>
            </View>
          </Animated.ScrollView>
        </View>
      </GestureDetector>
    </View>
  );
}
