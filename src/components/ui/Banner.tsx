import { TriangleAlert, WifiOff, type LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsConnected } from '../../store/connection';
import { useColors } from '../../themes/theme';
import { usePressAction, type ActionProps } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: LucideIcon;
  action?: ActionProps;
}

function BannerAction({ action, tone }: { action: ActionProps; tone: Tone }): ReactElement {
  const { pressableProps, isDisabled, isRunning } = usePressAction(action);
  return (
    <Pressable
      {...pressableProps}
      className={`min-h-11 max-w-[40%] justify-center active:opacity-60 ${isDisabled || isRunning ? 'opacity-40' : ''}`}
    >
      <Text variant="captionStrong" color={TONES[tone].color} className="text-right underline">
        {action.label}
      </Text>
    </Pressable>
  );
}

export function Banner({
  message,
  tone = 'warning',
  icon = TriangleAlert,
  action,
}: BannerProps): ReactElement {
  const { color, fill } = TONES[tone];
  useAnnouncement(message);
  return (
    <View
      role="alert"
      className="flex-row items-center gap-2.5 rounded-input px-3.5"
      style={{ backgroundColor: useColors()[fill] }}
    >
      <Icon icon={icon} size={18} color={color} />
      <Text variant="captionStrong" color={color} className="flex-1 py-3">
        {message}
      </Text>
      {action && <BannerAction action={action} tone={tone} />}
    </View>
  );
}

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  return useIsConnected() ? null : <Banner icon={WifiOff} message={t('common.offline')} />;
}
