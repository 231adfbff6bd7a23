import { Languages } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { LANGUAGE_NAMES } from '../../components/account/LanguagePicker';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useSettingsStore } from '../../store/settings';

/** Offers the other language, in that language, to someone who has no account screen yet. */
export function LanguageToggle(): ReactElement {
  const otherLanguage = useSettingsStore(({ language }) => (language === 'es' ? 'en' : 'es'));
  return (
    <Pressable
      role="button"
      className="min-h-11 flex-row items-center gap-1.5 rounded-full bg-brandDeep px-3.5 active:opacity-60"
      onPress={() => useSettingsStore.setState({ language: otherLanguage })}
    >
      <Icon icon={Languages} size={16} color="onBrand" />
      <Text variant="captionStrong" color="onBrand">
        {LANGUAGE_NAMES[otherLanguage]}
      </Text>
    </Pressable>
  );
}
