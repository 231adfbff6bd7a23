import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { requestCode } from '../../api/auth';
import { OfflineBanner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { FormField } from '../../components/ui/FormField';
import { Logo } from '../../components/ui/Logo';
import { useBottomPadding } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import type { ScreenProps } from '../../navigation/types';
import { SPACING, useColors } from '../../themes/theme';
import { getErrorMessage } from '../../utils/errorMessage';
import { RideIllustration, StreetGrid } from './CityIllustration';
import { LanguageToggle } from './LanguageToggle';
import { PrivacyNoticeLink } from './PrivacyNoticeLink';

/** On a narrower phone the headline's second line wraps at title size. */
const TITLE_MIN_WIDTH = 385;

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const isNarrow = useWindowDimensions().width < TITLE_MIN_WIDTH;
  const formRef = useRef<ScrollView>(null);
  const { control, handleSubmit, setError } = useForm({ defaultValues: { phone: '' } });

  const submitPhone = handleSubmit(async (values) => {
    try {
      navigation.navigate('Code', await requestCode(values));
    } catch (error) {
      setError('phone', { message: getErrorMessage(error) });
    }
  });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={{ flex: 1, backgroundColor: useColors().brand }}
    >
      {useIsFocused() && <StatusBar style="light" />}
      <View
        className="-mb-7 flex-1 overflow-hidden px-6"
        style={{ paddingTop: top + 20, minHeight: top + 100 }}
      >
        <StreetGrid />
        <View className="flex-row items-center justify-between">
          <Logo color="onBrand" />
          <LanguageToggle />
        </View>
        <RideIllustration />
      </View>
      <View className="shrink rounded-t-sheet bg-background pt-3">
        <ScrollView
          ref={formRef}
          // When the keyboard shrinks the sheet, the field and its button stay in view.
          onLayout={() => formRef.current?.scrollToEnd({ animated: false })}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            gap: SPACING.stack,
            padding: SPACING.screen,
            paddingBottom: useBottomPadding(),
          }}
        >
          <OfflineBanner />
          <Text variant={isNarrow ? 'heading' : 'title'}>{t('auth.headline')}</Text>
          <Text color="foregroundMuted">{t('auth.intro')}</Text>
          <FormField
            control={control}
            name="phone"
            label={t('auth.phone')}
            hidesLabel
            isMonospaced
            keyboardType="phone-pad"
            autoComplete="tel"
            maxLength={24}
            placeholder={t('auth.phoneHint')}
            leading={
              <Text variant="figureMedium" color="foregroundMuted">
                +52
              </Text>
            }
            onSubmitEditing={() => submitPhone()}
          />
          <Button label={t('auth.sendCode')} requiresConnection onPress={submitPhone} />
          <PrivacyNoticeLink />
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}
