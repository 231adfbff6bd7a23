import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { EarningsPeriod, EarningsSummary } from '../../../api/earnings';
import { Text } from '../../../components/ui/Text';
import { formatWeekdayDate } from '../../../utils/dates';
import { formatPesos } from '../../../utils/format';

type Bucket = EarningsSummary['buckets'][number];

const MAX_BAR_HEIGHT = 104;
const MIN_BAR_HEIGHT = 5;

/** How many bars share an axis label. */
const BARS_PER_LABEL = { day: 6, month: 7 };

function Bar({ ratio, isHighlighted }: { ratio: number; isHighlighted: boolean }): ReactElement {
  return (
    <View className="justify-end" style={{ height: MAX_BAR_HEIGHT }}>
      <View
        className="rounded-lg bg-primary"
        style={{
          height: Math.max(MIN_BAR_HEIGHT, ratio * MAX_BAR_HEIGHT),
          opacity: isHighlighted ? 1 : 0.35,
        }}
      />
    </View>
  );
}

interface EarningsChartProps {
  period: EarningsPeriod;
  /** At least one. */
  buckets: Bucket[];
  selectedDate?: string;
  onSelectDate(date: string | undefined): void;
}

/** Highlights the selected day, or else the best bar. Only a week's bars are wide enough to press. */
export function EarningsChart({
  period,
  buckets,
  selectedDate,
  onSelectDate,
}: EarningsChartProps): ReactElement {
  const { t } = useTranslation();
  const best = buckets.reduce((first, second) =>
    second.totalMxn > first.totalMxn ? second : first,
  );
  const highlighted = buckets.find(({ date }) => date === selectedDate) ?? best;
  const describeBucket = ({ date, hour, totalMxn }: Bucket): string =>
    `${period === 'day' ? `${hour}:00` : formatWeekdayDate(date)} · ${formatPesos(totalMxn)}`;
  const renderBar = (bucket: Bucket): ReactElement => (
    <Bar ratio={bucket.totalMxn / (best.totalMxn || 1)} isHighlighted={bucket === highlighted} />
  );

  return (
    <View className="gap-2 pt-3">
      {period === 'week' ? (
        <View className="flex-row">
          {buckets.map((bucket) => (
            <Pressable
              key={bucket.date}
              role="button"
              aria-label={describeBucket(bucket)}
              className="flex-1 gap-1.5 px-1 active:opacity-60"
              onPress={() => onSelectDate(bucket.date === selectedDate ? undefined : bucket.date)}
            >
              {renderBar(bucket)}
              <Text variant="label" className="text-center">
                {dayjs(bucket.date).format('dd').charAt(0)}
              </Text>
            </Pressable>
          ))}
        </View>
      ) : (
        <View aria-hidden className="gap-1.5 px-2.5">
          <View className="flex-row gap-0.5">
            {buckets.map((bucket, index) => (
              <View key={index} className="flex-1">
                {renderBar(bucket)}
              </View>
            ))}
          </View>
          <View className="flex-row">
            {buckets.map(
              ({ date, hour }, index) =>
                index % BARS_PER_LABEL[period] === 0 && (
                  <Text
                    key={index}
                    variant="label"
                    numberOfLines={1}
                    style={{ flex: Math.min(BARS_PER_LABEL[period], buckets.length - index) }}
                  >
                    {period === 'day' ? `${hour}:00` : dayjs(date).format('D')}
                  </Text>
                ),
            )}
          </View>
        </View>
      )}
      <Text variant="caption" color="foregroundMuted" className="text-center">
        {selectedDate
          ? describeBucket(highlighted)
          : t(period === 'day' ? 'earnings.bestHour' : 'earnings.bestDay', {
              description: describeBucket(best),
            })}
      </Text>
    </View>
  );
}
