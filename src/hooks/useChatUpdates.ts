import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { Trip } from '../api/types';
import { useServices } from '../services/AppServices';
import { flushChatOutbox, getChatQueryOptions, isUnreadMessage, useChatStore } from '../store/chat';
import { useIsConnected } from '../store/connection';
import { showToast } from './useAsyncAction';

const RETRY_INTERVAL_MS = 5000;
const MAX_PREVIEW_LENGTH = 80;
const NOTIFICATION_ID = 'chat';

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
    if (AppState.currentState === 'background')
      void notifications.show({ id: NOTIFICATION_ID, title: senderName, body: preview });
    else if (isFocused) showToast(`${senderName}: ${preview}`);
  }, [latestMessage, senderName, isFocused, notifications]);

  useEffect(() => {
    if (hasUnreadMessages) return () => void notifications.dismiss(NOTIFICATION_ID);
  }, [hasUnreadMessages, notifications]);

  return unreadMessages.length;
}
