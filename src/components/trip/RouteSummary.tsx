import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { StopSymbol, type StopKind } from '../map/StopMarker';
import { Text } from '../ui/Text';

function StopRow({ kind, content }: { kind: StopKind; content: ReactNode }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <StopSymbol kind={kind} />
      <View className="flex-1">
        {typeof content === 'string' ? (
          <Text variant="bodyStrong" numberOfLines={2}>
            {content}
          </Text>
        ) : (
          content
        )}
      </View>
    </View>
  );
}

interface RouteSummaryProps extends Record<StopKind, ReactNode> {
  /** For rows that are touch targets and already tall: the dots take no height. */
  isCompact?: boolean;
}

/** Pickup above dropoff, joined by dots. */
export function RouteSummary({ pickup, dropoff, isCompact }: RouteSummaryProps): ReactElement {
  return (
    <View className="shrink grow">
      <StopRow kind="pickup" content={pickup} />
      <View className={`w-3.5 items-center gap-0.5 py-0.5 ${isCompact ? '-my-[7px]' : ''}`}>
        {[0, 1, 2].map((index) => (
          <View key={index} className="h-0.5 w-0.5 rounded-full bg-foregroundMuted" />
        ))}
      </View>
      <StopRow kind="dropoff" content={dropoff} />
    </View>
  );
}
