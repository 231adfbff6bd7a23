import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Coordinates } from '../../api/types';
import { useServices } from '../../services/AppServices';
import { Text } from '../ui/Text';

export type StopKind = 'pickup' | 'dropoff';

/** A ring for the pickup and a square for the dropoff, on maps and in lists. */
export function StopSymbol({ kind }: { kind: StopKind }): ReactElement {
  return (
    <View
      className={`h-3.5 w-3.5 ${kind === 'pickup' ? 'rounded-full border-4 border-primary bg-surface' : 'rounded bg-foreground'}`}
    />
  );
}

export function StopMarker({
  kind,
  location,
  label,
}: {
  kind: StopKind;
  location: Coordinates;
  label?: string;
}): ReactElement {
  const { map } = useServices();
  return (
    <map.Marker location={location}>
      <View
        collapsable={false}
        className={`items-center justify-center ${label ? 'h-32 w-80' : ''}`}
      >
        {Boolean(label) && (
          <View className="absolute top-1.5 rounded-full bg-foreground px-3.5 py-2">
            <Text
              variant="captionStrong"
              color="background"
              numberOfLines={1}
              allowFontScaling={false}
            >
              {label}
            </Text>
          </View>
        )}
        <View className={`bg-surface p-[3px] ${kind === 'pickup' ? 'rounded-full' : 'rounded-md'}`}>
          <StopSymbol kind={kind} />
        </View>
      </View>
    </map.Marker>
  );
}
