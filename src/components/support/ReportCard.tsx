import { ShieldAlert } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { SupportReport } from '../../api/support';
import { formatDayAndMonth } from '../../utils/dates';
import { joinParts } from '../../utils/format';
import { isActiveStatus } from '../../utils/tripStatus';
import { Badge } from '../ui/Badge';
import { Button } from '../ui/Button';
import { Divider } from '../ui/Card';
import { Text } from '../ui/Text';
import { Age } from './Age';
import { formatDayAndTime, getRoleLabel } from './labels';

const PREVIEW_LINE_COUNT = 3;

function ReportSummary({
  report,
  numberOfLines,
}: {
  report: SupportReport;
  numberOfLines?: number;
}): ReactElement {
  const { t } = useTranslation();
  const { category, source, reporter, trip, resolvedAt } = report;
  const isLive = isActiveStatus(trip.status);
  return (
    <View className="gap-2.5">
      <View className="flex-row items-center justify-between gap-2">
        <Badge
          label={t(`support.reports.categories.${category}`)}
          tone={category === 'safety' ? 'danger' : 'warning'}
          icon={category === 'safety' ? ShieldAlert : undefined}
        />
        <Age time={report.createdAt} />
      </View>
      <Text variant="bodyStrong" numberOfLines={numberOfLines}>
        {source === 'form'
          ? report.text || t('support.reports.noText')
          : t(`support.reports.sources.${source}`)}
      </Text>
      <Text variant="caption" color="foregroundMuted">
        {joinParts(
          getRoleLabel(reporter.party, reporter.gender),
          isLive
            ? t('support.reports.liveTrip')
            : t('support.reports.tripOf', { date: formatDayAndMonth(trip.requestedAt) }),
          isLive && trip.plate,
        )}
      </Text>
      {resolvedAt !== null && (
        <>
          <Divider />
          <Text variant="label" color="primary">
            {joinParts(t('support.reports.resolvedLabel'), formatDayAndTime(resolvedAt))}
          </Text>
          <Text numberOfLines={numberOfLines}>{report.resolutionNote}</Text>
        </>
      )}
    </View>
  );
}

/** With `onPress` it is a queue entry with shortened text; without, the whole report. */
export function ReportCard({
  report,
  onPress,
}: {
  report: SupportReport;
  onPress?(): void;
}): ReactElement {
  const { t } = useTranslation();
  const isUrgent = report.category === 'safety' && report.status === 'open';
  return (
    <View
      className={`rounded-card bg-surface ${isUrgent ? 'border-2 border-danger' : 'border border-border'}`}
    >
      {onPress ? (
        <Pressable role="button" onPress={onPress} className="p-4 active:opacity-70">
          <ReportSummary report={report} numberOfLines={PREVIEW_LINE_COUNT} />
        </Pressable>
      ) : (
        <View className="p-4">
          <ReportSummary report={report} />
        </View>
      )}
      {onPress && isUrgent && isActiveStatus(report.trip.status) && (
        <Button
          label={t('support.reports.viewLive')}
          className="mx-4 -mt-1 mb-4"
          onPress={onPress}
        />
      )}
    </View>
  );
}
