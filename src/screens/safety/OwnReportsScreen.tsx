import { Flag } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { listOwnReports } from '../../api/reports';
import { ReportCard } from '../../components/safety/ReportCard';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { EmptyState } from '../../components/ui/States';
import type { ScreenProps } from '../../navigation/types';

export function OwnReportsScreen({ navigation }: ScreenProps<'OwnReports'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('safety.report.listTitle')} isScrollable={false}>
      <PagedList
        queryKey={['reports', 'own']}
        fetchPage={listOwnReports}
        renderItem={(report) => (
          <Pressable
            role="button"
            className="active:opacity-70"
            onPress={() => navigation.navigate('TripDetail', { tripId: report.tripId })}
          >
            <ReportCard report={report} />
          </Pressable>
        )}
        emptyState={
          <EmptyState
            icon={Flag}
            title={t('safety.report.emptyTitle')}
            message={t('safety.report.emptyMessage')}
            action={{
              label: t('safety.report.emptyAction'),
              onPress: () => navigation.popTo('Tabs', { screen: 'History' }),
            }}
          />
        }
      />
    </Screen>
  );
}
