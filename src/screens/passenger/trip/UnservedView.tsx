import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { rebookTrip } from '../../../api/trips';
import type { Trip } from '../../../api/types';
import { MapScreen } from '../../../components/map/MapScreen';
import { StopMarker } from '../../../components/map/StopMarker';
import { Button } from '../../../components/ui/Button';
import { Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { applyRequestedTrip, dismissTrip } from '../../../store/trip';
import { RequestCard } from './RequestCard';
import { getUnservedText } from './unservedText';

/** A trip that ended without a ride. One tap requests it again with the same options. */
export function UnservedView({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const [requestKey] = useState(randomUUID);
  const { title, body } = getUnservedText(trip);
  useAnnouncement(title);
  return (
    <MapScreen
      focusPoints={[trip.pickup.location]}
      mapContent={<StopMarker kind="pickup" location={trip.pickup.location} />}
      footer={
        <>
          <Button
            label={t(trip.status === 'no_driver' ? 'common.retry' : 'passenger.requestAgain')}
            requiresConnection
            onPress={async () => applyRequestedTrip(await rebookTrip(trip.id, { requestKey }))}
          />
          <Button label={t('passenger.notNow')} variant="mutedLink" onPress={dismissTrip} />
        </>
      }
    >
      <Text variant="heading">{title}</Text>
      <Text color="foregroundMuted">{body}</Text>
      <RequestCard trip={trip} />
    </MapScreen>
  );
}
