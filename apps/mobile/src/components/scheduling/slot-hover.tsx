import { useImperativeHandle, useState, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import type { FreeStart } from '@salon/core/contract/availability';
import { nextSlot } from '@salon/core/scheduling/grid';
import { formatTime } from '@salon/core/time/display';
import { Text } from '@/components/ui/text';
import { inset } from './appointment-card';
import { boxOf, type Geometry } from './grid-geometry';

export type ShowSlot = (slot: FreeStart | null) => void;

const keyOf = (slot: FreeStart | null): string => (slot ? slot.providerId + slot.start : '');

/** Shows a mouse which slot a click would book. It keeps its own state, to spare the grid. */
export function SlotHover({
  ref,
  geometry,
}: {
  ref: Ref<ShowSlot>;
  geometry: Geometry;
}): ReactElement | null {
  const [slot, setSlot] = useState<FreeStart | null>(null);
  useImperativeHandle(
    ref,
    (): ShowSlot => (next) => setSlot((last) => (keyOf(last) === keyOf(next) ? last : next)),
  );

  const box = slot && boxOf(geometry, { ...slot, end: nextSlot(slot.start, geometry.grid) });
  if (!box) return null;
  return (
    <View
      aria-hidden
      pointerEvents="none"
      className="absolute justify-center rounded-lg bg-accent-tint px-1.5"
      style={inset(box)}
    >
      <Text variant="caption" color="accent-deep" numberOfLines={1}>
        + {formatTime(slot.start, geometry.grid.timezone)}
      </Text>
    </View>
  );
}
