import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { updateOperatorSettings } from '../../api/support';
import { submitAction, useOperatorSettings } from '../../components/support/queries';
import { SettingField } from '../../components/support/SettingField';
import {
  SECTION_FIELDS,
  toSettingChanges,
  toSettingTexts,
  type SettingTexts,
} from '../../components/support/settingFields';
import { Button } from '../../components/ui/Button';
import { QueryContent } from '../../components/ui/QueryContent';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { UnsavedChangesGuard } from '../../components/ui/UnsavedChangesGuard';
import type { ScreenProps } from '../../navigation/types';

export function OperatorSettingsScreen({ route }: ScreenProps<'SupportSettings'>): ReactElement {
  const { t } = useTranslation();
  const { section } = route.params;
  const query = useOperatorSettings();
  const { control, handleSubmit, formState } = useForm<SettingTexts>({
    values: query.data && toSettingTexts(query.data),
    resetOptions: { keepDirtyValues: true },
  });
  const [isSaved, setIsSaved] = useState(false);

  const saveSettings = handleSubmit(async (texts) => {
    await submitAction(
      updateOperatorSettings(toSettingChanges(section, texts)),
      t('support.settings.savedToast'),
    );
    setIsSaved(true);
  });

  return (
    <Screen
      title={t(`support.settings.sections.${section}`)}
      footer={
        query.data && <Button label={t('common.save')} requiresConnection onPress={saveSettings} />
      }
    >
      <Text color="foregroundMuted">{t(`support.settings.hints.${section}`)}</Text>
      <QueryContent query={query} skeletonHeights={SECTION_FIELDS[section].map(() => 80)}>
        {() =>
          SECTION_FIELDS[section].map((name) => (
            <SettingField key={name} control={control} name={name} />
          ))
        }
      </QueryContent>
      <UnsavedChangesGuard
        isDirty={formState.isDirty}
        isSaved={isSaved}
        title={t('support.discardQuestion')}
        message={t('support.settings.discardMessage')}
        confirmLabel={t('support.discard')}
        dismissLabel={t('support.keepEditing')}
      />
    </Screen>
  );
}
