import { memo, type ReactElement } from 'react';
import { Avatar } from '@/components/ui/avatar';
import { BareButton, BareText, BareView } from '@/lib/bare-views';
import type { Geometry } from './grid-geometry';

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
    <BareButton
      label={`${name}: book, week and hours`}
      className="flex-row items-center justify-center gap-2 border-b border-ink-pale px-1"
      style={{ width }}
      onPress={() => onPress(id)}
    >
      {roomy && <Avatar name={name} size={32} />}
      <BareText
        lines={2}
        className={`shrink text-sm font-semibold text-ink ${roomy ? '' : 'text-center'}`}
      >
        {name}
      </BareText>
    </BareButton>
  );
});

interface ColumnHeadsProps {
  geometry: Geometry;
  onPress: (providerId: string) => void;
}

export function ColumnHeads({ geometry, onPress }: ColumnHeadsProps): ReactElement {
  return (
    <BareView className="flex-1 flex-row">
      {geometry.columns.map(({ id, name }) => (
        <ColumnHead key={id} id={id} name={name} width={geometry.columnWidth} onPress={onPress} />
      ))}
    </BareView>
  );
}
