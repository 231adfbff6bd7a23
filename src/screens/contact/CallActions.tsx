import { useNavigation } from '@react-navigation/native';
import { MessageCircle, MicOff, Phone, PhoneOff, Settings, Volume2 } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, View } from 'react-native';
import { CallControl } from '../../components/contact/CallControl';
import { Button } from '../../components/ui/Button';
import { Text } from '../../components/ui/Text';
import { useServices } from '../../services/AppServices';
import {
  answerCall,
  dismissCall,
  hangUpCall,
  setCallMuted,
  setCallSpeakerOn,
  startCall,
} from '../../store/call/callActions';
import type { Call, CallEndReason } from '../../store/call/callState';

type FollowUp = 'chat' | 'redial' | 'settings';

/** What an ended call offers, the main action first. */
const FOLLOW_UPS: Record<CallEndReason, FollowUp[]> = {
  hung_up: [],
  trip_ended: [],
  account_suspended: [],
  declined: ['chat', 'redial'],
  no_answer: ['chat', 'redial'],
  unreachable: ['chat', 'redial'],
  offline: ['chat', 'redial'],
  failed: ['redial', 'chat'],
  missed: ['redial', 'chat'],
  relay_not_configured: ['chat'],
  microphone_denied: ['settings', 'chat'],
};

function EndedActions({
  endReason,
  name,
}: {
  endReason: CallEndReason;
  name: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { voice } = useServices();
  const followUps = FOLLOW_UPS[endReason];
  const buttons = {
    chat: {
      icon: MessageCircle,
      label: t('contact.call.sendMessage'),
      onPress() {
        dismissCall();
        navigation.navigate('Chat');
      },
    },
    redial: {
      icon: Phone,
      label: t(endReason === 'missed' ? 'contact.call.callBack' : 'contact.call.redial'),
      requiresConnection: true,
      onPress: () => startCall(voice),
    },
    settings: {
      icon: Settings,
      label: t('common.openSettings'),
      onPress() {
        dismissCall();
        return Linking.openSettings();
      },
    },
  };
  return (
    <View className="gap-2">
      <Text color="foregroundMuted" className="pb-2 text-center">
        {t(`contact.call.endMessages.${endReason}`, { name })}
      </Text>
      {followUps.map((followUp, index) => (
        <Button
          key={followUp}
          variant={index === 0 ? 'primary' : 'secondary'}
          {...buttons[followUp]}
        />
      ))}
      <Button
        label={t('common.close')}
        variant={followUps.length > 0 ? 'mutedLink' : 'secondary'}
        onPress={dismissCall}
      />
    </View>
  );
}

export function CallActions({ call, name }: { call: Call; name: string }): ReactElement {
  const { t } = useTranslation();
  const { phase, endReason, isMuted, isSpeakerOn } = call;
  if (endReason) return <EndedActions endReason={endReason} name={name} />;
  if (phase === 'incoming') {
    return (
      <View className="flex-row justify-between gap-16 py-3">
        <CallControl
          icon={PhoneOff}
          variant="hangUp"
          label={t('contact.call.decline')}
          onPress={hangUpCall}
        />
        <CallControl
          icon={Phone}
          variant="answer"
          label={t('contact.call.answer')}
          onPress={answerCall}
        />
      </View>
    );
  }
  // Hang up is in the middle, so that a double tap on Answer does not end the call.
  return (
    <View className="flex-row py-3">
      <CallControl
        icon={MicOff}
        variant={isMuted ? 'on' : 'off'}
        label={t('contact.call.mute')}
        onPress={() => setCallMuted(!isMuted)}
      />
      <CallControl
        icon={PhoneOff}
        variant="hangUp"
        label={t('contact.call.hangUp')}
        onPress={hangUpCall}
      />
      <CallControl
        icon={Volume2}
        variant={isSpeakerOn ? 'on' : 'off'}
        label={t('contact.call.speaker')}
        onPress={() => setCallSpeakerOn(!isSpeakerOn)}
      />
    </View>
  );
}
