import { Children, Fragment, type PropsWithChildren, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className = '', ...props }: ViewProps): ReactElement {
  return (
    <View className={`rounded-card border border-border bg-surface p-4 ${className}`} {...props} />
  );
}

export function Divider(): ReactElement {
  return <View className="h-px bg-border" />;
}

/** A card of rows, with a hairline between each pair. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="rounded-card border border-border bg-surface px-4 py-1">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
