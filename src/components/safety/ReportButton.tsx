import { useNavigation } from '@react-navigation/native';
import { Flag } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../api/types';
import { IconButton } from '../ui/IconButton';

export function ReportButton({
  trip,
  showsLabel,
}: {
  trip: Trip;
  showsLabel?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={Flag}
      label={t('safety.report.action')}
      showsLabel={showsLabel}
      onPress={() => navigation.navigate('Report', { tripId: trip.id })}
    />
  );
}
