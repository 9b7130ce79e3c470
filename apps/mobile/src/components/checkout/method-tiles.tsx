import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { PaymentMethod } from '@salon/core/contract/payments';
import { IconCircle, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touch } from '@/components/ui/touch';
import { classNames } from '@/lib/class-names';
import { isTextLarge } from '@/lib/large-text';
import { methodLooks } from './wording';

interface TileProps {
  label: string;
  detail: string;
  icon: IconName;
  filled?: boolean;
  disabled: boolean;
  onPress: () => void;
}

function Tile({ label, detail, icon, filled, disabled, onPress }: TileProps): ReactElement {
  const ground = filled ? 'bg-accent-deep' : 'bg-card';
  const color = filled && !disabled ? 'card' : undefined;
  return (
    <Touch
      label={`${label}, ${detail}`}
      disabled={disabled}
      onPress={onPress}
      className={classNames(
        'grow gap-3 rounded-card p-4',
        isTextLarge() ? 'basis-full' : 'min-h-[128px] basis-[40%]',
        disabled ? 'bg-line' : ground,
      )}
    >
      {!isTextLarge() && (
        <IconCircle name={icon} size={44} tone={disabled ? 'neutral' : 'accent'} />
      )}
      <View>
        <Text variant="title" color={disabled ? 'ink-soft' : color}>
          {label}
        </Text>
        <Text variant="secondary" color={color}>
          {detail}
        </Text>
      </View>
    </Touch>
  );
}

interface MethodTilesProps {
  disabled: boolean;
  readerReady: boolean;
  splitDetail: string;
  onMethod: (method: PaymentMethod) => void;
  onSplit: () => void;
}

export function MethodTiles(props: MethodTilesProps): ReactElement {
  const { disabled, readerReady, splitDetail, onMethod, onSplit } = props;
  const noCards = disabled || !readerReady;
  return (
    <View className="flex-row flex-wrap gap-3">
      <Tile
        {...methodLooks.card}
        filled
        detail="Swipe, dip or tap"
        disabled={noCards}
        onPress={() => onMethod('card')}
      />
      <Tile
        {...methodLooks.wallet}
        detail="Phone or watch"
        disabled={noCards}
        onPress={() => onMethod('wallet')}
      />
      <Tile
        {...methodLooks.cash}
        detail="With change due"
        disabled={disabled}
        onPress={() => onMethod('cash')}
      />
      <Tile
        label="Split"
        icon="pie-chart-outline"
        detail={splitDetail}
        disabled={disabled}
        onPress={onSplit}
      />
    </View>
  );
}
