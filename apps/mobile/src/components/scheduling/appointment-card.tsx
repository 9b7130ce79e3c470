import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Appointment } from '@salon/core/contract/appointments';
import { formatTimeSpan } from '@salon/core/time/display';
import { Icon } from '@/components/ui/icon';
import { Touch } from '@/components/ui/touch';
import { colors, tones } from '@/constants/theme';
import type { RowState } from '@/hooks/use-outbox';
import { placedAt } from '@/lib/placement';
import type { Box } from './grid-geometry';
import { GridText } from './grid-text';
import { marksOf } from './marks';
import { statusLooks } from './status-badge';

const LINE_HEIGHT = 15;
const ICON_SIZE = 12;
/** A narrower card drops AM and PM, and the status word when several marks share its line. */
const ROOMY_WIDTH = 130;

const NAME = 'text-[0.8125rem] font-bold leading-[0.9375rem] text-ink';
const LINE = 'text-xs leading-[0.9375rem] text-ink';

/** Leaves a hairline of the grid between neighbours. */
export function inset({ left, top, width, height }: Box): Box {
  return { left: left + 2, top: top + 1, width: width - 3, height: Math.max(4, height - 2) };
}

interface AppointmentCardProps extends Box {
  appointment: Appointment;
  unsent: RowState;
  zone: string;
  textScale: number;
  onOpen: (appointmentId: string) => void;
}

/** An appointment on the grid. A short one drops lines, its name, status and marks last. */
export const AppointmentCard = memo(function AppointmentCard(
  props: AppointmentCardProps,
): ReactElement {
  const { appointment, unsent, zone, textScale, onOpen, ...box } = props;
  const { id, guestName, serviceName, providerName, status } = appointment;
  const marks = marksOf(appointment, unsent);
  const { label, tone, icon } = statusLooks[status];
  const { color, tint } = tones[tone];
  const time = formatTimeSpan(appointment, zone);
  const lines = Math.floor((box.height - 5) / (LINE_HEIGHT * textScale));
  const roomy = box.width > ROOMY_WIDTH * textScale;
  const wordFits = roomy || marks.length < 2;

  return (
    <Touch
      label={[guestName, serviceName, `${time} with ${providerName}`, label]
        .concat(marks.map((mark) => mark.label))
        .join(', ')}
      onPress={() => onOpen(id)}
      className="rounded-lg border-l-[3px] px-1 pt-[3px]"
      style={{
        ...placedAt(inset(box)),
        backgroundColor: colors[tint],
        borderLeftColor: colors[color],
      }}
    >
      {lines >= 2 && (
        <GridText numberOfLines={lines >= 5 ? 2 : 1} className={NAME}>
          {guestName}
        </GridText>
      )}
      {lines >= 3 && (
        <GridText numberOfLines={lines >= 6 ? 2 : 1} className={LINE}>
          {serviceName}
        </GridText>
      )}
      {lines >= 4 && (
        <GridText numberOfLines={1} className={LINE}>
          {roomy ? time : time.replace(/ [AP]M/g, '')}
        </GridText>
      )}
      {lines >= 1 && (
        <View className="flex-row items-center gap-[3px] web:static web:z-auto">
          <Icon name={icon} size={ICON_SIZE} color={color} />
          <GridText numberOfLines={1} className={`flex-1 ${lines < 2 ? NAME : LINE}`}>
            {lines < 2 ? guestName : lines < 3 ? serviceName : wordFits ? label : ''}
          </GridText>
          {marks.map((mark) => (
            <Icon
              key={mark.label}
              name={mark.icon}
              size={ICON_SIZE}
              color={tones[mark.tone].color}
            />
          ))}
        </View>
      )}
    </Touch>
  );
});
