import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { hasErrorCode } from '../../api/ApiError';
import { acceptOffer, declineOffer } from '../../api/driving';
import type { Offer } from '../../api/types';
import { OwnCarMarker } from '../../components/driver/OwnCarMarker';
import { MapScreen } from '../../components/map/MapScreen';
import { RouteSummary } from '../../components/trip/RouteSummary';
import { WomenOnlyBadge } from '../../components/trip/TripBadges';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFullScreenOverlay } from '../../hooks/useFullScreenOverlay';
import { INPUT_DELAY_MS, useHasElapsed } from '../../hooks/useHasElapsed';
import { useServices } from '../../services/AppServices';
import { closeOffer } from '../../store/offer';
import { clearRejection } from '../../store/queue/rejections';
import { useTrackingStore } from '../../store/tracking';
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
  const [fix] = useState(() => useTrackingStore.getState().fix);
  // The offer appears unannounced, under a finger that may be aiming at the previous screen.
  const acceptsInput = useHasElapsed(INPUT_DELAY_MS);
  const { center, radiusMeters } = offer.pickupZone;
  const zoneCorners = [-radiusMeters, radiusMeters].map((meters) =>
    offsetCoordinates(center, meters, meters),
  );
  useAnnouncement(`${t('driver.offer.title')}: ${formatPesos(offer.fareEstimateMxn)}`);
  useFullScreenOverlay();

  async function acceptTrip(): Promise<void> {
    try {
      applyTrip(await acceptOffer(offer.id));
    } catch (error) {
      if (hasErrorCode(error, 'offer_unavailable')) closeOffer(offer.id);
      throw error;
    }
    closeOffer(offer.id);
    clearRejection();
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
          <OwnCarMarker />
        </>
      }
      footer={
        <View className="flex-row gap-3">
          <Button
            label={t('driver.offer.decline')}
            variant="secondary"
            requiresConnection
            disabled={!acceptsInput}
            onPress={declineTrip}
          />
          <Button
            label={t('driver.offer.accept')}
            isLarge
            className="flex-1"
            requiresConnection
            disabled={!acceptsInput}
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
export function OfferOverlay({ offer }: { offer: Offer }): ReactElement {
  return (
    <View accessibilityViewIsModal className="absolute inset-0">
      <OfferView key={offer.id} offer={offer} />
    </View>
  );
}
