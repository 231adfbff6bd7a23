import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettingsStore } from '../../store/settings';
import type { Language } from '../../translations';
import { SegmentedControl, type Choice } from '../ui/Choices';
import { Text } from '../ui/Text';

export const LANGUAGE_NAMES: Record<Language, string> = { es: 'Español', en: 'English' };

const LANGUAGE_CHOICES: Choice<Language>[] = [
  { value: 'es', label: LANGUAGE_NAMES.es },
  { value: 'en', label: LANGUAGE_NAMES.en },
];

export function LanguagePicker(): ReactElement {
  const { t } = useTranslation();
  const language = useSettingsStore((state) => state.language);
  return (
    <>
      <Text variant="label">{t('account.language')}</Text>
      <SegmentedControl
        label={t('account.language')}
        choices={LANGUAGE_CHOICES}
        value={language}
        onChange={(value) => useSettingsStore.setState({ language: value })}
      />
    </>
  );
}
