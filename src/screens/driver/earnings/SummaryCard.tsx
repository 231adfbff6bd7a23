import dayjs from 'dayjs';
import i18next from 'i18next';
import { ChevronLeft, ChevronRight } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { EarningsPeriod, EarningsSummary } from '../../../api/earnings';
import { IconButton } from '../../../components/ui/IconButton';
import { Text } from '../../../components/ui/Text';
import { formatWeekdayDate } from '../../../utils/dates';
import { formatPesos } from '../../../utils/format';
import { EarningsChart } from './EarningsChart';

function formatPeriod(period: EarningsPeriod, { firstDate, lastDate }: EarningsSummary): string {
  if (period === 'day') return formatWeekdayDate(firstDate);
  if (period === 'month') return dayjs(firstDate).format('MMMM YYYY');
  const dayFormat = i18next.t('earnings.dayFormat');
  return `${dayjs(firstDate).format(dayFormat)} – ${dayjs(lastDate).format(dayFormat)}`;
}

interface SummaryCardProps {
  period: EarningsPeriod;
  summary: EarningsSummary;
  selectedDate?: string;
  /** Moves to the period that contains `date`. */
  onChangeDate(date: string): void;
  onSelectDate(date: string | undefined): void;
}

export function SummaryCard({
  period,
  summary,
  selectedDate,
  onChangeDate,
  onSelectDate,
}: SummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { previousDate, nextDate, totalMxn, tripCount } = summary;
  return (
    <View className="rounded-card border border-border bg-surface px-1.5 pb-3 pt-1">
      <View className="flex-row items-center">
        <IconButton
          icon={ChevronLeft}
          label={t('earnings.previousPeriod')}
          variant="plain"
          disabled={!previousDate}
          onPress={() => previousDate && onChangeDate(previousDate)}
        />
        <Text variant="label" className="flex-1 text-center">
          {formatPeriod(period, summary)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('earnings.nextPeriod')}
          variant="plain"
          disabled={!nextDate}
          onPress={() => nextDate && onChangeDate(nextDate)}
        />
      </View>
      <View accessible className="items-center">
        <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
          {formatPesos(totalMxn)}
        </Text>
        <Text color="foregroundMuted">
          {t(tripCount > 0 ? 'earnings.allYours' : 'earnings.noTrips', { count: tripCount })}
        </Text>
      </View>
      {tripCount > 0 && (
        <EarningsChart
          period={period}
          buckets={summary.buckets}
          selectedDate={selectedDate}
          onSelectDate={onSelectDate}
        />
      )}
    </View>
  );
}
