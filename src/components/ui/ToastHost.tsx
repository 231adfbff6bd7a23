import { CircleAlert, CircleCheck, MessageCircle, type LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { FLOATING_SHADOW } from '../../themes/theme';
import { Banner } from './Banner';
import type { Tone } from './tones';

interface ToastBannerProps {
  text1?: string;
  isVisible: boolean;
  tone: Tone;
  icon: LucideIcon;
}

function ToastBanner({
  text1: message,
  isVisible,
  tone,
  icon,
}: ToastBannerProps): ReactElement | null {
  if (!isVisible || !message) return null;
  return (
    <View className="w-full px-screen">
      <View className="rounded-input" style={FLOATING_SHADOW}>
        <Banner message={message} tone={tone} icon={icon} />
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: (toast) => <ToastBanner {...toast} tone="primary" icon={CircleCheck} />,
  message: (toast) => <ToastBanner {...toast} tone="primary" icon={MessageCircle} />,
  error: (toast) => <ToastBanner {...toast} tone="danger" icon={CircleAlert} />,
};

/** Renders `showToast` messages. A `Modal` covers the app's host, so it needs its own. */
export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 8} />;
}
