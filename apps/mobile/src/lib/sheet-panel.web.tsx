import { useState, type PointerEvent, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { SheetHandle } from '@/components/ui/sheet-handle';
import { sizes } from '@/constants/theme';
import { animated } from './browser-motion';
import type { SheetPanelProps } from './sheet-panel';

const DISMISSING_PULL = 80;

const rise = animated({ translate: ['0 48px', '0 0'] }, { duration: 160, easing: 'ease-out' });

/** Laid out by the browser, so that it shows in its first frame with nothing to measure. */
export function SheetPanel(props: SheetPanelProps): ReactElement {
  const { tall, topInset, dismissible, onDismiss, children } = props;
  const [drag, setDrag] = useState<{ from: number; pull: number } | null>(null);

  function grab({ currentTarget, pointerId, clientY }: PointerEvent): void {
    currentTarget.setPointerCapture(pointerId);
    if (dismissible) setDrag({ from: clientY, pull: 0 });
  }

  return (
    <div
      ref={rise}
      className="absolute inset-x-0 bottom-0 mx-auto flex flex-col"
      style={{
        maxWidth: sizes.sheet,
        height: tall ? '100%' : undefined,
        maxHeight: `calc(100% - ${topInset}px)`,
        transform: drag ? `translateY(${drag.pull}px)` : undefined,
      }}
    >
      <div
        className="cursor-grab touch-none select-none"
        onPointerDown={grab}
        onPointerMove={({ clientY }) =>
          drag && setDrag({ ...drag, pull: Math.max(0, clientY - drag.from) })
        }
        onPointerUp={() => drag && drag.pull > DISMISSING_PULL && onDismiss()}
        onLostPointerCapture={() => setDrag(null)}
      >
        <SheetHandle />
      </div>
      {tall ? (
        <View className="flex-1 bg-page">{children}</View>
      ) : (
        <ScrollView className="bg-page">{children}</ScrollView>
      )}
    </div>
  );
}
