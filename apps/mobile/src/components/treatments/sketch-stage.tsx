import type { ReactElement, ReactNode } from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type GestureTouchEvent,
  type PanGesture,
} from 'react-native-gesture-handler';
import Svg, { Rect } from 'react-native-svg';
import { useStore } from 'zustand';
import { scaleOf, visibleBox, type Viewport } from '@salon/core/drawing/viewport';
import { boundsOf, describeMarks } from '@salon/core/treatments/marks';
import type { Sketch } from '@salon/core/treatments/sketch';
import {
  fingerDown,
  fingerMove,
  fingersLost,
  fingerUp,
  type Finger,
} from '@salon/core/treatments/sketch-touches';
import { colors } from '@/constants/theme';
import type { SketchStore } from '@/hooks/use-sketch';
import { ownTouches } from '@/lib/own-touches';
import { MarkShape, MarkShapes } from './mark-shapes';
import { PrivateImage } from './private-image';

const SELECTION_MARGIN = 8;

type LayerProps = { store: SketchStore; view: Viewport };

/** The size of the stage at any zoom, and painted apart from the other layers. */
function Layer({ view, children }: { view: Viewport; children: ReactNode }): ReactElement {
  const { x, y, width, height } = visibleBox(view);
  return (
    <View pointerEvents="none" className="absolute inset-0 web:will-change-transform">
      <Svg {...view.stage} viewBox={`${x} ${y} ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

function Picture({ uri, view }: { uri: string; view: Viewport }): ReactElement {
  const { image, stage, zoom, center } = view;
  const scale = scaleOf(view);
  const [width, height] = [(image.width * scale) / zoom, (image.height * scale) / zoom];
  const transform = [
    { translateX: (stage.width - width) / 2 + (image.width / 2 - center.x) * scale },
    { translateY: (stage.height - height) / 2 + (image.height / 2 - center.y) * scale },
    { scale: zoom },
  ];
  return (
    <View
      testID="sketch-photo"
      pointerEvents="none"
      className="absolute left-0 top-0"
      style={{ width, height, transform }}
    >
      <PrivateImage uri={uri} contentFit="fill" allowDownscaling={false} />
    </View>
  );
}

function SettledMarks({ store, view }: LayerProps): ReactElement {
  const marks = useStore(store, (sketch) => sketch.marks);
  const lifted = useStore(store, ({ draft, selected }) => (draft ? selected : null));
  return (
    <Layer view={view}>
      <MarkShapes marks={marks} except={lifted} />
    </Layer>
  );
}

/** All that renders while a finger draws. */
function WetInk({ store }: { store: SketchStore }): ReactElement | null {
  const draft = useStore(store, (sketch) => sketch.draft);
  return draft && <MarkShape mark={draft} />;
}

function SelectionFrame({ store, view }: LayerProps): ReactElement | null {
  const mark = useStore(store, ({ selected, draft, marks }) =>
    selected === null ? null : (draft ?? marks[selected]),
  );
  if (!mark) return null;
  const box = boundsOf(mark);
  const margin = SELECTION_MARGIN / scaleOf(view);
  const frame = {
    x: box.x - margin,
    y: box.y - margin,
    width: box.width + 2 * margin,
    height: box.height + 2 * margin,
    rx: margin,
    fill: 'none',
    strokeWidth: margin / 4,
  };
  return (
    <>
      <Rect {...frame} stroke={colors.ink} />
      <Rect {...frame} stroke={colors.card} strokeDasharray={[margin, margin]} />
    </>
  );
}

/** A pan claims the touch from the navigator, and its raw touches are all that is read. */
function touchesTo(store: SketchStore): PanGesture {
  const apply =
    (step: (sketch: Sketch, finger: Finger) => Sketch) =>
    ({ changedTouches }: GestureTouchEvent): void =>
      store.setState((sketch) => changedTouches.reduce(step, sketch));
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .withTestId('sketch')
    .onTouchesDown(apply(fingerDown))
    .onTouchesMove(apply(fingerMove))
    .onTouchesUp(apply(fingerUp))
    .onTouchesCancelled(() => store.setState(fingersLost));
}

interface SketchStageProps {
  store: SketchStore;
  uri: string;
  showsMarks: boolean;
}

export function SketchStage({ store, uri, showsMarks }: SketchStageProps): ReactElement {
  const view = useStore(store, (sketch) => sketch.view);
  const description = describeMarks(useStore(store, (sketch) => sketch.marks));

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const stage = { width: layout.width, height: layout.height };
    store.setState((sketch) => ({ view: { ...sketch.view, stage } }));
  }

  return (
    <GestureDetector gesture={touchesTo(store)}>
      <View
        ref={ownTouches}
        role="img"
        aria-label={`Photo. ${description}`}
        collapsable={false}
        className="flex-1 overflow-hidden web:cursor-crosshair"
        onLayout={onLayout}
      >
        {scaleOf(view) > 0 && (
          <>
            <Picture uri={uri} view={view} />
            {showsMarks && <SettledMarks store={store} view={view} />}
            <Layer view={view}>
              <WetInk store={store} />
              {showsMarks && <SelectionFrame store={store} view={view} />}
            </Layer>
          </>
        )}
      </View>
    </GestureDetector>
  );
}
