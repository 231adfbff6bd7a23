import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../components/ui/Text';
import { usePositionStore } from '../../../store/trip';
import { getWholeMinutes } from '../../../utils/format';

export function EtaTile(): ReactElement | null {
  const { t } = useTranslation();
  const minutes = usePositionStore(({ position }) =>
    typeof position?.etaSeconds === 'number' ? getWholeMinutes(position.etaSeconds) : null,
  );
  if (minutes === null) return null;
  return (
    <View
      accessible
      role="timer"
      aria-label={t('passenger.live.eta', { minutes })}
      className="min-w-16 items-center rounded-button bg-primary px-3 py-1.5"
    >
      <Text variant="figureLarge" color="onPrimary">
        {minutes}
      </Text>
      <Text variant="small" color="onPrimary" className="-mt-1">
        min
      </Text>
    </View>
  );
}
