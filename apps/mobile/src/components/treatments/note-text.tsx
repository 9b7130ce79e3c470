import type { ReactElement } from 'react';
import { View } from 'react-native';
import { noteLines } from '@salon/core/treatments/note';
import { Text } from '@/components/ui/text';

const INDENT = 16;

/** A note for reading. With `maxLines` it is cut short, and says so. */
export function NoteText({
  html,
  maxLines,
}: {
  html: string;
  maxLines?: number;
}): ReactElement | null {
  const all = noteLines(html);
  const lines = maxLines && all.length > maxLines + 1 ? all.slice(0, maxLines) : all;
  const more = all.length - lines.length;
  if (all.length === 0) return null;
  return (
    <View className="gap-1">
      {lines.map(({ heading, depth, bullet, spans }, index) => (
        <View
          key={index}
          className="flex-row"
          style={{ paddingLeft: Math.max(0, depth - 1) * INDENT }}
        >
          {depth > 0 && <Text className="min-w-5 pr-1">{bullet}</Text>}
          <Text
            variant={heading ? 'heading' : 'body'}
            className="flex-1"
            numberOfLines={maxLines}
            selectable={!maxLines}
          >
            {spans.map(({ text, bold, italic }, at) => (
              <Text
                key={at}
                variant={heading || bold ? 'heading' : 'body'}
                className={italic ? 'italic' : undefined}
              >
                {text}
              </Text>
            ))}
          </Text>
        </View>
      ))}
      {more > 0 && <Text variant="secondary">{`${more} more lines`}</Text>}
    </View>
  );
}
