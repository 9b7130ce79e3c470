import type { ReactElement } from 'react';
import { View } from 'react-native';
import { appointmentActions, type AppointmentAction } from '@salon/core/scheduling/actions';
import { Button } from '@/components/ui/button';
import { IconCircle, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touch } from '@/components/ui/touch';
import { classNames } from '@/lib/class-names';
import { isTextLarge } from '@/lib/large-text';

export const actionIcons: Record<AppointmentAction, IconName> = {
  checkIn: 'enter-outline',
  start: 'cut-outline',
  addUpgrade: 'sparkles-outline',
  treatmentNotes: 'document-text-outline',
  checkout: 'card-outline',
  viewInvoice: 'receipt-outline',
  rebook: 'repeat',
  move: 'move',
  addTime: 'timer-outline',
  undoCheckIn: 'arrow-undo-outline',
  noShow: 'eye-off-outline',
  cancel: 'close-circle-outline',
};

/** These take a visit backwards, so they sit apart from the everyday ones. */
const SETBACKS: readonly AppointmentAction[] = ['undoCheckIn', 'noShow', 'cancel'];

interface ActionsProps {
  actions: readonly AppointmentAction[];
  onPress: (action: AppointmentAction) => void;
}

export function ActionTiles({ actions, onPress }: ActionsProps): ReactElement | null {
  const shown = actions.filter((action) => !SETBACKS.includes(action));
  if (shown.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {shown.map((action) => (
        <Touch
          key={action}
          label={appointmentActions[action].label}
          className={classNames(
            'min-h-field grow flex-row items-center gap-2 rounded-card bg-card px-3 py-2',
            isTextLarge() ? 'basis-full' : 'basis-[45%]',
          )}
          onPress={() => onPress(action)}
        >
          <IconCircle name={actionIcons[action]} size={32} />
          <Text variant="label" className="shrink">
            {appointmentActions[action].label}
          </Text>
        </Touch>
      ))}
    </View>
  );
}

export function StatusActions({ actions, onPress }: ActionsProps): ReactElement | null {
  const shown = actions.filter((action) => SETBACKS.includes(action));
  if (shown.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {shown.map((action) => (
        <Button
          key={action}
          compact
          variant="outline"
          className="grow"
          icon={actionIcons[action]}
          label={appointmentActions[action].label}
          onPress={() => onPress(action)}
        />
      ))}
    </View>
  );
}
