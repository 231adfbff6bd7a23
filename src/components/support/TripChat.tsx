import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SupportTrip } from '../../api/support';
import { formatTime } from '../../utils/dates';
import { joinParts } from '../../utils/format';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { getRoleLabel } from './labels';

/** The chat between a trip's parties: the passenger on the left, the driver on the right. */
export function TripChat({ trip }: { trip: SupportTrip }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card className="gap-2">
      {trip.messages.length === 0 && (
        <Text color="foregroundMuted">{t('support.trips.noMessages')}</Text>
      )}
      {trip.messages.map(({ id, senderId, text, createdAt }) => {
        const party = senderId === trip.passenger.id ? 'passenger' : 'driver';
        return (
          <View
            key={id}
            accessible
            className={`max-w-[85%] rounded-button px-3.5 py-2 ${party === 'passenger' ? 'self-start bg-surfaceMuted' : 'self-end bg-primaryMuted'}`}
          >
            <Text variant="small" color="foregroundMuted">
              {joinParts(getRoleLabel(party, trip[party]?.gender ?? null), formatTime(createdAt))}
            </Text>
            <Text>{text}</Text>
          </View>
        );
      })}
    </Card>
  );
}
