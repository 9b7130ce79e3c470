import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { colors, tones, type Tone } from '@/constants/theme';
import { Icon, type IconName } from './icon';
import { Text } from './text';

export const toneIcons: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'sparkles',
  info: 'information-circle',
  good: 'checkmark-circle',
  warn: 'warning',
  bad: 'alert-circle',
};

interface NoticeProps {
  /** With no message nothing shows, so `<Notice tone="bad" message={form.failure} />` is enough. */
  message: string | null | undefined;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons or more lines, under the message. */
  children?: ReactNode;
}

export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  children,
}: NoticeProps): ReactElement | null {
  if (!message) return null;
  const { color, tint } = tones[tone];
  return (
    <View
      role={tone === 'bad' ? 'alert' : 'status'}
      aria-live={tone === 'bad' ? 'assertive' : 'polite'}
      className="flex-row gap-2.5 rounded-field p-3"
      style={{ backgroundColor: colors[tint] }}
    >
      <Icon name={icon ?? toneIcons[tone]} color={color} />
      <View className="flex-1 gap-1">
        {title ? <Text variant="label">{title}</Text> : null}
        <Text variant="secondary" color="ink">
          {message}
        </Text>
        {children}
      </View>
    </View>
  );
}
