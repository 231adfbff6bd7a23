import { MicOff, Phone, PhoneMissed, PhoneOff, X } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { dismissCall, hangUpCall } from '../../store/call/callActions';
import { updateCall, type Call } from '../../store/call/callState';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { CallStatus } from './CallStatus';

/** A minimized call. It takes its own row under the screens, so that it covers none of their controls. */
export function CallBar({ call, name }: { call: Call; name: string }): ReactElement {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const hasEnded = call.phase === 'ended';
  const activeIcon = call.isMuted ? MicOff : Phone;
  return (
    <View
      className="flex-row items-center gap-3 bg-brand px-screen pt-1.5"
      style={{ paddingBottom: Math.max(bottom, 6) }}
    >
      <Pressable
        role="button"
        aria-label={t('contact.call.expand')}
        className="min-h-12 flex-1 flex-row items-center gap-3 active:opacity-60"
        onPress={() => updateCall({ isMinimized: false })}
      >
        <Icon icon={hasEnded ? PhoneMissed : activeIcon} color="accent" />
        <View className="flex-1">
          <Text variant="captionStrong" color="onBrand" numberOfLines={1}>
            {name}
          </Text>
          <CallStatus call={call} isCompact />
        </View>
      </Pressable>
      {hasEnded ? (
        <IconButton icon={X} label={t('common.close')} onPress={dismissCall} />
      ) : (
        <IconButton
          icon={PhoneOff}
          variant="danger"
          label={t('contact.call.hangUp')}
          onPress={hangUpCall}
        />
      )}
    </View>
  );
}
