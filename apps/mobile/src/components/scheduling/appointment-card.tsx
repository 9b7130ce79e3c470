import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import type { Appointment } from '@salon/core/contract/appointments';
import { formatTimeSpan } from '@salon/core/time/display';
import { Icon } from '@/components/ui/icon';
import { Touch } from '@/components/ui/touch';
import { colors, tones } from '@/constants/theme';
import { useRowState } from '@/hooks/use-outbox';
import type { Box } from './grid-geometry';
import { marksOf } from './marks';
import { statusLooks } from './status-badge';

const LINE_HEIGHT = 15;
const ICON_SIZE = 12;
/** A narrower card drops AM and PM, and the status word when several marks share its line. */
const ROOMY_WIDTH = 130;

// Plain styles and the bare Text, because a day draws hundreds of these.
const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: 8,
    borderLeftWidth: 3,
    paddingHorizontal: 4,
    paddingTop: 3,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  name: { fontSize: 13, lineHeight: LINE_HEIGHT, fontWeight: '700', color: colors.ink },
  line: { fontSize: 12, lineHeight: LINE_HEIGHT, color: colors.ink },
  fill: { flex: 1 },
});

/** Leaves a hairline of the grid between neighbours. */
export function inset({ left, top, width, height }: Box): Box {
  return { left: left + 2, top: top + 1, width: width - 3, height: Math.max(4, height - 2) };
}

interface AppointmentCardProps extends Box {
  appointment: Appointment;
  zone: string;
  textScale: number;
  onOpen: (appointmentId: string) => void;
}

/** An appointment on the grid. A short one drops its last lines, but never its status or marks. */
export const AppointmentCard = memo(function AppointmentCard(
  props: AppointmentCardProps,
): ReactElement {
  const { appointment, zone, textScale, onOpen, ...box } = props;
  const { id, guestName, serviceName, providerName, status } = appointment;
  const marks = marksOf(appointment, useRowState('appointment', id));
  const { label, tone, icon } = statusLooks[status];
  const { color, tint } = tones[tone];
  const time = formatTimeSpan(appointment, zone);
  const lines = Math.floor((box.height - 5) / (LINE_HEIGHT * textScale));
  const oneLine = { numberOfLines: 1, maxFontSizeMultiplier: textScale };
  const roomy = box.width > ROOMY_WIDTH * textScale;
  const wordFits = roomy || marks.length < 2;

  return (
    <Touch
      label={[guestName, serviceName, `${time} with ${providerName}`, label]
        .concat(marks.map((mark) => mark.label))
        .join(', ')}
      onPress={() => onOpen(id)}
      style={[
        styles.card,
        { ...inset(box), backgroundColor: colors[tint], borderLeftColor: colors[color] },
      ]}
    >
      {lines >= 2 && (
        <Text {...oneLine} numberOfLines={lines >= 5 ? 2 : 1} style={styles.name}>
          {guestName}
        </Text>
      )}
      {lines >= 3 && (
        <Text {...oneLine} numberOfLines={lines >= 6 ? 2 : 1} style={styles.line}>
          {serviceName}
        </Text>
      )}
      {lines >= 4 && (
        <Text {...oneLine} style={styles.line}>
          {roomy ? time : time.replace(/ [AP]M/g, '')}
        </Text>
      )}
      <View style={styles.row}>
        <Icon name={icon} size={ICON_SIZE} color={color} />
        <Text {...oneLine} style={[lines < 2 ? styles.name : styles.line, styles.fill]}>
          {lines < 2 ? guestName : lines < 3 ? serviceName : wordFits ? label : ''}
        </Text>
        {marks.map((mark) => (
          <Icon key={mark.label} name={mark.icon} size={ICON_SIZE} color={tones[mark.tone].color} />
        ))}
      </View>
    </Touch>
  );
});
