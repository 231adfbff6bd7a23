import type { ReactElement } from 'react';
import { useController, type FieldValues, type UseControllerProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from './TextField';

type FormFieldProps<Values extends FieldValues> = TextFieldProps &
  Pick<UseControllerProps<Values>, 'control' | 'name'> & {
    isOptional?: boolean;
    /** Returns the error message for a value that is not blank, or undefined when it is valid. */
    validate?(value: string): string | undefined;
  };

/** A `TextField` bound to react-hook-form. It is required unless `isOptional` is set. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  isOptional,
  validate,
  ...props
}: FormFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({
    control,
    name,
    rules: {
      validate: (text = '') =>
        text.trim() ? validate?.(text) : isOptional || t('common.required'),
    },
  });
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
