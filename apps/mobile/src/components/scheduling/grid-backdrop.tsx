import { memo, type ReactElement } from 'react';
import { BareText, BareView } from '@/lib/bare-views';
import type { Shade } from './day-layout';
import type { Box, Geometry } from './grid-geometry';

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
    <BareView className={`absolute px-2 pt-1 ${SHADES[kind]}`} style={box}>
      {box.height >= LABEL_HEIGHT && (
        <BareText lines={box.height < 2 * LABEL_HEIGHT ? 1 : 2} className="text-xs text-ink-soft">
          {label}
        </BareText>
      )}
    </BareView>
  );
});

interface RulesProps {
  /** The heights of the whole hours, joined: a text stays the same from one day to the next. */
  hourTops: string;
  halfHour: number;
  columnCount: number;
  columnWidth: number;
}

function Rules({ hourTops, halfHour, columnCount, columnWidth }: RulesProps): ReactElement {
  return (
    <>
      {hourTops.split(',').map((top) => (
        <BareView
          key={top}
          className="absolute inset-x-0 border-y border-b-line border-t-ink-pale"
          style={{ top: Number(top), height: halfHour + 1 }}
        />
      ))}
      {Array.from({ length: columnCount }, (_, column) => (
        <BareView
          key={column}
          className="absolute inset-y-0 w-px bg-line"
          style={{ left: column * columnWidth }}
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
    <BareView className="absolute inset-0 bg-card">
      {shades.map(({ key, kind, label, box }) => (
        <ShadeBlock key={key} kind={kind} label={label} {...box} />
      ))}
      <Rules
        hourTops={hourTops.join()}
        halfHour={30 * geometry.minuteHeight}
        columnCount={geometry.columns.length}
        columnWidth={geometry.columnWidth}
      />
    </BareView>
  );
}
