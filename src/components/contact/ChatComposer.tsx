import debounce from 'lodash.debounce';
import { SendHorizontal } from 'lucide-react-native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';
import { RULES } from '../../api/generated/rules';
import { useAccount } from '../../hooks/useAccount';
import { queueChatMessage, setChatDraft, useChatStore } from '../../store/chat';
import { SPACING } from '../../themes/theme';
import { Chip } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { TextField } from '../ui/TextField';

const QUICK_REPLIES = {
  driver: ['arrived', 'traffic', 'driving', 'cannotSee'],
  passenger: ['coming', 'waiting', 'twoMinutes', 'cannotSee'],
} as const;

/** A second press of the same quick reply within this time is an accidental double tap. */
const DOUBLE_TAP_MS = 1000;

function QuickReply({ tripId, text }: { tripId: string; text: string }): ReactElement {
  const sendReply = useMemo(
    () =>
      debounce(() => queueChatMessage(tripId, text), DOUBLE_TAP_MS, {
        leading: true,
        trailing: false,
      }),
    [tripId, text],
  );
  return <Chip label={text} onPress={sendReply} />;
}

function QuickReplies({ tripId }: { tripId: string }): ReactElement {
  const { t } = useTranslation();
  const party = useAccount().role === 'driver' ? 'driver' : 'passenger';

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -SPACING.screen }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: SPACING.screen, paddingBottom: 4 }}
    >
      {QUICK_REPLIES[party].map((key) => (
        <QuickReply key={key} tripId={tripId} text={t(`contact.chat.quickReplies.${key}`)} />
      ))}
    </ScrollView>
  );
}

/** Stays enabled offline, because messages are queued. */
export function ChatComposer({ tripId }: { tripId: string }): ReactElement {
  const { t } = useTranslation();
  const draft = useChatStore((state) => state.draft);
  const textLength = draft.trim().length;
  const excessLength = textLength - RULES.maxChatMessageLength;
  const canSend = textLength > 0 && excessLength <= 0;

  function sendDraft(): void {
    if (!canSend) return;
    queueChatMessage(tripId, draft);
    setChatDraft('');
  }

  return (
    <>
      <QuickReplies tripId={tripId} />
      <View className="flex-row items-start gap-2">
        <View className="flex-1">
          <TextField
            hidesLabel
            label={t('contact.chat.placeholder')}
            placeholder={t('contact.chat.placeholder')}
            value={draft}
            error={excessLength > 0 ? t('contact.chat.tooLong', { count: excessLength }) : null}
            enterKeyHint="send"
            submitBehavior="submit"
            onChangeText={setChatDraft}
            onSubmitEditing={sendDraft}
          />
        </View>
        <Pressable
          role="button"
          aria-label={t('contact.chat.send')}
          disabled={!canSend}
          className={`h-14 w-14 items-center justify-center rounded-button bg-primary active:opacity-75 ${canSend ? '' : 'opacity-40'}`}
          onPress={sendDraft}
        >
          <Icon icon={SendHorizontal} color="onPrimary" />
        </Pressable>
      </View>
    </>
  );
}
