import { CircleAlert, CircleCheck } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { FLOATING_SHADOW } from '../../themes/theme';
import { Banner } from './Banner';

function ToastBanner({
  message,
  isError,
}: {
  message?: string;
  isError?: boolean;
}): ReactElement | null {
  if (!message) return null;
  return (
    <View className="w-full px-screen">
      <View className="rounded-input" style={FLOATING_SHADOW}>
        <Banner
          message={message}
          tone={isError ? 'danger' : 'primary'}
          icon={isError ? CircleAlert : CircleCheck}
        />
      </View>
    </View>
  );
}

const TOAST_CONFIG: ToastConfig = {
  success: ({ text1, isVisible }) => <ToastBanner message={isVisible ? text1 : undefined} />,
  error: ({ text1, isVisible }) => <ToastBanner message={isVisible ? text1 : undefined} isError />,
};

/** Renders `showToast` messages. A `Modal` covers the app's host, so it needs its own. */
export function ToastHost(): ReactElement {
  return <Toast config={TOAST_CONFIG} topOffset={useSafeAreaInsets().top + 8} />;
}
