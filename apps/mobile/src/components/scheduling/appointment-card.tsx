import { memo, type ReactElement } from 'react';
import type { Appointment } from '@salon/core/contract/appointments';
import { formatTimeSpan } from '@salon/core/time/display';
import { colors, tones } from '@/constants/theme';
import { useRowState } from '@/hooks/use-outbox';
import { BareButton, BareIcon, BareText, BareView } from '@/lib/bare-views';
import type { Box } from './grid-geometry';
import { marksOf } from './marks';
import { statusLooks } from './status-badge';

const LINE_HEIGHT = 15;
const ICON_SIZE = 12;
/** A narrower card drops AM and PM, and the status word when several marks share its line. */
const ROOMY_WIDTH = 130;

const NAME = 'text-[13px] font-bold leading-[15px] text-ink';
const LINE = 'text-xs leading-[15px] text-ink';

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

/** An appointment on the grid. A short one drops lines, its name, status and marks last. */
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
  const roomy = box.width > ROOMY_WIDTH * textScale;
  const wordFits = roomy || marks.length < 2;

  return (
    <BareButton
      label={[guestName, serviceName, `${time} with ${providerName}`, label]
        .concat(marks.map((mark) => mark.label))
        .join(', ')}
      onPress={() => onOpen(id)}
      className="absolute rounded-lg border-l-[3px] px-1 pt-[3px]"
      style={{ ...inset(box), backgroundColor: colors[tint], borderLeftColor: colors[color] }}
    >
      {lines >= 2 && (
        <BareText lines={lines >= 5 ? 2 : 1} className={NAME}>
          {guestName}
        </BareText>
      )}
      {lines >= 3 && (
        <BareText lines={lines >= 6 ? 2 : 1} className={LINE}>
          {serviceName}
        </BareText>
      )}
      {lines >= 4 && (
        <BareText lines={1} className={LINE}>
          {roomy ? time : time.replace(/ [AP]M/g, '')}
        </BareText>
      )}
      {lines >= 1 && (
        <BareView className="flex-row items-center gap-[3px]">
          <BareIcon name={icon} size={ICON_SIZE} color={color} />
          <BareText lines={1} className={`flex-1 ${lines < 2 ? NAME : LINE}`}>
            {lines < 2 ? guestName : lines < 3 ? serviceName : wordFits ? label : ''}
          </BareText>
          {marks.map((mark) => (
            <BareIcon
              key={mark.label}
              name={mark.icon}
              size={ICON_SIZE}
              color={tones[mark.tone].color}
            />
          ))}
        </BareView>
      )}
    </BareButton>
  );
});
