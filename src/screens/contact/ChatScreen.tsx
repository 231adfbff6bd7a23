import { useNavigation } from '@react-navigation/native';
import { focusManager, useQuery } from '@tanstack/react-query';
import { MessageCircle, MessageCircleOff } from 'lucide-react-native';
import { useEffect, useRef, useSyncExternalStore, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import Toast from 'react-native-toast-message';
import { markChatMessagesRead } from '../../api/chat';
import { queryClient } from '../../api/queryClient';
import { CallButton } from '../../components/contact/CallButton';
import { ChatComposer } from '../../components/contact/ChatComposer';
import { MessageBubble, OutboxBubble } from '../../components/contact/MessageBubble';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { EmptyState } from '../../components/ui/States';
import { Text } from '../../components/ui/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getChatQueryOptions, isUnreadMessage, useChatStore } from '../../store/chat';
import { useIsConnected } from '../../store/connection';
import { isContactTrip, type ContactTrip } from '../../store/contactTrip';
import { useTripStore } from '../../store/trip';
import { SPACING } from '../../themes/theme';

const CONTENT_STYLE = {
  flexGrow: 1,
  justifyContent: 'flex-end',
  gap: 8,
  paddingHorizontal: SPACING.screen,
  paddingVertical: 6,
} as const;

/** Marks messages up to `lastMessageId` as read while the app is in the foreground. */
function useReadReceipt(tripId: string, lastMessageId: string | undefined): void {
  const isConnected = useIsConnected();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  useEffect(() => {
    if (!lastMessageId || !isConnected || !isForeground) return;
    markChatMessagesRead(tripId, { lastMessageId }).then(
      () => queryClient.invalidateQueries({ queryKey: ['chat'] }),
      // The messages stay unread until the next message, reconnection or visit.
      () => undefined,
    );
  }, [tripId, lastMessageId, isConnected, isForeground]);
}

function Conversation({ trip }: { trip: ContactTrip }): ReactElement {
  const { t } = useTranslation();
  const name = trip.counterpart.firstName ?? t('trips.deletedPerson');
  const query = useQuery(getChatQueryOptions(trip.id));
  const messages = query.data ?? [];
  const unsentMessages = useChatStore((state) => state.outbox).filter(
    ({ id }) => !messages.some((message) => message.id === id),
  );
  const lastUnreadMessage = messages.filter(isUnreadMessage).at(-1);
  const scrollView = useRef<ScrollView>(null);
  const scrollToEnd = (): void => scrollView.current?.scrollToEnd({ animated: false });
  // The preview of a new message would cover the conversation.
  useEffect(() => Toast.hide(), []);
  useReadReceipt(trip.id, lastUnreadMessage?.id);
  useAnnouncement(lastUnreadMessage && `${name}: ${lastUnreadMessage.text}`);

  return (
    <Screen
      title={name}
      isScrollable={false}
      headerAction={<CallButton trip={trip} />}
      footer={<ChatComposer tripId={trip.id} />}
    >
      <ScrollView
        ref={scrollView}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
        onContentSizeChange={scrollToEnd}
        onLayout={scrollToEnd}
      >
        <QueryContent query={query} skeletonHeights={[60, 60, 60]}>
          {() =>
            messages.length + unsentMessages.length === 0 ? (
              <EmptyState
                icon={MessageCircle}
                title={t('contact.chat.emptyTitle', { name })}
                message={t('contact.chat.notice')}
              />
            ) : (
              <Text
                variant="caption"
                color="foregroundMuted"
                className="mb-auto px-6 pb-2 text-center"
              >
                {t('contact.chat.notice')}
              </Text>
            )
          }
        </QueryContent>
        {messages.map((message) => (
          <MessageBubble key={message.id} message={message} counterpartName={name} />
        ))}
        {unsentMessages.map((message) => (
          <OutboxBubble key={message.id} message={message} />
        ))}
      </ScrollView>
    </Screen>
  );
}

export function ChatScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trip = useTripStore((state) => state.trip);
  if (isContactTrip(trip)) return <Conversation trip={trip} />;
  return (
    <Screen>
      <EmptyState
        icon={MessageCircleOff}
        tone="neutral"
        title={t('contact.chat.closedTitle')}
        message={t('contact.chat.closedMessage')}
        action={{ label: t('contact.chat.viewTrip'), onPress: () => navigation.goBack() }}
      />
    </Screen>
  );
}
