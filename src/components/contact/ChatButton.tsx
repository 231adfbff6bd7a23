import { useNavigation } from '@react-navigation/native';
import { MessageCircle } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Trip } from '../../api/types';
import { useChatUpdates } from '../../hooks/useChatUpdates';
import { IconButton } from '../ui/IconButton';

export function ChatButton({
  trip,
  showsLabel,
}: {
  trip: Trip;
  showsLabel?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useChatUpdates(trip);
  return (
    <IconButton
      icon={MessageCircle}
      label={t('contact.chat.open')}
      showsLabel={showsLabel}
      badgeCount={unreadCount}
      badgeLabel={unreadCount > 0 ? t('contact.chat.unread', { count: unreadCount }) : undefined}
      onPress={() => navigation.navigate('Chat')}
    />
  );
}
