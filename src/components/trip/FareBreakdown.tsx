import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Trip } from '../../api/types';
import type { ColorName } from '../../themes/theme';
import { formatCentavos, formatPesos } from '../../utils/format';
import { Card, Divider } from '../ui/Card';
import { Text } from '../ui/Text';

function FareLine({
  label,
  amount,
  color,
}: {
  label: string;
  amount: string;
  color?: ColorName;
}): ReactElement {
  return (
    <View accessible className="flex-row justify-between gap-3">
      <Text variant={color ? 'bodyStrong' : 'body'} color={color} className="shrink">
        {label}
      </Text>
      <Text variant="figure" color={color}>
        {amount}
      </Text>
    </View>
  );
}

interface FareBreakdownProps {
  trip: Pick<Trip, 'fare' | 'cashCollectedMxn' | 'fareVoided'>;
  totalLabel: string;
}

export function FareBreakdown({
  trip: { fare, cashCollectedMxn, fareVoided },
  totalLabel,
}: FareBreakdownProps): ReactElement | null {
  const { t } = useTranslation();
  if (!fare) return null;
  return (
    <Card className="gap-2.5">
      <FareLine label={t('trips.fare.base')} amount={formatCentavos(fare.baseCentavos)} />
      <FareLine label={`${fare.distanceKm} km`} amount={formatCentavos(fare.distanceCentavos)} />
      <FareLine
        label={`${fare.durationMinutes} min`}
        amount={formatCentavos(fare.durationCentavos)}
      />
      {fare.minimumAdjustmentCentavos !== 0 && (
        <FareLine
          label={t('trips.fare.minimum')}
          amount={formatCentavos(fare.minimumAdjustmentCentavos)}
        />
      )}
      {fare.roundingCentavos !== 0 && (
        <FareLine label={t('trips.fare.rounding')} amount={formatCentavos(fare.roundingCentavos)} />
      )}
      <Divider />
      <FareLine
        label={fareVoided ? t('trips.fare.voided') : totalLabel}
        amount={formatPesos(fare.totalMxn)}
        color={fareVoided ? 'foregroundMuted' : 'primary'}
      />
      {cashCollectedMxn !== null && cashCollectedMxn !== fare.totalMxn && (
        <FareLine
          label={t('trips.fare.cashCollected')}
          amount={formatPesos(cashCollectedMxn)}
          color="warning"
        />
      )}
    </Card>
  );
}
