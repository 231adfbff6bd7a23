import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RULES } from '../../api/generated/rules';
import { FormField } from '../ui/FormField';
import { Text } from '../ui/Text';
import { NUMBER_FIELDS, parseDecimal, type SettingName, type SettingTexts } from './settingFields';

export function SettingField({
  control,
  name,
}: {
  control: Control<SettingTexts>;
  name: SettingName;
}): ReactElement {
  const { t } = useTranslation();
  const label = t(`support.settings.fields.${name}`);
  if (name === 'paymentInstructions') {
    return (
      <FormField
        control={control}
        name={name}
        label={label}
        placeholder={t('support.settings.instructionsPlaceholder')}
        isOptional
        multiline
        maxLength={RULES.maxPaymentInstructionsLength}
      />
    );
  }

  const { min, max, symbol } = NUMBER_FIELDS[name];
  return (
    <FormField
      control={control}
      name={name}
      label={label}
      isMonospaced
      keyboardType="decimal-pad"
      leading={
        <Text variant="figureMedium" color="foregroundMuted">
          {symbol}
        </Text>
      }
      validate={(text) => {
        const value = parseDecimal(text);
        const isInRange = value >= min && value <= max;
        return isInRange ? undefined : t('support.settings.invalidNumber', { min, max });
      }}
    />
  );
}
