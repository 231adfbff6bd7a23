import { X } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import Animated, { SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastTransfer } from '../../hooks/useAsyncAction';
import { useHasFullScreenOverlay } from '../../hooks/useFullScreenOverlay';
import { SPACING } from '../../themes/theme';
import { ThemeScope } from '../../themes/ThemeScope';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

interface BottomSheetProps extends PropsWithChildren {
  title: string;
  /** Called by the close button, the backdrop and Android's back button. */
  onClose(): void;
  footer?: ReactNode;
  /** Other sheets hide while an offer or a call covers the screen. */
  staysInFront?: boolean;
}

/** A modal sheet that is open while mounted. iOS shows one at a time, so never mount two. */
export function BottomSheet({
  title,
  onClose,
  footer,
  staysInFront = false,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const hasFullScreenOverlay = useHasFullScreenOverlay();
  useToastTransfer();
  return (
    <Modal
      visible={staysInFront || !hasFullScreenOverlay}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="absolute inset-0 bg-scrim"
          onPress={onClose}
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={{ flex: 1, justifyContent: 'flex-end', paddingTop: top + 16 }}
        >
          <Animated.View entering={SlideInDown.duration(220)} style={{ flexShrink: 1 }}>
            <View
              className="shrink rounded-t-sheet bg-background pt-3"
              style={{ paddingBottom: Math.max(bottom, SPACING.stack) }}
            >
              <View className="flex-row items-center pl-screen pr-2">
                <Text variant="heading" className="flex-1">
                  {title}
                </Text>
                <IconButton icon={X} label={t('common.close')} variant="plain" onPress={onClose} />
              </View>
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={{
                  gap: SPACING.stack,
                  paddingHorizontal: SPACING.screen,
                  paddingVertical: 6,
                }}
              >
                {children}
              </ScrollView>
              {Boolean(footer) && <View className="gap-2 px-screen pt-3">{footer}</View>}
            </View>
          </Animated.View>
        </KeyboardAvoidingView>
        <ToastHost />
      </ThemeScope>
    </Modal>
  );
}
