import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { ArrowLeft } from 'lucide-react-native';
import { useContext, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, RefreshControl, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { SPACING, useColors } from '../../themes/theme';
import { OfflineBanner } from './Banner';
import { IconButton } from './IconButton';
import { Text } from './Text';

const GLOW_STYLE = { position: 'absolute', top: 0, left: 0, right: 0, height: 210 } as const;

/** The bottom padding that clears the home bar, unless a tab bar already does. */
export function useBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return hasTabBar ? SPACING.stack : Math.max(bottom, SPACING.stack);
}

export function BackButton({
  variant = 'plain',
  onPress,
}: {
  variant?: 'plain' | 'floating';
  onPress?(): void;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ArrowLeft}
      label={t('common.back')}
      variant={variant}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}

interface ScreenProps extends PropsWithChildren {
  title?: string;
  /** `tab` has a large title on a gradient, `stack` a back button, and `plain` a large title alone. */
  variant?: 'tab' | 'stack' | 'plain';
  /** Replaces the back button's action. */
  onBack?(): void;
  headerAction?: ReactNode;
  /** Actions pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  isScrollable?: boolean;
  /** Enables pull to refresh. */
  onRefresh?(): Promise<unknown>;
}

export function Screen({
  title,
  variant = 'stack',
  onBack,
  headerAction,
  footer,
  isScrollable = true,
  onRefresh,
  children,
}: ScreenProps): ReactElement {
  const colors = useColors();
  const { top } = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  const refresh = useAsyncAction(() => onRefresh?.());
  return (
    <View className="flex-1 bg-background">
      {variant === 'tab' && (
        <LinearGradient colors={[colors.glow, colors.background]} style={GLOW_STYLE} />
      )}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="gap-2 px-screen pb-2" style={{ paddingTop: top + 8 }}>
          {(title !== undefined || variant === 'stack') && (
            <View className="min-h-12 flex-row items-center">
              {variant === 'stack' && (
                <View className="-ml-3">
                  <BackButton onPress={onBack} />
                </View>
              )}
              <View className="flex-1">
                {title !== undefined && (
                  <Text variant={variant === 'stack' ? 'heading' : 'title'} numberOfLines={2}>
                    {title}
                  </Text>
                )}
              </View>
              {headerAction}
            </View>
          )}
          <OfflineBanner />
        </View>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              flexGrow: 1,
              gap: SPACING.stack,
              paddingHorizontal: SPACING.screen,
              paddingTop: 2,
              paddingBottom: footer ? SPACING.stack : bottomPadding,
            }}
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={refresh.isRunning}
                  onRefresh={refresh.run}
                  tintColor={colors.primary}
                />
              )
            }
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {Boolean(footer) && (
          <View className="gap-1.5 px-screen pt-2" style={{ paddingBottom: bottomPadding }}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}
