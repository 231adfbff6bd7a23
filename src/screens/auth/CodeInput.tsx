import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { RULES } from '../../api/generated/rules';
import { Text } from '../../components/ui/Text';

/** iOS sends no touches to a view whose opacity is 0.01 or less. */
const HIDDEN_INPUT_STYLE = { color: 'transparent', opacity: 0.02 };

interface CodeInputProps {
  value: string;
  hasError: boolean;
  onChangeText(text: string): void;
}

/** One box for each digit, under a single invisible input, so that paste and SMS autofill work. */
export function CodeInput({ value, hasError, onChangeText }: CodeInputProps): ReactElement {
  const { t } = useTranslation();

  function getBorderClassName(index: number): string {
    if (hasError && value === '') return 'border-danger';
    return index === value.length ? 'border-primary' : 'border-border';
  }

  return (
    <View className="mt-2">
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: RULES.signInCodeLength }, (_, index) => (
          <View
            key={index}
            className={`h-16 flex-1 items-center justify-center rounded-input border-[1.5px] bg-surface ${getBorderClassName(index)}`}
          >
            <Text variant="figureLarge">{value[index]}</Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('auth.code')}
        autoFocus
        caretHidden
        keyboardType="number-pad"
        autoComplete="one-time-code"
        value={value}
        onChangeText={onChangeText}
        className="absolute inset-0 outline-none"
        style={HIDDEN_INPUT_STYLE}
      />
    </View>
  );
}
