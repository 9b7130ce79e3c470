import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

const STATES = {
  done: { icon: 'checkmark-circle', color: 'good', spoken: 'done' },
  current: { icon: 'radio-button-on', color: 'accent-deep', spoken: 'now' },
  ahead: { icon: 'ellipse-outline', color: 'outline', spoken: 'not yet' },
  stopped: { icon: 'close-circle', color: 'bad', spoken: 'stopped' },
} as const satisfies Record<string, { icon: IconName; color: ColorName; spoken: string }>;

export interface TimelineStep {
  label: string;
  /** When it happened, or why. */
  detail?: string;
  state: keyof typeof STATES;
}

export function Timeline({
  label,
  steps,
}: {
  label: string;
  steps: readonly TimelineStep[];
}): ReactElement {
  return (
    <View role="list" aria-label={label}>
      {steps.map((step, index) => {
        const { icon, color, spoken } = STATES[step.state];
        const last = index === steps.length - 1;
        return (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={[step.label, spoken, step.detail].filter(Boolean).join(', ')}
            className="flex-row gap-3"
          >
            <View className="items-center">
              <Icon name={icon} size={22} color={color} />
              {!last && <View className="w-0.5 flex-1 bg-line" />}
            </View>
            <View className={last ? 'flex-1' : 'flex-1 pb-3'}>
              <Text
                variant={step.state === 'ahead' ? 'body' : 'strong'}
                color={step.state === 'ahead' ? 'ink-soft' : 'ink'}
              >
                {step.label}
              </Text>
              {step.detail ? <Text variant="secondary">{step.detail}</Text> : null}
            </View>
          </View>
        );
      })}
    </View>
  );
}
