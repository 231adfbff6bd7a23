import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { ErrorBanner } from '../../../components/ui/ErrorBanner';
import { Skeleton } from '../../../components/ui/States';
import { Text } from '../../../components/ui/Text';
import { formatDistance, formatDuration, formatPesos, joinParts } from '../../../utils/format';

interface EstimateSummaryProps {
  label: string;
  query: UseQueryResult<
    Pick<Schemas['Estimate'], 'fareMxn' | 'distanceMeters' | 'durationSeconds'>
  >;
}

export function EstimateSummary({ label, query }: EstimateSummaryProps): ReactElement {
  const { t } = useTranslation();
  if (!query.data) {
    return query.isError ? (
      <ErrorBanner error={query.error} onRetry={query.refetch} />
    ) : (
      <Skeleton heights={[52]} />
    );
  }
  const { fareMxn, distanceMeters, durationSeconds } = query.data;
  return (
    <View accessible className="flex-row items-center gap-3">
      <View className="flex-1 gap-0.5">
        <Text variant="label">{label}</Text>
        <Text color="foregroundMuted">
          {joinParts(
            formatDistance(distanceMeters),
            formatDuration(durationSeconds),
            t('passenger.estimate.cash'),
          )}
        </Text>
      </View>
      <Text variant="display" maxFontSizeMultiplier={1.2} style={{ fontSize: 40, lineHeight: 52 }}>
        {formatPesos(fareMxn)}
      </Text>
    </View>
  );
}
