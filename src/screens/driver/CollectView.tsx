import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { recordPayment } from '../../api/driving';
import type { Trip } from '../../api/types';
import { FareBreakdown } from '../../components/trip/FareBreakdown';
import { FareHeadline } from '../../components/trip/FareHeadline';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { applyTrip } from '../../store/trip';

export function CollectView({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation();
  const amountMxn = trip.fare?.totalMxn ?? trip.fareEstimateMxn;

  async function confirmCash(): Promise<void> {
    applyTrip(await recordPayment(trip.id, { status: 'collected', cashCollectedMxn: amountMxn }));
  }

  return (
    <Screen
      variant="tab"
      footer={<Button label={t('driver.cashCollected')} isLarge onPress={confirmCash} />}
    >
      <FareHeadline caption={t('driver.collect')} amountMxn={amountMxn} />
      <FareBreakdown trip={trip} totalLabel={t('trips.fare.allForYou')} />
    </Screen>
  );
}
