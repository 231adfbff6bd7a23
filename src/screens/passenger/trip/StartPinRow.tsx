import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { waiveStartPin } from '../../../api/trips';
import type { Trip } from '../../../api/types';
import { ConfirmSheet } from '../../../components/ui/ConfirmSheet';
import { ListRow } from '../../../components/ui/Rows';
import { Text } from '../../../components/ui/Text';
import { applyTrip } from '../../../store/trip';

export function StartPinRow({ trip, startPin }: { trip: Trip; startPin: string }): ReactElement {
  const { t } = useTranslation();
  const [isWaiving, setIsWaiving] = useState(false);
  return (
    <>
      <ListRow
        title={t('passenger.live.startPin')}
        label={`${t('passenger.live.startPin')}: ${[...startPin].join(' ')}`}
        trailing={
          <Text variant="figureMedium" style={{ letterSpacing: 6 }}>
            {startPin}
          </Text>
        }
        onPress={() => setIsWaiving(true)}
      />
      {isWaiving && (
        <ConfirmSheet
          title={t('passenger.live.startPin')}
          message={t('passenger.live.waivePinMessage', { name: trip.counterpart?.firstName })}
          confirmLabel={t('passenger.live.waivePin')}
          dismissLabel={t('passenger.live.keepPin')}
          onConfirm={async () => applyTrip(await waiveStartPin(trip.id))}
          onClose={() => setIsWaiving(false)}
        />
      )}
    </>
  );
}
