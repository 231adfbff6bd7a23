import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getSupportReport, resolveReport } from '../../api/support';
import { refreshConsole, submitAction } from '../../components/support/queries';
import { ReasonSheet } from '../../components/support/ReasonSheet';
import { ReportCard } from '../../components/support/ReportCard';
import { TripDetails } from '../../components/support/TripDetails';
import { Button } from '../../components/ui/Button';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import type { ScreenProps } from '../../navigation/types';

export function ReportScreen({ route, navigation }: ScreenProps<'SupportReport'>): ReactElement {
  const { t } = useTranslation();
  const { reportId } = route.params;
  const [isResolving, setIsResolving] = useState(false);
  const query = useQuery({
    queryKey: ['support', 'report', reportId],
    queryFn: () => getSupportReport(reportId),
  });

  async function submitNote(note: string): Promise<void> {
    await submitAction(resolveReport(reportId, { note }), t('support.reports.resolvedToast'));
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen
      title={t('support.reports.title')}
      onRefresh={refreshConsole}
      footer={
        query.data?.status === 'open' && (
          <Button
            label={t('support.reports.resolve')}
            requiresConnection
            onPress={() => setIsResolving(true)}
          />
        )
      }
    >
      <QueryContent query={query} skeletonHeights={[130, 224, 130]}>
        {(report) => (
          <>
            <ReportCard report={report} />
            <TripDetails tripId={report.trip.id} reporterId={report.reporter.id} />
          </>
        )}
      </QueryContent>
      {isResolving && (
        <ReasonSheet
          title={t('support.reports.resolve')}
          hint={t('support.reports.noteHint')}
          fieldLabel={t('support.reports.note')}
          submitLabel={t('support.reports.markResolved')}
          isDestructive={false}
          onSubmit={submitNote}
          onClose={() => setIsResolving(false)}
        />
      )}
    </Screen>
  );
}
