import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../../api/types';
import { Button, type ActionProps } from '../../../components/ui/Button';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { INPUT_DELAY_MS, useHasElapsed } from '../../../hooks/useHasElapsed';
import { useServices } from '../../../services/AppServices';
import { formatDistance } from '../../../utils/format';
import { getDistanceMeters } from '../../../utils/geometry';
import { CancelSheet } from './CancelSheet';
import { StartPinSheet } from './StartPinSheet';
import { endTrip, findCurrentLocation, markArrived, startTrip } from './steps';

/** Ending farther than this from the destination is more often a slip than a choice. */
const EARLY_END_DISTANCE_METERS = 500;

type Sheet = { name: 'cancel' | 'startPin' } | { name: 'earlyEnd'; distanceMeters: number };

/** The actions of one step. Mount it with the trip's status as `key`, so that each step starts inert. */
export function StepActions({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const { location: locationService } = useServices();
  const acceptsInput = useHasElapsed(INPUT_DELAY_MS);
  const [sheet, setSheet] = useState<Sheet | null>(null);
  const closeSheet = (): void => setSheet(null);

  async function endOrConfirm(): Promise<void> {
    const location = await findCurrentLocation(locationService);
    const distanceMeters = location ? getDistanceMeters(location, trip.dropoff.location) : 0;
    if (distanceMeters > EARLY_END_DISTANCE_METERS) setSheet({ name: 'earlyEnd', distanceMeters });
    else await endTrip(trip, location);
  }

  function getStepAction(): ActionProps {
    if (trip.status === 'accepted') {
      return { label: t('driver.arrive'), onPress: () => markArrived(trip, locationService) };
    }
    if (trip.status === 'in_progress') return { label: t('driver.end'), onPress: endOrConfirm };
    if (!trip.requiresStartPin) return { label: t('driver.start'), onPress: () => startTrip(trip) };
    return {
      label: t('driver.start'),
      requiresConnection: true,
      onPress: () => setSheet({ name: 'startPin' }),
    };
  }

  return (
    <>
      <Button {...getStepAction()} isLarge disabled={!acceptsInput} />

      {trip.status !== 'in_progress' && (
        <Button
          label={t('trips.cancelTrip')}
          variant="dangerLink"
          requiresConnection
          disabled={!acceptsInput}
          onPress={() => setSheet({ name: 'cancel' })}
        />
      )}

      {sheet?.name === 'cancel' && <CancelSheet trip={trip} onClose={closeSheet} />}
      {sheet?.name === 'startPin' && trip.requiresStartPin && (
        <StartPinSheet trip={trip} onClose={closeSheet} />
      )}
      {sheet?.name === 'earlyEnd' && (
        <ConfirmSheet
          title={t('driver.earlyEnd.title')}
          message={t('driver.earlyEnd.message', { distance: formatDistance(sheet.distanceMeters) })}
          confirmLabel={t('driver.earlyEnd.confirm')}
          dismissLabel={t('trips.keepTrip')}
          onConfirm={async () => endTrip(trip, await findCurrentLocation(locationService))}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
