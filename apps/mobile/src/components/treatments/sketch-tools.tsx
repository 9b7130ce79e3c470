import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { inkColors } from '@salon/core/contract/marks';
import { MAX_ZOOM } from '@salon/core/drawing/viewport';
import { inks } from '@salon/core/treatments/paint';
import {
  chooseColor,
  isFull,
  redo,
  replaceSelected,
  undo,
  zoomBy,
  type Tool,
} from '@salon/core/treatments/sketch';
import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { Touch } from '@/components/ui/touch';
import type { SketchStore } from '@/hooks/use-sketch';
import { classNames } from '@/lib/class-names';
import { growsAtMost } from '@/lib/text-scale';
import { DarkToggle } from './dark-toggle';

const TOOLS: Record<Tool, { label: string; icon: IconName; hint: string }> = {
  arrow: { label: 'Arrow', icon: 'arrow-forward', hint: 'Drag towards the spot. Pinch to zoom.' },
  pen: { label: 'Pen', icon: 'pencil', hint: 'Draw with one finger. Pinch to zoom.' },
  label: { label: 'Text', icon: 'text', hint: 'Tap where the label goes.' },
  select: { label: 'Select', icon: 'move', hint: 'Tap a mark, then drag or delete it.' },
};

const FULL = 'This photo is full. Delete a mark to add another.';
const ZOOM_STEP = 2;

type Props = { store: SketchStore };

function Colors({ store }: Props): ReactElement {
  const chosen = useStore(store, (sketch) => sketch.color);
  return (
    <View role="radiogroup" aria-label="Color" className="flex-1 flex-row gap-1">
      {inkColors.map((color) => (
        <Touch
          key={color}
          role="radio"
          label={inks[color].name}
          aria-checked={color === chosen}
          className={classNames(
            'h-target w-target rounded-full border-2 p-1',
            color === chosen ? 'border-card' : 'border-ink',
          )}
          onPress={() => store.setState((sketch) => chooseColor(sketch, color))}
        >
          <View className="flex-1 rounded-full" style={{ backgroundColor: inks[color].body }} />
        </Touch>
      ))}
    </View>
  );
}

export function SketchTools({ store }: Props): ReactElement {
  const { tool, full, hasSelection, canUndo, canRedo } = useStore(
    store,
    useShallow((sketch) => ({
      tool: sketch.tool,
      full: isFull(sketch),
      hasSelection: sketch.selected !== null,
      canUndo: sketch.past.length > 0,
      canRedo: sketch.undone.length > 0,
    })),
  );
  return (
    <>
      <Text
        variant="secondary"
        color="ink-pale"
        className="-my-1 text-center"
        {...growsAtMost(1.2)}
      >
        {full ? FULL : tool !== 'look' && TOOLS[tool].hint}
      </Text>
      <View className="flex-row items-center gap-1">
        <Colors store={store} />
        {hasSelection && (
          <IconButton
            icon="trash-outline"
            variant="onDark"
            label="Delete mark"
            onPress={() => store.setState((sketch) => replaceSelected(sketch, []))}
          />
        )}
        <IconButton
          icon="arrow-undo"
          variant="onDark"
          label="Undo"
          disabled={!canUndo}
          onPress={() => store.setState(undo)}
        />
        <IconButton
          icon="arrow-redo"
          variant="onDark"
          label="Redo"
          disabled={!canRedo}
          onPress={() => store.setState(redo)}
        />
      </View>
      <View role="radiogroup" aria-label="Tool" className="flex-row gap-2">
        {(Object.keys(TOOLS) as Tool[]).map((name) => (
          <DarkToggle
            key={name}
            role="radio"
            icon={TOOLS[name].icon}
            label={TOOLS[name].label}
            on={name === tool}
            onPress={() => store.setState({ tool: name, selected: null })}
          />
        ))}
      </View>
    </>
  );
}

/** For one hand, and for a mouse. */
export function ZoomButtons({ store }: Props): ReactElement {
  const zoom = useStore(store, (sketch) => sketch.view.zoom);
  const by = (factor: number) => () => store.setState((sketch) => zoomBy(sketch, factor));
  return (
    <View pointerEvents="box-none" className="absolute bottom-2 right-4 gap-2">
      {zoom > 1 && (
        <IconButton icon="remove" variant="onDark" label="Zoom out" onPress={by(1 / ZOOM_STEP)} />
      )}
      <IconButton
        icon="add"
        variant="onDark"
        label="Zoom in"
        disabled={zoom >= MAX_ZOOM}
        onPress={by(ZOOM_STEP)}
      />
    </View>
  );
}
