import { Check, CheckCheck, Clock } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { retryChatMessage, type ChatMessage, type OutboxMessage } from '../../store/chat';
import { formatTime } from '../../utils/dates';
import { joinParts } from '../../utils/format';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const DELIVERY_ICONS = { queued: Clock, sent: Check, read: CheckCheck };

type DeliveryStatus = keyof typeof DELIVERY_ICONS;

const BUBBLE_STYLES = {
  received: {
    className: 'self-start rounded-bl-md border border-border bg-surface',
    color: 'foreground',
    captionColor: 'foregroundMuted',
  },
  sent: {
    className: 'self-end rounded-br-md bg-primary',
    color: 'onPrimary',
    captionColor: 'onPrimary',
  },
  unsent: {
    className: 'self-end rounded-br-md bg-surfaceMuted',
    color: 'foreground',
    captionColor: 'foregroundMuted',
  },
} as const;

interface BubbleProps {
  variant: keyof typeof BUBBLE_STYLES;
  senderName: string;
  text: string;
  caption: string;
  deliveryStatus?: DeliveryStatus;
}

function Bubble({ variant, senderName, text, caption, deliveryStatus }: BubbleProps): ReactElement {
  const { t } = useTranslation();
  const { className, color, captionColor } = BUBBLE_STYLES[variant];
  const deliveryLabel = variant === 'sent' && deliveryStatus && t(`contact.chat.${deliveryStatus}`);
  return (
    <View
      accessible
      role="article"
      aria-label={joinParts(`${senderName}: ${text}`, caption, deliveryLabel)}
      className={`max-w-[82%] gap-0.5 rounded-card px-3.5 py-2.5 ${className}`}
    >
      <Text color={color}>{text}</Text>
      <View className="flex-row items-center gap-1 self-end">
        <Text variant="label" color={captionColor}>
          {caption}
        </Text>
        {deliveryStatus && (
          <Icon icon={DELIVERY_ICONS[deliveryStatus]} size={15} color={captionColor} />
        )}
      </View>
    </View>
  );
}

export function MessageBubble({
  message,
  counterpartName,
}: {
  message: ChatMessage;
  counterpartName: string;
}): ReactElement {
  const { t } = useTranslation();
  const content = { text: message.text, caption: formatTime(message.createdAt) };
  if (!message.isOwn) {
    return <Bubble variant="received" senderName={counterpartName} {...content} />;
  }
  return (
    <Bubble
      variant="sent"
      senderName={t('contact.chat.you')}
      deliveryStatus={message.isRead ? 'read' : 'sent'}
      {...content}
    />
  );
}

export function OutboxBubble({ message }: { message: OutboxMessage }): ReactElement {
  const { t } = useTranslation();
  const { id, text, refusalMessage } = message;
  return (
    <View className="gap-1.5">
      <Bubble
        variant="unsent"
        senderName={t('contact.chat.you')}
        text={text}
        caption={t(refusalMessage ? 'contact.chat.refused' : 'contact.chat.queued')}
        deliveryStatus={refusalMessage ? undefined : 'queued'}
      />
      {refusalMessage && (
        <Banner
          tone="danger"
          message={refusalMessage}
          action={{
            label: t('common.retry'),
            requiresConnection: true,
            onPress: () => retryChatMessage(id),
          }}
        />
      )}
    </View>
  );
}
