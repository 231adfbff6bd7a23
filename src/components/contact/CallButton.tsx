import { Phone } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../api/types';
import { useServices } from '../../services/AppServices';
import { startCall } from '../../store/call/callActions';
import { isContactTrip } from '../../store/contactTrip';
import { IconButton } from '../ui/IconButton';

export function CallButton({
  trip,
  showsLabel,
}: {
  trip: Trip;
  showsLabel?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { voice } = useServices();
  return (
    <IconButton
      icon={Phone}
      label={t('contact.call.start')}
      showsLabel={showsLabel}
      disabled={!isContactTrip(trip)}
      requiresConnection
      onPress={() => startCall(voice)}
    />
  );
}
