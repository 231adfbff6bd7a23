import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { acceptOffer, declineOffer } from '../../api/driving';
import type { Offer } from '../../api/types';
import { CarMarker } from '../../components/map/CarMarker';
import { MapScreen } from '../../components/map/MapScreen';
import { RouteSummary } from '../../components/trip/RouteSummary';
import { WomenOnlyBadge } from '../../components/trip/TripBadges';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../services/AppServices';
import { useDrivingStore } from '../../store/driving';
import { closeOffer, useOfferStore } from '../../store/offer';
import { applyTrip } from '../../store/trip';
import { formatDistance, formatDuration, formatPesos, joinParts } from '../../utils/format';
import { offsetCoordinates } from '../../utils/geometry';
import { OfferCountdown } from './OfferCountdown';

function OfferLeg({ summary, area }: { summary: string; area: string | null }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Text variant="button">{summary}</Text>
      <Text color="foregroundMuted" numberOfLines={1}>
        {area ?? t('trips.unknownArea')}
      </Text>
    </>
  );
}

function OfferView({ offer }: { offer: Offer }): ReactElement {
  const { t } = useTranslation();
  const { map } = useServices();
  const [fix] = useState(() => useDrivingStore.getState().fix);
  const { center, radiusMeters } = offer.pickupZone;
  const zoneCorners = [-radiusMeters, radiusMeters].map((meters) =>
    offsetCoordinates(center, meters, meters),
  );
  useAnnouncement(`${t('driver.offer.title')}: ${formatPesos(offer.fareEstimateMxn)}`);

  async function acceptTrip(): Promise<void> {
    applyTrip(await acceptOffer(offer.id));
    closeOffer(offer.id);
  }

  async function declineTrip(): Promise<void> {
    await declineOffer(offer.id);
    closeOffer(offer.id);
  }

  return (
    <MapScreen
      focusPoints={fix ? [...zoneCorners, fix.location] : zoneCorners}
      mapContent={
        <>
          <map.Circle center={center} radiusMeters={radiusMeters} />
          {fix && <CarMarker location={fix.location} heading={fix.heading} />}
        </>
      }
      footer={
        <View className="flex-row gap-3">
          <Button
            label={t('driver.offer.decline')}
            variant="secondary"
            requiresConnection
            onPress={declineTrip}
          />
          <Button
            label={t('driver.offer.accept')}
            isLarge
            className="flex-1"
            requiresConnection
            onPress={acceptTrip}
          />
        </View>
      }
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          {offer.womenOnly && <WomenOnlyBadge />}
          <Text variant="display">{formatPesos(offer.fareEstimateMxn)}</Text>
          <Text color="foregroundMuted">
            {joinParts(
              t('trips.fare.allForYou'),
              offer.banknoteMxn !== null &&
                t('driver.offer.paysWith', { banknote: formatPesos(offer.banknoteMxn) }),
            )}
          </Text>
        </View>
        <OfferCountdown offer={offer} />
      </View>
      <Card>
        <RouteSummary
          pickup={
            <OfferLeg
              area={offer.pickupArea}
              summary={t('driver.offer.toPickup', {
                duration: formatDuration(offer.pickupEtaSeconds),
                distance: formatDistance(offer.pickupDistanceMeters),
              })}
            />
          }
          dropoff={
            <OfferLeg
              area={offer.dropoffArea}
              summary={t('driver.offer.trip', {
                duration: formatDuration(offer.tripDurationSeconds),
                distance: formatDistance(offer.tripDistanceMeters),
              })}
            />
          }
        />
      </Card>
    </MapScreen>
  );
}

/** Covers whichever screen the driver is on while an offer is pending. */
export function OfferOverlay(): ReactElement | null {
  const offer = useOfferStore((state) => state.offer);
  return (
    offer && (
      <View accessibilityViewIsModal className="absolute inset-0">
        <OfferView key={offer.id} offer={offer} />
      </View>
    )
  );
}
