import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { closeTrip, voidTripFare, type SupportTrip } from '../../api/support';
import { isActiveStatus } from '../../utils/tripStatus';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { ListRow } from '../ui/Rows';
import { Switch } from '../ui/Switch';
import { submitAction } from './queries';
import { ReasonSheet } from './ReasonSheet';

function CloseTripSheet({ trip, onClose }: { trip: SupportTrip; onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const [voidFare, setVoidFare] = useState(false);
  const hasStarted = trip.startedAt !== null;
  return (
    <ReasonSheet
      title={t('support.trips.close')}
      hint={t(hasStarted ? 'support.trips.closeStartedHint' : 'support.trips.closeUnstartedHint')}
      onSubmit={(reason) =>
        submitAction(closeTrip(trip.id, { reason, voidFare }), t('support.trips.closedToast'))
      }
      onClose={onClose}
    >
      {hasStarted && (
        <RowGroup>
          <ListRow
            title={t('support.trips.voidFare')}
            trailing={
              <Switch label={t('support.trips.voidFare')} value={voidFare} onChange={setVoidFare} />
            }
          />
        </RowGroup>
      )}
    </ReasonSheet>
  );
}

/** Closes an active trip, or voids the fare of a completed one. */
export function TripActions({ trip }: { trip: SupportTrip }): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'close' | 'voidFare' | null>(null);
  const canVoidFare = trip.status === 'completed' && !trip.fareVoided;
  const action = isActiveStatus(trip.status) ? 'close' : canVoidFare && 'voidFare';
  return (
    <>
      {action && (
        <Button
          label={t(`support.trips.${action}`)}
          variant="secondary"
          requiresConnection
          onPress={() => setSheet(action)}
        />
      )}
      {sheet === 'close' && <CloseTripSheet trip={trip} onClose={() => setSheet(null)} />}
      {sheet === 'voidFare' && (
        <ReasonSheet
          title={t('support.trips.voidFare')}
          hint={t('support.trips.voidHint')}
          onSubmit={(reason) =>
            submitAction(voidTripFare(trip.id, { reason }), t('support.trips.voidedToast'))
          }
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
