import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/ui/badge';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { Icon } from '@/components/ui/icon';
import type { Treatment } from '@/hooks/use-treatment';

/** The guest's tags and notes, where allergies live. Their absence must never pass for "none". */
export function GuestCautions({ guest }: Pick<Treatment, 'guest'>): ReactElement | null {
  if (guest.status === 'loading') return null;
  if (!guest.data)
    return (
      <Notice tone="warn" message="The guest's notes could not be loaded. Ask about allergies." />
    );
  const { tags, notes } = guest.data;
  if (tags.length === 0 && !notes.trim()) return null;
  return (
    <View className="flex-row gap-2.5 rounded-card bg-warn-tint p-4">
      <Icon name="warning" color="warn" />
      <View className="flex-1 gap-2">
        {notes.trim() ? <Text>{notes.trim()}</Text> : null}
        {tags.length > 0 && (
          <View className="flex-row flex-wrap gap-1.5">
            {tags.map((tag) => (
              <Badge key={tag} label={tag} tone="accent" />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}
