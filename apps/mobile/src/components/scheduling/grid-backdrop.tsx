import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View, type TextStyle } from 'react-native';
import { colors } from '@/constants/theme';
import type { Shade } from './day-layout';
import type { Box, Geometry } from './grid-geometry';

const styles = StyleSheet.create({
  paper: { position: 'absolute', inset: 0, backgroundColor: colors.card },
  halfHour: {
    position: 'absolute',
    left: 0,
    right: 0,
    borderTopWidth: 1,
    borderTopColor: colors['ink-pale'],
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
  },
  divider: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.line },
  shade: {
    position: 'absolute',
    overflow: 'hidden',
    paddingHorizontal: 8,
    paddingVertical: 4,
    fontSize: 12,
    color: colors['ink-soft'],
  },
});

const shadeStyles = StyleSheet.create<Record<Shade['kind'], TextStyle>>({
  off_hours: { backgroundColor: colors.page },
  break: { backgroundColor: colors.page },
  time_off: { backgroundColor: colors.line },
  elsewhere: { backgroundColor: colors.line, borderRadius: 8 },
  processing: { borderLeftWidth: 3, borderStyle: 'dotted', borderColor: colors.outline },
});

const ShadeBlock = memo(function ShadeBlock({
  kind,
  label,
  ...box
}: Box & Pick<Shade, 'kind' | 'label'>): ReactElement {
  const placed = kind === 'processing' ? { ...box, left: box.left + 2, width: box.width - 2 } : box;
  return <Text style={[styles.shade, shadeStyles[kind], placed]}>{label}</Text>;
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
        <View key={top} style={[styles.halfHour, { top: Number(top), height: halfHour + 1 }]} />
      ))}
      {Array.from({ length: columnCount }, (_, column) => (
        <View key={column} style={[styles.divider, { left: column * columnWidth }]} />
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
    <View style={styles.paper}>
      {shades.map(({ key, kind, label, box }) => (
        <ShadeBlock key={key} kind={kind} label={label} {...box} />
      ))}
      <Rules
        hourTops={hourTops.join()}
        halfHour={30 * geometry.minuteHeight}
        columnCount={geometry.columns.length}
        columnWidth={geometry.columnWidth}
      />
    </View>
  );
}
