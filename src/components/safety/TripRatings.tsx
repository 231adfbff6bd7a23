import { useQuery } from '@tanstack/react-query';
import { Star } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getTripRatings } from '../../api/ratings';
import type { Schemas } from '../../api/types';
import { formatDayAndMonth } from '../../utils/dates';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { RowGroup } from '../ui/Card';
import { QueryContent } from '../ui/QueryContent';
import { ListRow } from '../ui/Rows';
import { Text } from '../ui/Text';
import { RatingFields, useRatingForm } from './RatingFields';
import { Stars } from './Stars';

interface RatingRowProps {
  label: string;
  rating: Schemas['Rating'] | null;
  /** Shown when there is no rating. */
  emptyMessage: string;
}

function RatingRow({ label, rating, emptyMessage }: RatingRowProps): ReactElement {
  const note = rating ? rating.comment : emptyMessage;
  return (
    <View className="gap-1 py-3">
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="bodyStrong" className="shrink">
          {label}
        </Text>
        {rating && <Stars value={rating.stars} />}
      </View>
      {note !== null && (
        <Text variant="caption" color="foregroundMuted">
          {note}
        </Text>
      )}
    </View>
  );
}

/** Holds the form outside the sheet, so that closing the sheet keeps a typed comment. */
function RateRow({ tripId, closesAt }: { tripId: string; closesAt: string }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const form = useRatingForm(tripId);
  return (
    <>
      <ListRow
        icon={Star}
        title={t('safety.rating.rateLater')}
        subtitle={t('safety.rating.openUntil', { date: formatDayAndMonth(closesAt) })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet
          title={t('safety.rating.tripQuestion')}
          onClose={() => setIsOpen(false)}
          footer={<Button {...form.submitAction} />}
        >
          <RatingFields label={t('safety.rating.tripQuestion')} form={form} />
        </BottomSheet>
      )}
    </>
  );
}

/** The ratings section of a completed trip's detail. */
export function TripRatings({ tripId }: { tripId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useQuery({
    queryKey: ['trips', 'ratings', tripId],
    queryFn: () => getTripRatings(tripId),
  });
  return (
    <>
      <Text variant="label">{t('safety.rating.title')}</Text>
      <QueryContent query={query} skeletonHeights={[132]}>
        {({ canRate, closesAt, given, received }) => (
          <RowGroup>
            {canRate && closesAt ? (
              <RateRow tripId={tripId} closesAt={closesAt} />
            ) : (
              <RatingRow
                label={t('safety.rating.given')}
                rating={given}
                emptyMessage={t('safety.rating.notGiven')}
              />
            )}
            <RatingRow
              label={t('safety.rating.received')}
              rating={received}
              emptyMessage={t(closesAt ? 'safety.rating.hidden' : 'safety.rating.notReceived')}
            />
          </RowGroup>
        )}
      </QueryContent>
    </>
  );
}
