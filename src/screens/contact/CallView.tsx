import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { ChevronDown, Lock } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CallStatus } from '../../components/contact/CallStatus';
import { Avatar } from '../../components/ui/Avatar';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useFullScreenOverlay } from '../../hooks/useFullScreenOverlay';
import { dismissCall } from '../../store/call/callActions';
import { updateCall, type Call } from '../../store/call/callState';
import { SPACING, useColors } from '../../themes/theme';
import { CallActions } from './CallActions';

const CONTENT_STYLE = {
  flexGrow: 1,
  alignItems: 'center',
  justifyContent: 'center',
  gap: 6,
  padding: SPACING.screen,
} as const;

function minimizeCall(): void {
  updateCall({ isMinimized: true });
}

function CallHeader(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center pl-2 pr-14">
      <Pressable
        role="button"
        aria-label={t('contact.call.minimize')}
        className="h-12 w-12 items-center justify-center active:opacity-60"
        onPress={minimizeCall}
      >
        <Icon icon={ChevronDown} size={28} color="onBrand" />
      </Pressable>
      <View className="flex-1 flex-row items-center justify-center gap-1.5">
        <Icon icon={Lock} size={14} color="accent" />
        <Text variant="captionStrong" color="onBrand" className="shrink">
          {t('contact.call.privacy')}
        </Text>
      </View>
    </View>
  );
}

export function CallView({ call, name }: { call: Call; name: string }): ReactElement {
  const colors = useColors();
  const { top, bottom } = useSafeAreaInsets();
  const hasEnded = call.phase === 'ended';
  useFullScreenOverlay(hasEnded ? dismissCall : minimizeCall);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={name}
      className="absolute inset-0 bg-brand"
      style={{ paddingTop: top + 8 }}
    >
      <StatusBar style="light" />
      <LinearGradient colors={[colors.brand, colors.brandDeep]} style={StyleSheet.absoluteFill} />
      {!hasEnded && <CallHeader />}
      <ScrollView contentContainerStyle={CONTENT_STYLE}>
        <View
          className={`mb-3 rounded-full border-2 p-2 ${hasEnded ? 'border-transparent' : 'border-accent'}`}
        >
          <Avatar name={name} photoUrl={call.counterpart.photoUrl} size={hasEnded ? 96 : 132} />
        </View>
        <Text variant="title" color="onBrand" numberOfLines={2} className="text-center">
          {name}
        </Text>
        <CallStatus call={call} />
      </ScrollView>
      <View
        className="rounded-t-sheet bg-background px-screen pt-6"
        style={{ paddingBottom: Math.max(bottom, SPACING.stack) }}
      >
        <CallActions call={call} name={name} />
      </View>
    </View>
  );
}
