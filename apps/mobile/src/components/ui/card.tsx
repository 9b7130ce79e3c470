import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { classNames } from '@/lib/class-names';

export function Card({ className, ...rest }: ViewProps): ReactElement {
  return <View className={classNames('gap-3 rounded-card bg-card p-4', className)} {...rest} />;
}

export function Divider(): ReactElement {
  return <View className="h-px bg-line" />;
}

/** A card of `ListRow`s, with a line between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="overflow-hidden rounded-card bg-card">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
