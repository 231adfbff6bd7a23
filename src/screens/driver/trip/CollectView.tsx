import { BellRing, Clock } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Trip } from '../../../api/types';
import { FareBreakdown } from '../../../components/trip/FareBreakdown';
import { FareHeadline } from '../../../components/trip/FareHeadline';
import { Badge } from '../../../components/ui/Badge';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { Screen } from '../../../components/ui/Screen';
import { Skeleton } from '../../../components/ui/States';
import { Text } from '../../../components/ui/Text';
import { INPUT_DELAY_MS, useHasElapsed } from '../../../hooks/useHasElapsed';
import { useIsConnected } from '../../../store/connection';
import { queuePayment } from '../../../store/driving';
import { useOfferStore } from '../../../store/offer';
import { formatPesos } from '../../../utils/format';

/** How long a connected phone waits for the final fare before it falls back to the estimate. */
const FINAL_FARE_TIMEOUT_MS = 5000;

function AmountTile({ label, amountMxn }: { label: string; amountMxn: number }): ReactElement {
  return (
    <Card accessible className="flex-1 gap-1">
      <Text variant="label">{label}</Text>
      <Text variant="figureLarge" numberOfLines={1} adjustsFontSizeToFit>
        {formatPesos(amountMxn)}
      </Text>
    </Card>
  );
}

function ChangeTiles({
  banknoteMxn,
  amountMxn,
}: {
  banknoteMxn: number;
  amountMxn: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row gap-3">
      <AmountTile label={t('driver.collect.paysWith')} amountMxn={banknoteMxn} />
      <AmountTile
        label={t(banknoteMxn >= amountMxn ? 'driver.collect.change' : 'driver.collect.shortfall')}
        amountMxn={Math.abs(banknoteMxn - amountMxn)}
      />
    </View>
  );
}

function AmountView({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const [isConfirmingUnpaid, setIsConfirmingUnpaid] = useState(false);
  const [wasProvisional] = useState(trip.fare === null);
  const hasOffer = useOfferStore((state) => state.offer !== null);
  const amountMxn = trip.fare?.totalMxn ?? trip.fareEstimateMxn;
  const acceptsInput = useHasElapsed(INPUT_DELAY_MS, String(amountMxn));
  const estimate = formatPesos(trip.fareEstimateMxn);

  function confirmCash(cashCollectedMxn: number): Promise<void> {
    return queuePayment(trip, { status: 'collected', cashCollectedMxn });
  }

  return (
    <Screen
      variant="tab"
      footer={
        <>
          {wasProvisional && amountMxn !== trip.fareEstimateMxn && (
            <Button
              label={t('driver.collect.collectedProvisional', { amount: estimate })}
              variant="secondary"
              disabled={!acceptsInput}
              onPress={() => confirmCash(trip.fareEstimateMxn)}
            />
          )}
          <Button
            label={t('driver.collect.collected')}
            isLarge
            disabled={!acceptsInput}
            onPress={() => confirmCash(amountMxn)}
          />
          <Button
            label={t('driver.collect.unpaid')}
            variant="dangerLink"
            disabled={!acceptsInput}
            onPress={() => setIsConfirmingUnpaid(true)}
          />
        </>
      }
    >
      {hasOffer && (
        <Banner tone="primary" icon={BellRing} message={t('driver.collect.offerWaiting')} />
      )}
      <FareHeadline caption={t('driver.collect.title')} amountMxn={amountMxn} />
      {!trip.fare && (
        <>
          <View className="flex-row justify-center">
            <Badge tone="warning" icon={Clock} label={t('driver.collect.provisional')} />
          </View>
          <Text color="foregroundMuted" className="text-center">
            {t('driver.collect.provisionalHint')}
          </Text>
        </>
      )}
      {trip.banknoteMxn !== null && (
        <ChangeTiles banknoteMxn={trip.banknoteMxn} amountMxn={amountMxn} />
      )}
      <FareBreakdown trip={trip} totalLabel={t('trips.fare.allForYou')} />
      {isConfirmingUnpaid && (
        <ConfirmSheet
          title={t('driver.collect.unpaidTitle')}
          message={t('driver.collect.unpaidMessage')}
          confirmLabel={t('driver.collect.unpaidConfirm')}
          onConfirm={() => queuePayment(trip, { status: 'unpaid' })}
          onClose={() => setIsConfirmingUnpaid(false)}
        />
      )}
    </Screen>
  );
}

/** Shows the final fare, or the estimate marked as provisional while the trip's end awaits upload. */
export function CollectView({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const hasTimedOut = useHasElapsed(FINAL_FARE_TIMEOUT_MS);
  const [hasAmount, setHasAmount] = useState(false);
  if (!hasAmount && (trip.fare || !isConnected || hasTimedOut)) setHasAmount(true);
  if (hasAmount) return <AmountView trip={trip} />;
  return (
    <Screen variant="tab">
      <Text role="heading" className="pt-4 text-center">
        {t('driver.collect.calculating')}
      </Text>
      <Skeleton heights={[68, 180]} />
    </Screen>
  );
}
