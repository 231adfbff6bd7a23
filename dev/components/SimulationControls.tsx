import type { ReactElement } from 'react';
import { apiClient } from '../../src/api/client';
import { RowGroup } from '../../src/components/ui/Card';
import { ListRow } from '../../src/components/ui/Rows';
import { Text } from '../../src/components/ui/Text';
import { useServices } from '../../src/services/AppServices';
import { useSessionStore } from '../../src/store/session';

export function SimulationControls({ onDone }: { onDone(): void }): ReactElement {
  const { location: locationService } = useServices();
  const isDriver = useSessionStore((state) => state.account?.role === 'driver');

  async function requestRide(): Promise<void> {
    await apiClient.post(
      '/dev/simulation/ride-requests',
      (await locationService.getCurrentFix()).location,
    );
    onDone();
  }

  async function setDriversOnline(isOnline: boolean): Promise<void> {
    await apiClient.put('/dev/simulation/driver-center', {
      center: isOnline ? (await locationService.getCurrentFix()).location : null,
    });
    onDone();
  }

  return (
    <>
      <Text variant="label">Simulation</Text>
      <RowGroup>
        {isDriver && (
          <ListRow title="Send me a passenger" subtitle="Go online first" onPress={requestRide} />
        )}
        <ListRow title="Bring the simulated drivers here" onPress={() => setDriversOnline(true)} />
        <ListRow
          title="Set the simulated drivers offline"
          subtitle="To play both roles in two windows"
          onPress={() => setDriversOnline(false)}
        />
      </RowGroup>
    </>
  );
}
