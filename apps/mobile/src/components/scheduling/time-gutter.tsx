import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { addMinutes, minutesBetween } from '@salon/core/time/calendar';
import { formatHour, formatTime } from '@salon/core/time/display';
import { wallTimeOf } from '@salon/core/time/zone';
import { useNow } from '@/hooks/use-now';
import { heightAt, type Geometry } from './grid-geometry';
import { GridText } from './grid-text';

const LABEL_HEIGHT = 18;

export interface HourMark {
  top: number;
  label: string;
}

export function hourMarksOf(geometry: Geometry): HourMark[] {
  const { timezone } = geometry.grid;
  const { day, minuteHeight } = geometry;
  // Every zone's clocks change by whole half hours.
  return Array.from({ length: minutesBetween(day.start, day.end) / 30 }).flatMap((_, half) => {
    const { minute } = wallTimeOf(addMinutes(day.start, 30 * half), timezone);
    return minute % 60 === 0 ? { top: 30 * half * minuteHeight, label: formatHour(minute) } : [];
  });
}

const GutterLabel = memo(function GutterLabel(
  props: HourMark & { textScale: number; isNow?: boolean },
): ReactElement {
  const { top, label, textScale, isNow } = props;
  const centered = { top: Math.max(0, top - (LABEL_HEIGHT * textScale) / 2) };
  return (
    <GridText
      className={`absolute text-xs font-semibold leading-[1.125rem] ${isNow ? 'left-1 right-0 overflow-hidden rounded-full bg-accent-deep text-center text-card' : 'right-1 text-ink-soft'}`}
      style={centered}
    >
      {label}
    </GridText>
  );
});

/** The present minute, or null on another day. */
function useNowMark(geometry: Geometry): HourMark | null {
  const now = useNow();
  if (now < geometry.day.start || now >= geometry.day.end) return null;
  const [label = ''] = formatTime(now, geometry.grid.timezone).split(' ');
  return { top: heightAt(geometry, now), label };
}

interface TimeGutterProps {
  geometry: Geometry;
  hours: readonly HourMark[];
}

export function TimeGutter({ geometry, hours }: TimeGutterProps): ReactElement {
  const { textScale } = geometry;
  const now = useNowMark(geometry);
  const clear = hours.filter(({ top }) => !now || Math.abs(top - now.top) >= LABEL_HEIGHT);
  return (
    <View aria-hidden>
      {clear.map((hour) => (
        <GutterLabel key={hour.top} {...hour} textScale={textScale} />
      ))}
      {now && <GutterLabel isNow {...now} textScale={textScale} />}
    </View>
  );
}

export function NowLine({ geometry }: { geometry: Geometry }): ReactElement | null {
  const now = useNowMark(geometry);
  return (
    now && (
      <View
        testID="now-line"
        pointerEvents="none"
        className="absolute inset-x-0 h-0.5 bg-accent/50"
        style={{ top: now.top - 1 }}
      />
    )
  );
}
