import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { isTextLarge } from '@/lib/large-text';
import { Avatar } from './avatar';
import { Icon, IconCircle, type IconName } from './icon';
import { Text } from './text';
import { Touch } from './touch';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Shows the title's initials in place of an icon. */
  person?: boolean;
  /** Goes before the title, or above it when text is large. */
  leading?: ReactNode;
  /** Goes beside the title, or under it when there is no room. */
  badge?: ReactNode;
  /** An amount or other short text, at the right. A long one goes under the subtitle. */
  value?: string;
  /** A badge, or a button if the row has no `onPress`. */
  trailing?: ReactNode;
  /** Goes under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

const ROW = 'min-h-[60px] flex-row items-center gap-3 rounded-card bg-card px-4 py-3';

/** A card of its own in a `List`, or one line of a `RowGroup`. */
export function ListRow(props: ListRowProps): ReactElement {
  const { title, subtitle, icon, person, leading, badge, value, trailing, children, onPress } =
    props;
  const stacked = isTextLarge();
  const words = (
    <View className={stacked ? 'w-full' : 'shrink grow basis-32'}>
      {stacked && leading}
      {badge ? (
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="strong" className="max-w-full shrink">
            {title}
          </Text>
          {badge}
        </View>
      ) : (
        <Text variant="strong">{title}</Text>
      )}
      {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
      {children}
    </View>
  );
  const content = (
    <>
      {!stacked && (icon ? <IconCircle name={icon} /> : person ? <Avatar name={title} /> : leading)}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        {words}
        {value ? <Text variant="strong">{value}</Text> : null}
        {trailing ? <View className="max-w-full">{trailing}</View> : null}
      </View>
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Touch label={null} className={ROW} onPress={onPress}>
      {content}
      <Icon name="chevron-forward" size={18} color="outline" />
    </Touch>
  );
}
