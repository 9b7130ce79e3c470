import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { slotsOn } from '@salon/core/scheduling/grid';
import { formatHour, formatTime } from '@salon/core/time/display';
import { wallTimeOf } from '@salon/core/time/zone';
import { colors } from '@/constants/theme';
import { useNow } from '@/hooks/use-now';
import { heightAt, type Geometry } from './grid-geometry';

const LABEL_HEIGHT = 18;

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    right: 4,
    fontSize: 12,
    lineHeight: LABEL_HEIGHT,
    fontWeight: '600',
    color: colors['ink-soft'],
  },
  now: {
    right: 0,
    left: 3,
    overflow: 'hidden',
    borderRadius: LABEL_HEIGHT,
    textAlign: 'center',
    color: colors.card,
    backgroundColor: colors['accent-deep'],
  },
  nowLine: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 2,
    // It crosses the cards, whose text must stay legible.
    opacity: 0.45,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
});

export interface HourMark {
  top: number;
  label: string;
}

export function hourMarksOf(geometry: Geometry): HourMark[] {
  const { timezone } = geometry.grid;
  return slotsOn(geometry.date, { timezone, slotMinutes: 30 }).flatMap((slot) => {
    const { minute } = wallTimeOf(slot, timezone);
    return minute % 60 === 0 ? { top: heightAt(geometry, slot), label: formatHour(minute) } : [];
  });
}

const GutterLabel = memo(function GutterLabel(
  props: HourMark & { textScale: number; isNow?: boolean },
): ReactElement {
  const { top, label, textScale, isNow } = props;
  const centered = { top: Math.max(0, top - (LABEL_HEIGHT * textScale) / 2) };
  return (
    <Text maxFontSizeMultiplier={textScale} style={[styles.label, isNow && styles.now, centered]}>
      {label}
    </Text>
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
  return now && <View testID="now-line" style={[styles.nowLine, { top: now.top - 1 }]} />;
}
