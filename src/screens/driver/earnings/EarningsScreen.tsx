import { useNavigation } from '@react-navigation/native';
import { Wallet } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listEarningsTrips, type EarningsPeriod, type EarningsQuery } from '../../../api/earnings';
import { SegmentedControl } from '../../../components/ui/Choices';
import { PagedList } from '../../../components/ui/PagedList';
import { Screen } from '../../../components/ui/Screen';
import { EmptyState, Skeleton } from '../../../components/ui/States';
import { refreshEarnings, useEarnings } from '../../../hooks/useEarnings';
import { EarningsTripRow } from './EarningsTripRow';
import { ExportButton } from './ExportButton';
import { SummaryCard } from './SummaryCard';

const PERIODS: EarningsPeriod[] = ['day', 'week', 'month'];

interface Selection extends EarningsQuery {
  /** The day of a week's chart to which the trip list is limited. */
  selectedDate?: string;
}

export function EarningsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [{ period, date, selectedDate }, setSelection] = useState<Selection>({ period: 'week' });
  const summaryQuery = useEarnings({ period, date });
  const summary = summaryQuery.data;
  const tripQuery: EarningsQuery = selectedDate
    ? { period: 'day', date: selectedDate }
    : { period, date };

  /** The first page loads with the summary, so that one pull or one retry refreshes both. */
  async function fetchPage(cursor?: string): ReturnType<typeof listEarningsTrips> {
    const [page] = await Promise.all([
      listEarningsTrips(tripQuery, cursor),
      !cursor && refreshEarnings({ period, date }),
    ]);
    return page;
  }

  const header = (
    <View className="gap-stack">
      <SegmentedControl
        label={t('earnings.period')}
        choices={PERIODS.map((value) => ({ value, label: t(`earnings.periods.${value}`) }))}
        value={period}
        onChange={(value) => setSelection({ period: value, date: selectedDate })}
      />
      {summaryQuery.isPending && <Skeleton heights={[300]} />}
      {summary && (
        <SummaryCard
          period={period}
          summary={summary}
          selectedDate={selectedDate}
          onChangeDate={(value) => setSelection({ period, date: value })}
          onSelectDate={(value) => setSelection({ period, date, selectedDate: value })}
        />
      )}
      {summary && period === 'month' && <ExportButton date={summary.firstDate} />}
    </View>
  );

  return (
    <Screen variant="tab" title={t('earnings.title')} isScrollable={false}>
      <PagedList
        queryKey={['earnings', 'trips', tripQuery]}
        fetchPage={fetchPage}
        header={header}
        renderItem={(trip, previousTrip) => (
          <EarningsTripRow
            trip={trip}
            showsDate={trip.date !== previousTrip?.date}
            onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={Wallet}
            title={t(`earnings.emptyTitles.${tripQuery.period}`)}
            message={t('earnings.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
