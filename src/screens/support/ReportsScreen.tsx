import { useNavigation } from '@react-navigation/native';
import { Flag, ShieldCheck } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { listReportQueue, type SupportReport } from '../../api/support';
import { usePolling, useQueueCounts } from '../../components/support/queries';
import { ReportCard } from '../../components/support/ReportCard';
import { TabScreen } from '../../components/support/TabScreen';
import { SegmentedControl } from '../../components/ui/Choices';
import { PagedList } from '../../components/ui/PagedList';
import { EmptyState } from '../../components/ui/States';
import { joinParts } from '../../utils/format';

export function ReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [status, setStatus] = useState<SupportReport['status']>('open');
  const openCount = useQueueCounts()?.openReportCount ?? 0;
  usePolling('reports', status === 'open');
  return (
    <TabScreen title={t('support.tabs.reports')} isScrollable={false}>
      <View className="px-screen pb-3">
        <SegmentedControl<SupportReport['status']>
          label={t('support.tabs.reports')}
          choices={[
            {
              value: 'open',
              label: joinParts(t('support.reports.open'), openCount > 0 && String(openCount)),
            },
            { value: 'resolved', label: t('support.reports.resolved') },
          ]}
          value={status}
          onChange={setStatus}
        />
      </View>
      <PagedList
        key={status}
        queryKey={['support', 'reports', status]}
        fetchPage={(cursor) => listReportQueue(status, cursor)}
        renderItem={(report) => (
          <ReportCard
            report={report}
            onPress={() => navigation.navigate('SupportReport', { reportId: report.id })}
          />
        )}
        emptyState={
          <EmptyState
            icon={status === 'open' ? ShieldCheck : Flag}
            title={t(`support.reports.emptyTitles.${status}`)}
            message={t(`support.reports.emptyMessages.${status}`)}
          />
        }
      />
    </TabScreen>
  );
}
