import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Schemas } from '../../../api/types';
import { Text } from '../../../components/ui/Text';
import { TONES } from '../../../components/ui/tones';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useColors } from '../../../themes/theme';

const STATUS_TONES = { submitted: 'warning', approved: 'primary', rejected: 'danger' } as const;

export function StatusCard({
  driver: { applicationStatus: status, rejectReason },
}: {
  driver: Schemas['DriverState'];
}): ReactElement {
  const { t } = useTranslation();
  const { color, fill } = TONES[STATUS_TONES[status]];
  const title = t(`membership.application.statuses.${status}.title`);
  useAnnouncement(title);
  return (
    <View className="gap-2 rounded-card p-4" style={{ backgroundColor: useColors()[fill] }}>
      <View className="self-start rounded-full bg-surface px-2.5 py-1">
        <Text variant="small" color={color}>
          {t(`membership.application.statuses.${status}.badge`)}
        </Text>
      </View>
      <Text variant="heading">{title}</Text>
      <Text>
        {status === 'rejected'
          ? rejectReason
          : t(`membership.application.statuses.${status}.message`)}
      </Text>
    </View>
  );
}
