import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RULES } from '../../api/generated/rules';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { FormField } from '../ui/FormField';
import { Text } from '../ui/Text';

interface ReasonSheetProps extends PropsWithChildren {
  title: string;
  /** What the action does, and who will read the text. */
  hint: string;
  fieldLabel?: string;
  submitLabel?: string;
  isDestructive?: boolean;
  /** The sheet closes when this succeeds, and keeps the text when it fails. */
  onSubmit(reason: string): Promise<unknown>;
  onClose(): void;
}

/** Asks for the reason of an agent's action. `children` are extra options under the field. */
export function ReasonSheet({
  title,
  hint,
  fieldLabel,
  submitLabel = title,
  isDestructive = true,
  onSubmit,
  onClose,
  children,
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit, getValues } = useForm({ defaultValues: { reason: '' } });
  const [isDiscarding, setIsDiscarding] = useState(false);

  const submitReason = handleSubmit(async ({ reason }) => {
    await onSubmit(reason);
    onClose();
  });

  const discardQuestion = (
    <>
      <Text role="alert" variant="bodyStrong" className="text-center">
        {t('support.discardQuestion')}
      </Text>
      <Button label={t('support.discard')} variant="dangerLink" onPress={onClose} />
      <Button
        label={t('support.keepEditing')}
        variant="secondary"
        onPress={() => setIsDiscarding(false)}
      />
    </>
  );

  return (
    <BottomSheet
      title={title}
      onClose={() => (getValues('reason').trim() ? setIsDiscarding(true) : onClose())}
      footer={
        isDiscarding ? (
          discardQuestion
        ) : (
          <Button
            label={submitLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            requiresConnection
            onPress={submitReason}
          />
        )
      }
    >
      <Text color="foregroundMuted">{hint}</Text>
      <FormField
        control={control}
        name="reason"
        label={fieldLabel ?? t('support.reason')}
        multiline
        maxLength={RULES.maxReasonLength}
      />
      {children}
    </BottomSheet>
  );
}
