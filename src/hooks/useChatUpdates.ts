import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import type { Trip } from '../api/types';
import { useServices } from '../services/AppServices';
import { flushChatOutbox, getChatQueryOptions, isUnreadMessage, useChatStore } from '../store/chat';
import { useIsConnected } from '../store/connection';

const RETRY_INTERVAL_MS = 5000;
const MAX_PREVIEW_LENGTH = 80;
const NOTIFICATION_ID = 'chat';

/** Clears the controls at the top of the map, so that messages cannot keep the safety button covered. */
const PREVIEW_TOP_OFFSET = 112;

function getPreview(text: string): string {
  const characters = Array.from(text.replace(/\s+/g, ' '));
  const suffix = characters.length > MAX_PREVIEW_LENGTH ? '…' : '';
  return characters.slice(0, MAX_PREVIEW_LENGTH).join('') + suffix;
}

function useOutboxDelivery(): void {
  const isConnected = useIsConnected();
  const hasOutboxMessages = useChatStore((state) => state.outbox.length > 0);
  useEffect(() => {
    if (!isConnected || !hasOutboxMessages) return;
    void flushChatOutbox();
    const timer = setInterval(flushChatOutbox, RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isConnected, hasOutboxMessages]);
}

/**
 * For a live trip's screen: resends queued messages, announces each received one, and returns the
 * unread count.
 */
export function useChatUpdates(trip: Trip): number {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const topOffset = useSafeAreaInsets().top + PREVIEW_TOP_OFFSET;
  const isFocused = useIsFocused();
  const unreadMessages = useQuery(getChatQueryOptions(trip.id)).data?.filter(isUnreadMessage) ?? [];
  const latestMessage = unreadMessages.at(-1);
  const hasUnreadMessages = latestMessage !== undefined;
  const senderName = trip.counterpart?.firstName ?? t('trips.deletedPerson');
  const announcedMessageId = useRef<string>(undefined);
  useOutboxDelivery();

  useEffect(() => {
    if (!latestMessage || latestMessage.id === announcedMessageId.current) return;
    announcedMessageId.current = latestMessage.id;
    const preview = getPreview(latestMessage.text);
    if (AppState.currentState === 'background') {
      void notifications.show({ id: NOTIFICATION_ID, title: senderName, body: preview });
    } else if (isFocused) {
      Toast.show({ type: 'message', text1: `${senderName}: ${preview}`, topOffset });
    }
  }, [latestMessage, senderName, isFocused, topOffset, notifications]);

  useEffect(() => {
    if (hasUnreadMessages) return () => void notifications.dismiss(NOTIFICATION_ID);
  }, [hasUnreadMessages, notifications]);

  return unreadMessages.length;
}
