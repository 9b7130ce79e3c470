import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/avatar';
import { Touch } from '@/components/ui/touch';
import type { Geometry } from './grid-geometry';
import { GridText } from './grid-text';

const AVATAR_FROM_WIDTH = 140;

interface ColumnHeadProps {
  id: string;
  name: string;
  width: number;
  onPress: (providerId: string) => void;
}

const ColumnHead = memo(function ColumnHead(props: ColumnHeadProps): ReactElement {
  const { id, name, width, onPress } = props;
  const roomy = width >= AVATAR_FROM_WIDTH;
  return (
    <Touch
      label={`${name}: book, week and hours`}
      className="flex-row items-center justify-center gap-2 border-b border-ink-pale px-1"
      style={{ width }}
      onPress={() => onPress(id)}
    >
      {roomy && <Avatar name={name} size={32} />}
      <GridText
        numberOfLines={2}
        className={`shrink text-sm font-semibold text-ink ${roomy ? '' : 'text-center'}`}
      >
        {name}
      </GridText>
    </Touch>
  );
});

interface ColumnHeadsProps {
  geometry: Geometry;
  onPress: (providerId: string) => void;
}

export function ColumnHeads({ geometry, onPress }: ColumnHeadsProps): ReactElement {
  return (
    <View className="flex-1 flex-row">
      {geometry.columns.map(({ id, name }) => (
        <ColumnHead key={id} id={id} name={name} width={geometry.columnWidth} onPress={onPress} />
      ))}
    </View>
  );
}
