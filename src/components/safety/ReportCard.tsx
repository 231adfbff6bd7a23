import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { OwnReport } from '../../api/reports';
import { formatRelativeDay, formatTime } from '../../utils/dates';
import { joinParts } from '../../utils/format';
import { Badge } from '../ui/Badge';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

export function ReportCard({ report }: { report: OwnReport }): ReactElement {
  const { t } = useTranslation();
  const { source, category, status, createdAt, resolutionNote } = report;
  return (
    <Card className="gap-2">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="label" className="shrink">
          {joinParts(formatRelativeDay(createdAt), formatTime(createdAt))}
        </Text>
        <Badge
          tone={status === 'open' ? 'warning' : 'primary'}
          label={t(`safety.report.statuses.${status}`)}
        />
      </View>
      <View className="gap-0.5">
        <Text variant="bodyStrong">{t(`safety.report.categories.${category}`)}</Text>
        <Text color="foregroundMuted">
          {source === 'form' ? report.text : t(`safety.report.sources.${source}`)}
        </Text>
      </View>
      {Boolean(resolutionNote) && (
        <View className="mt-1 gap-0.5 rounded-input bg-primaryMuted p-3">
          <Text variant="captionStrong" color="primary">
            {t('safety.report.resolution')}
          </Text>
          <Text>{resolutionNote}</Text>
        </View>
      )}
    </Card>
  );
}
