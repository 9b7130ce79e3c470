import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { placedAt } from '@/lib/placement';
import type { Shade } from './day-layout';
import type { Box, Geometry } from './grid-geometry';
import { GridText } from './grid-text';

const SHADES: Record<Shade['kind'], string> = {
  off_hours: 'bg-page',
  break: 'bg-page',
  time_off: 'bg-line',
  elsewhere: 'rounded-lg bg-line',
  processing: 'border-l-[3px] border-dotted border-outline',
};

/** A shorter stretch is shaded without its label. */
const LABEL_HEIGHT = 22;

const ShadeBlock = memo(function ShadeBlock(
  props: Box & Pick<Shade, 'kind' | 'label'>,
): ReactElement {
  const { kind, label, ...box } = props;
  return (
    <View className={`px-2 pt-1 ${SHADES[kind]}`} style={placedAt(box)}>
      {box.height >= LABEL_HEIGHT && (
        <GridText
          numberOfLines={box.height < 2 * LABEL_HEIGHT ? 1 : 2}
          className="text-xs text-ink-soft"
        >
          {label}
        </GridText>
      )}
    </View>
  );
});

interface RulesProps {
  /** The heights of the whole hours, joined: a text stays the same from one day to the next. */
  hourTops: string;
  halfHour: number;
  columnCount: number;
  columnWidth: number;
  height: number;
}

function Rules({ hourTops, halfHour, columnCount, columnWidth, height }: RulesProps): ReactElement {
  return (
    <>
      {hourTops.split(',').map((top) => (
        <View
          key={top}
          className="border-y border-b-line border-t-ink-pale"
          style={placedAt({ top: Number(top), height: halfHour + 1 })}
        />
      ))}
      {Array.from({ length: columnCount }, (_, column) => (
        <View
          key={column}
          className="bg-line"
          style={placedAt({ left: column * columnWidth, top: 0, width: 1, height })}
        />
      ))}
    </>
  );
}

interface GridBackdropProps {
  geometry: Geometry;
  hourTops: readonly number[];
  shades: readonly Shade[];
}

/** The ruled paper under the cards. An empty slot has no view: a tap's position names it. */
export function GridBackdrop({ geometry, hourTops, shades }: GridBackdropProps): ReactElement {
  return (
    <View className="absolute inset-0 bg-card">
      {shades.map(({ key, kind, label, box }) => (
        <ShadeBlock key={key} kind={kind} label={label} {...box} />
      ))}
      <Rules
        hourTops={hourTops.join()}
        halfHour={30 * geometry.minuteHeight}
        columnCount={geometry.columns.length}
        columnWidth={geometry.columnWidth}
        height={geometry.content.height}
      />
    </View>
  );
}
