import type { ReactElement } from 'react';
import { Text } from '@/components/ui/text';
import { Touch } from '@/components/ui/touch';
import { classNames } from '@/lib/class-names';

interface AmountTileProps {
  label: string;
  detail?: string;
  /** Given, the tile is one choice among several. Left out, it is a button. */
  selected?: boolean;
  large?: boolean;
  /** Two to a row, as a large tile is, instead of four. */
  wide?: boolean;
  onPress: () => void;
}

/** A tip preset or a likely note. It shares a wrapping row with its fellows. */
export function AmountTile({
  label,
  detail,
  selected,
  large,
  wide = large,
  onPress,
}: AmountTileProps): ReactElement {
  return (
    <Touch
      label={detail ? `${label}, ${detail}` : label}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={onPress}
      className={classNames(
        'grow items-center justify-center border px-1 py-2',
        large ? 'min-h-[76px] rounded-card' : 'min-h-button rounded-field',
        wide ? 'basis-[40%]' : 'basis-[21%]',
        selected ? 'border-ink bg-ink' : 'border-outline bg-card',
      )}
    >
      <Text variant={large ? 'figure' : 'heading'} color={selected ? 'card' : 'ink'}>
        {label}
      </Text>
      {detail ? (
        <Text variant={large ? 'secondary' : 'caption'} color={selected ? 'ink-pale' : 'ink-soft'}>
          {detail}
        </Text>
      ) : null}
    </Touch>
  );
}
