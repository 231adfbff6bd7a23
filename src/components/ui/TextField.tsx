import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { TEXT_STYLES, useColors } from '../../themes/theme';
import { Text } from './Text';

export interface TextFieldProps extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  /** Leaves `label` to screen readers, where the screen's heading already says it. */
  hidesLabel?: boolean;
  error?: string | null;
  /** For numbers, plates and codes. */
  isMonospaced?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" variant="captionStrong" color="danger" className="shrink">
      {message}
    </Text>
  ) : null;
}

export function TextField({
  label,
  hidesLabel,
  error,
  isMonospaced,
  leading,
  trailing,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const { fontFamily, fontSize } = TEXT_STYLES[isMonospaced ? 'figureMedium' : 'body'];
  const borderClassName = error ? 'border-danger' : isFocused ? 'border-primary' : 'border-border';
  const characterCount = props.value?.length ?? 0;
  return (
    <View className="gap-1.5">
      {!hidesLabel && <Text variant="captionStrong">{label}</Text>}
      <View
        className={`flex-row items-center gap-2.5 rounded-input border-[1.5px] bg-surface px-4 ${borderClassName}`}
      >
        {leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.foregroundMuted}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={1.6}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 py-3 outline-none ${props.multiline ? 'max-h-48 min-h-24' : 'min-h-[53px]'}`}
          style={{ fontFamily, fontSize, color: colors.foreground }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {props.multiline && props.maxLength !== undefined && characterCount > 0 && (
        <Text variant="label" className="self-end">
          {characterCount}/{props.maxLength}
        </Text>
      )}
    </View>
  );
}
