import { useNavigation } from '@react-navigation/native';
import { Flag } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { QueryContent } from '../ui/QueryContent';
import { Text } from '../ui/Text';
import { ReportCard } from './ReportCard';
import { useTripReports } from './useTripReports';

/** The reports section of a trip's detail. */
export function TripReports({ tripId }: { tripId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <QueryContent query={useTripReports(tripId)} skeletonHeights={[56]}>
      {({ canReport, reports }) => (
        <>
          {reports.length > 0 && <Text variant="label">{t('safety.report.listTitle')}</Text>}
          {reports.map((report) => (
            <ReportCard key={report.id} report={report} />
          ))}
          {canReport ? (
            <Button
              label={t('safety.report.title')}
              icon={Flag}
              variant="secondary"
              onPress={() => navigation.navigate('Report', { tripId })}
            />
          ) : (
            <Text variant="caption" color="foregroundMuted" className="text-center">
              {t('safety.report.windowClosed')}
            </Text>
          )}
        </>
      )}
    </QueryContent>
  );
}
