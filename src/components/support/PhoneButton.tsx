import * as Linking from 'expo-linking';
import { Phone } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PersonSummary } from '../../api/support';
import { showToast } from '../../hooks/useAsyncAction';
import { formatPhone } from '../../utils/format';
import { IconButton } from '../ui/IconButton';
import { getPersonName } from './labels';

/** Opens the phone's dialer. A deleted account has no number, so it has no button. */
export function PhoneButton({ person }: { person: PersonSummary }): ReactElement | null {
  const { t } = useTranslation();
  const { phone } = person;
  if (!phone) return null;
  return (
    <IconButton
      icon={Phone}
      label={t('support.people.call', { name: getPersonName(person) })}
      onPress={() =>
        Linking.openURL(`tel:${phone}`).catch(() =>
          showToast(t('support.people.callFailed', { phone: formatPhone(phone) }), 'error'),
        )
      }
    />
  );
}
