import type { ReactElement } from 'react';
import { View } from 'react-native';
import { queryClient } from '../../src/api/queryClient';
import { Button } from '../../src/components/ui/Button';
import { Chip } from '../../src/components/ui/Chip';
import { SegmentedControl } from '../../src/components/ui/Choices';
import { Text } from '../../src/components/ui/Text';
import type { LocationPermission } from '../../src/services/LocationService';
import { useSessionStore } from '../../src/store/session';
import { useTripStore } from '../../src/store/trip';
import { decodePolyline } from '../../src/utils/geometry';
import { useFakeLocationStore } from '../FakeLocationService';
import { followRoute, setFakeLocation } from '../followRoute';

const PRESET_LOCATIONS = {
  'Parque México': { lat: 19.4117, lng: -99.1693 },
  'Bellas Artes': { lat: 19.4352, lng: -99.1412 },
  'Del Valle': { lat: 19.3862, lng: -99.1631 },
  'Outside coverage': { lat: 20.6767, lng: -103.3475 },
};

const PERMISSIONS: LocationPermission[] = ['granted', 'approximate', 'denied'];

export function LocationControls({ onDone }: { onDone(): void }): ReactElement {
  const permission = useFakeLocationStore((state) => state.permission);
  const legPolyline = useTripStore((state) => state.trip?.legPolyline);
  const isDriver = useSessionStore((state) => state.account?.role === 'driver');

  function applyChange(changeLocation: () => void): void {
    changeLocation();
    void queryClient.invalidateQueries({ queryKey: ['detectedPickup'] });
    onDone();
  }

  return (
    <>
      <Text variant="label">Simulated location</Text>
      {isDriver && typeof legPolyline === 'string' && (
        <Button
          label="Drive along the route"
          onPress={() => applyChange(() => followRoute(decodePolyline(legPolyline)))}
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        {Object.entries(PRESET_LOCATIONS).map(([name, location]) => (
          <Chip
            key={name}
            label={name}
            onPress={() => applyChange(() => setFakeLocation(location))}
          />
        ))}
      </View>
      <SegmentedControl
        label="Location permission"
        value={permission}
        choices={PERMISSIONS.map((value) => ({ value, label: value }))}
        onChange={(value) =>
          applyChange(() => useFakeLocationStore.setState({ permission: value }))
        }
      />
    </>
  );
}
